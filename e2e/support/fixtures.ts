import { randomUUID } from "node:crypto";
import { fileURLToPath } from "node:url";
import { readReferenceData, seedReferenceData } from "@api/src/services/seed/referenceData";
import { createSession } from "@api/src/services/sessions";
import { pullRecords } from "@api/src/services/sync/pull";
import { pushRecords } from "@api/src/services/sync/push";
import { ensureUserByEmail } from "@api/src/services/users";
import { startPreviewServer } from "@api/tests/support/previewServer";
import { createTestDatabase } from "@api/tests/support/testDatabase";
import { test as baseTest, expect } from "@playwright/test";
import { buildUserSettings } from "@tareline/core/test";
import { waitForStoredCursor } from "./previewStorage";

const PREVIEW_DIRECTORY = fileURLToPath(new URL("../../apps/mobile/dev/dist", import.meta.url));

export function generateEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the account of `email`, with functions that read and write its records on the server. */
export async function openServerAccount({ db }, email) {
  const user = await ensureUserByEmail(db, email);
  return {
    user,
    async pushRecords(...records) {
      const { rejectedRecords } = await pushRecords(db, user.id, records);
      expect(rejectedRecords).toEqual([]);
    },
    /** Returns the undeleted records of `type` in the first page of a pull. */
    async listRecords(type) {
      const { records } = await pullRecords(db, user.id, 0);
      return records.filter((record) => record.type === type && !record.deleted);
    },
    /** Signs `page` in with a session of its own, waits for the first sync and opens `path`. */
    async openApp(page, path = "/") {
      const session = JSON.stringify(await createSession(db, user));
      await page.goto("/metadata.json");
      await page.evaluate((value) => localStorage.setItem("session", value), session);
      await page.goto("/");
      await waitForStoredCursor(page);
      if (path !== "/") await page.goto(path);
    },
  };
}

export const test = baseTest.extend({
  /** Catalog and trail rows to seed in place of the real ones. Set it with `test.use`. */
  referenceData: [null, { scope: "worker", option: true }],

  /** The real API on a new database, shared by the tests of one worker. */
  server: [
    async ({ referenceData }, use) => {
      const { db, dropTestDatabase } = await createTestDatabase();
      await seedReferenceData(db, referenceData ?? (await readReferenceData()));
      const { stopServer, ...server } = await startPreviewServer(db, PREVIEW_DIRECTORY);
      await use({ ...server, db });
      await stopServer();
      await dropTestDatabase();
    },
    { scope: "worker" },
  ],

  baseURL: ({ server }, use) => use(server.url),

  /** A new account that has chosen metric units. */
  account: async ({ server }, use) => {
    const account = await openServerAccount(server, generateEmail());
    await account.pushRecords(buildUserSettings(account.user.id));
    await use(account);
  },

  /** A page with storage of its own, as on another phone. */
  secondPage: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(await context.newPage());
    await context.close();
  },
});
