import { randomBytes } from "node:crypto";
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from "../../dev/databaseAdmin";
import { closeDatabase, openDatabase } from "../../src/db/client";
import { applyMigrations } from "../../src/db/migrations";
import { createLogger } from "../../src/lib/logger";

/** Creates an empty, migrated database on the server at `DATABASE_URL`. */
export async function createTestDatabase() {
  const databaseName = `tareline_test_${randomBytes(6).toString("hex")}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(databaseUrl);
  const db = openDatabase(databaseUrl, createLogger());
  await applyMigrations(db);

  async function dropTestDatabase() {
    await closeDatabase(db);
    await dropDatabase(databaseUrl);
  }

  return { db, databaseUrl, dropTestDatabase };
}
