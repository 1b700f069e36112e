import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createApp } from "@api/src/app";
import { createSession } from "@api/src/services/sessions";
import { pushRecords } from "@api/src/services/sync/push";
import { ensureUserByEmail } from "@api/src/services/users";
import { createTestDatabase } from "@api/tests/support/testDatabase";
import { buildTestDependencies } from "@api/tests/support/testDependencies";
import { test } from "vitest";
import { startDevice } from "./device";

export const it = test.extend({
  server: [
    // biome-ignore lint/correctness/noEmptyPattern: Vitest reads fixture dependencies from this pattern.
    async ({}, use) => {
      const { db, dropTestDatabase } = await createTestDatabase();
      const server = createApp(buildTestDependencies(db)).listen(0, "127.0.0.1");
      await once(server, "listening");
      await use({ db, apiUrl: `http://127.0.0.1:${server.address().port}` });
      await once(server.close(), "close");
      await dropTestDatabase();
    },
    { scope: "file" },
  ],
});

/** Creates an account that holds `records`, and signs one device in for each of `clockErrorsMs`. */
export async function startDevices({ db, apiUrl }, records = [], clockErrorsMs = [0, 0]) {
  const user = await ensureUserByEmail(db, `${randomUUID()}@example.com`);
  await pushRecords(db, user.id, records);
  return Promise.all(
    clockErrorsMs.map(async (clockErrorMs) =>
      startDevice(apiUrl, await createSession(db, user), clockErrorMs),
    ),
  );
}
