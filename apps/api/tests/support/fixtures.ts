import { randomUUID } from "node:crypto";
import request from "supertest";
import { test } from "vitest";
import { createApp } from "../../src/app";
import { createSession } from "../../src/services/sessions";
import { ensureUserByEmail } from "../../src/services/users";
import { createTestDatabase } from "./testDatabase";
import { buildTestDependencies } from "./testDependencies";

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns an HTTP client of `app` that sends the token of `session`. */
export function createClient(app, session) {
  const sendRequest = (method, path) =>
    request(app)[method](path).auth(session.token, { type: "bearer" });

  return {
    ...session,
    get: (path) => sendRequest("get", path),
    post: (path) => sendRequest("post", path),
    delete: (path) => sendRequest("delete", path),
    async pushRecords(...records) {
      const response = await sendRequest("post", "/sync").send({ records }).expect(200);
      return response.body;
    },
    async pullRecords(since = 0) {
      const response = await sendRequest("get", "/sync").query({ since }).expect(200);
      return response.body;
    },
  };
}

async function createUserClient(app, db) {
  return createClient(app, await createSession(db, await ensureUserByEmail(db, generateEmail())));
}

/** `it` with one database per file, and a new app and new signed-in users per test. */
export const it = test.extend({
  database: [
    // biome-ignore lint/correctness/noEmptyPattern: Vitest reads fixture dependencies from this pattern.
    async ({}, use) => {
      const database = await createTestDatabase();
      await use(database);
      await database.dropTestDatabase();
    },
    { scope: "file" },
  ],
  db: [({ database }, use) => use(database.db), { scope: "file" }],
  dependencies: ({ db }, use) => use(buildTestDependencies(db)),
  app: ({ dependencies }, use) => use(createApp(dependencies)),
  client: async ({ app, db }, use) => use(await createUserClient(app, db)),
  otherClient: async ({ app, db }, use) => use(await createUserClient(app, db)),
});
