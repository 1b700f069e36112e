import { type SQL, sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  customType,
  type ExtraConfigColumn,
  type IndexBuilder,
  index,
} from "drizzle-orm/pg-core";

export const tsvector = customType<{ data: string }>({ dataType: () => "tsvector" });

/** Disables `fastupdate`, whose pending list would slow every search from a seed until a vacuum. */
export function buildGinIndex(column: ExtraConfigColumn): IndexBuilder {
  return index().using("gin", column).with({ fastupdate: "off" });
}

// Both conditions pass their operand as a subquery, which hides its key count from the planner.
// Given many keys, the planner chooses a sequential scan that is far slower than the index.

export function buildMatchCondition(column: AnyPgColumn, tsquery: string): SQL {
  return sql`${column} @@ (select ${tsquery}::tsquery)`;
}

export function buildOverlapCondition(column: AnyPgColumn, keys: string[]): SQL {
  return sql`${column} && (select ${sql.param(keys)}::text[])`;
}
