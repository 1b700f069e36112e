import { randomUUID } from "node:crypto";
import { MS_PER_DAY } from "@tareline/core";
import request from "supertest";
import { afterEach, describe, expect, vi } from "vitest";
import { sessions } from "../src/db/schema/accounts";
import { API_PATHS } from "../src/schemas/paths";
import { createSession, purgeExpiredSessions } from "../src/services/sessions";
import { createClient, it } from "./support/fixtures";

function advanceDays(dayCount) {
  vi.setSystemTime(Date.now() + dayCount * MS_PER_DAY);
}

afterEach(() => vi.useRealTimers());

describe.for(API_PATHS.filter((route) => !route.security))("$method $path", ({ method, path }) => {
  const url = path.replace(/\{\w+\}/, randomUUID());

  it("rejects a missing token", async ({ app }) => {
    const response = await request(app)[method](url);

    expect(response.status).toBe(401);
  });

  it("rejects an unknown token", async ({ app }) => {
    const response = await request(app)[method](url).auth("unknown", { type: "bearer" });

    expect(response.status).toBe(401);
  });
});

describe("a session", () => {
  it("is stored without its plaintext token", async ({ db, client }) => {
    expect(JSON.stringify(await db.select().from(sessions))).not.toContain(client.token);
  });

  it("ends when it is revoked", async ({ client }) => {
    await client.delete("/auth/session").expect(204);

    const response = await client.get("/sync?since=0");

    expect(response.status).toBe(401);
  });

  it("survives a sign-in and a sign-out on another device", async ({ app, db, client }) => {
    const secondDevice = createClient(app, await createSession(db, client.user));
    await secondDevice.delete("/auth/session").expect(204);

    const response = await client.get("/sync?since=0");

    expect(response.status).toBe(200);
  });

  it("is purged only once it has expired", async ({ db, client, otherClient }) => {
    advanceDays(100);
    await client.pullRecords();
    advanceDays(100);

    await purgeExpiredSessions(db);

    const userIds = (await db.select().from(sessions)).map((session) => session.userId);
    expect(userIds).toContain(client.user.id);
    expect(userIds).not.toContain(otherClient.user.id);
  });

  it("expires after 180 days without use", async ({ client }) => {
    advanceDays(181);

    const response = await client.get("/sync?since=0");

    expect(response.status).toBe(401);
  });

  it("is extended by use", async ({ client }) => {
    advanceDays(179);
    await client.pullRecords();
    advanceDays(179);

    const response = await client.get("/sync?since=0");

    expect(response.status).toBe(200);
  });
});
