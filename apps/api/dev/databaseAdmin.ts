import dotenv from "dotenv";
import { Client, escapeIdentifier, type QueryResult } from "pg";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/tareline";

/** Returns `DATABASE_URL` from the environment or `apps/api/.env`, or the local default. */
export function getDevDatabaseUrl(): string {
  dotenv.config({ path: new URL("../.env", import.meta.url), quiet: true });
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await runAdminQuery(
    databaseUrl,
    "select from pg_database where datname = $1",
    [databaseName],
  );
  if (rowCount === 0) {
    await runAdminQuery(databaseUrl, `create database ${escapeIdentifier(databaseName)}`);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminQuery(
    databaseUrl,
    `drop database ${escapeIdentifier(getDatabaseName(databaseUrl))}`,
  );
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs `query` in the `postgres` maintenance database of the server at `databaseUrl`. */
async function runAdminQuery(
  databaseUrl: string,
  query: string,
  parameters: string[] = [],
): Promise<QueryResult> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, "postgres"),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(query, parameters);
  } finally {
    await client.end();
  }
}
