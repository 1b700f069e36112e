import { environmentSchema } from "../src/config";
import { closeDatabase, type Database, openDatabase } from "../src/db/client";
import { readEnvironment } from "../src/lib/environment";
import { createLogger } from "../src/lib/logger";

/** Runs `command` against the database at `DATABASE_URL`, then closes the connection. */
export async function runDatabaseCommand(command: (db: Database) => Promise<void>): Promise<void> {
  const environment = readEnvironment(environmentSchema.pick({ DATABASE_URL: true }));
  const db = openDatabase(environment.DATABASE_URL, createLogger());
  try {
    await command(db);
  } finally {
    await closeDatabase(db);
  }
}
