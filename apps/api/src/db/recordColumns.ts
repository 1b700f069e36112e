import type { NumberRange } from "@tareline/core";
import { getTableName, sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  bigint,
  boolean,
  type CheckBuilder,
  check,
  customType,
  type ExtraConfigColumn,
  foreignKey,
  index,
  type PgTableExtraConfigValue,
  primaryKey,
  uuid,
} from "drizzle-orm/pg-core";
import { ownerColumns } from "./schema/accounts";

const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp (3) with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
});

/** The columns that every synced table has. */
export const recordColumns = {
  ...ownerColumns,
  id: uuid("id").notNull(),
  updatedAt: isoTimestamp("updated_at").notNull(),
  deleted: boolean("deleted").notNull(),
  revision: bigint("revision", { mode: "number" }).notNull(),
};

type KeyColumns = Record<"userId" | "id" | "revision", ExtraConfigColumn>;

export function buildRecordKeys(table: KeyColumns): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.revision),
  ];
}

/** Builds an indexed foreign key. It includes `user_id`, so a parent always has the same owner. */
export function buildParentKey(
  table: KeyColumns,
  column: ExtraConfigColumn,
  parent: Record<"userId" | "id", AnyPgColumn>,
): PgTableExtraConfigValue[] {
  return [
    foreignKey({
      name: `${getTableName(column.table)}_${column.name}_fk`,
      columns: [table.userId, column],
      foreignColumns: [parent.userId, parent.id],
    }).onDelete("cascade"),
    index().on(table.userId, column),
  ];
}

export function buildRangeCheck(column: ExtraConfigColumn, range: NumberRange): CheckBuilder {
  const condition = sql`${column} between ${range.min} and ${range.max}`;
  return check(`${getTableName(column.table)}_${column.name}_range`, condition.inlineParams());
}
