import { eq } from "drizzle-orm";
import request from "supertest";
import { afterEach, describe, expect, vi } from "vitest";
import { createApp } from "../src/app";
import { signInCodes } from "../src/db/schema/accounts";
import { purgeExpiredSignInCodes } from "../src/services/signInCodes";
import { generateEmail, it } from "./support/fixtures";
import { buildTestDependencies, TEST_CONFIG } from "./support/testDependencies";

async function requestCode(app, { mailer }, email = generateEmail()) {
  await request(app).post("/auth/code").send({ email }).expect(204);
  return { email, code: mailer.getLastCode(email.toLowerCase()) };
}

function verifyCode(app, credentials) {
  return request(app).post("/auth/verify").send(credentials);
}

function submitWrongCodes(app, email, attemptCount) {
  return Promise.all(
    Array.from({ length: attemptCount }, () => verifyCode(app, { email, code: "wrong!" })),
  );
}

function createLimitedApp(db, limitName) {
  const rateLimits = {
    ...TEST_CONFIG.rateLimits,
    [limitName]: { maxRequestCount: 1, windowSeconds: 60 },
  };
  return createApp(
    buildTestDependencies(db, { config: { ...TEST_CONFIG, trustedProxyCount: 1, rateLimits } }),
  );
}

afterEach(() => vi.useRealTimers());

describe("POST /auth/code", () => {
  it("rejects a malformed address", async ({ app }) => {
    const response = await request(app).post("/auth/code").send({ email: "alex" });

    expect(response.body.error).toEqual({
      code: "invalid_request",
      message: "email: Invalid email address",
    });
  });

  it("stores no plaintext code", async ({ app, db, dependencies }) => {
    const { email, code } = await requestCode(app, dependencies);

    const [row] = await db.select().from(signInCodes).where(eq(signInCodes.email, email));

    expect(Object.values(row)).not.toContain(code);
  });

  it("limits requests per email address", async ({ db }) => {
    const app = createLimitedApp(db, "codeRequestsPerEmail");
    const email = generateEmail();
    await request(app).post("/auth/code").send({ email }).expect(204);

    const response = await request(app).post("/auth/code").send({ email });

    expect(response.status).toBe(429);
  });

  it("limits requests per IP address", async ({ db }) => {
    const app = createLimitedApp(db, "codeRequestsPerIp");
    const sendRequest = () =>
      request(app)
        .post("/auth/code")
        .set("X-Forwarded-For", "127.0.0.9")
        .send({ email: generateEmail() });
    await sendRequest().expect(204);

    const response = await sendRequest();

    expect(response.status).toBe(429);
  });
});

describe("POST /auth/verify", () => {
  it("returns a token that authenticates requests", async ({ app, dependencies }) => {
    const { body } = await verifyCode(app, await requestCode(app, dependencies));

    const response = await request(app).get("/sync?since=0").auth(body.token, { type: "bearer" });

    expect(response.status).toBe(200);
  });

  it("treats addresses that differ in case as one account", async ({ app, dependencies }) => {
    const first = await verifyCode(app, await requestCode(app, dependencies, "Sam@Example.com"));

    const second = await verifyCode(app, await requestCode(app, dependencies, "sam@example.com"));

    expect(second.body.user).toEqual({ id: first.body.user.id, email: "sam@example.com" });
  });

  it("accepts a code once, also under concurrent requests", async ({ app, dependencies }) => {
    const credentials = await requestCode(app, dependencies);

    const responses = await Promise.all([
      verifyCode(app, credentials),
      verifyCode(app, credentials),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 401]);
  });

  it("accepts the correct code on the fifth attempt", async ({ app, dependencies }) => {
    const credentials = await requestCode(app, dependencies);
    await submitWrongCodes(app, credentials.email, 4);

    const response = await verifyCode(app, credentials);

    expect(response.status).toBe(200);
  });

  it("rejects the correct code on the sixth attempt", async ({ app, dependencies }) => {
    const credentials = await requestCode(app, dependencies);
    await submitWrongCodes(app, credentials.email, 5);

    const response = await verifyCode(app, credentials);

    expect(response.body.error.code).toBe("invalid_code");
  });

  it("rejects a code after 10 minutes", async ({ app, dependencies }) => {
    const credentials = await requestCode(app, dependencies);
    vi.setSystemTime(Date.now() + 600_000);

    const response = await verifyCode(app, credentials);

    expect(response.body.error.code).toBe("invalid_code");
  });
});

describe("purgeExpiredSignInCodes", () => {
  it("deletes only expired codes", async ({ app, db, dependencies }) => {
    await requestCode(app, dependencies);
    vi.setSystemTime(Date.now() + 600_000);
    const { email } = await requestCode(app, dependencies);

    await purgeExpiredSignInCodes(db);

    expect(await db.select({ email: signInCodes.email }).from(signInCodes)).toEqual([{ email }]);
  });
});
