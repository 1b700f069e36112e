import { getTableColumns, type SQL, sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";

/** Builds the `set` clause of an upsert that overwrites every column except `preservedFields`. */
export function buildUpsertSet(
  table: PgTable,
  preservedFields: readonly string[],
): Record<string, SQL> {
  return Object.fromEntries(
    Object.entries(getTableColumns(table))
      .filter(([field]) => !preservedFields.includes(field))
      .map(([field, column]) => [field, sql`excluded.${sql.identifier(column.name)}`]),
  );
}
