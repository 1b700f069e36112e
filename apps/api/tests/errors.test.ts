import request from "supertest";
import { describe, expect } from "vitest";
import { replaceDatabaseName } from "../dev/databaseAdmin";
import { createApp } from "../src/app";
import { openDatabase } from "../src/db/client";
import { computeSha256 } from "../src/lib/hash";
import { createLogger } from "../src/lib/logger";
import { it } from "./support/fixtures";
import { buildTestDependencies } from "./support/testDependencies";

/** Sends a request to an app whose database does not exist, and returns the response and the log. */
async function sendFailingRequest({ databaseUrl }, path = "/sync?q=private-query") {
  const logLines = [];
  const logger = createLogger({ write: (line) => logLines.push(line) });
  const db = openDatabase(replaceDatabaseName(databaseUrl, "tareline_missing"), logger);
  const app = createApp(buildTestDependencies(db, { logger }));
  const response = await request(app).get(path).auth("private-token", { type: "bearer" });
  return { response, log: logLines.join("") };
}

describe("an unexpected error", () => {
  it("is answered without internal details", async ({ database }) => {
    const { response } = await sendFailingRequest(database);

    expect(response.body).toEqual({
      error: { code: "internal_error", message: "Internal server error" },
    });
  });

  it("is logged with its cause", async ({ database }) => {
    const { log } = await sendFailingRequest(database);

    expect(log).toContain("tareline_missing");
  });

  it.for([
    ["the bearer token", "private-token"],
    ["the query string", "private-query"],
    ["SQL parameters", computeSha256("private-token")],
  ])("is logged without %s", async ([_description, secret], { database }) => {
    const { log } = await sendFailingRequest(database);

    expect(log).not.toContain(secret);
  });

  it("is logged without a share slug", async ({ database }) => {
    const { log } = await sendFailingRequest(database, "/public/abcdefghij");

    expect(log).not.toContain("abcdefghij");
  });
});

describe("a bad request", () => {
  it("gets 400 for malformed JSON", async ({ app }) => {
    const response = await request(app).post("/auth/code").type("json").send("{");

    expect(response).toMatchObject({ status: 400, body: { error: { code: "invalid_request" } } });
  });

  it("gets 413 for an oversized body", async ({ app }) => {
    const response = await request(app)
      .post("/auth/code")
      .send({ email: "a".repeat(200_000) });

    expect(response.status).toBe(413);
  });

  it("gets 404 for an unknown path", async ({ client }) => {
    const response = await client.get("/unknown");

    expect(response).toMatchObject({ status: 404, body: { error: { code: "not_found" } } });
  });
});
