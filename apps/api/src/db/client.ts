import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import { Pool } from "pg";
import type { Logger } from "pino";

export type Database = NodePgDatabase & { $client: Pool };

/** A database or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 10_000;

export function openDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An error event without a listener terminates the process. A lost connection emits one on its
  // client, and the pool emits it again if that client was idle.
  pool.on("connect", (client) => {
    client.on("error", (error) => logger.warn({ err: error }, "Database connection failed"));
  });
  pool.on("error", () => undefined);
  return drizzle(pool);
}

export function closeDatabase(db: Database): Promise<void> {
  return db.$client.end();
}
