import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
  varchar,
} from "drizzle-orm/pg-core";

export const users = pgTable("users", {
  id: uuid("id").primaryKey().defaultRandom(),
  /** A verified, lowercase address. Null if the identity provider supplied none. */
  email: text("email").unique(),
  /** The last revision assigned to one of this user's records. */
  revision: bigint("revision", { mode: "number" }).notNull().default(0),
  createdAt: timestamp("created_at", { withTimezone: true }).notNull().defaultNow(),
});

/** Deleting a user deletes every row that has this column. */
export const ownerColumns = {
  userId: uuid("user_id")
    .notNull()
    .references(() => users.id, { onDelete: "cascade" }),
};

export const identities = pgTable(
  "identities",
  {
    ...ownerColumns,
    provider: text("provider").notNull(),
    authSubject: text("auth_subject").notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.authSubject] }),
    index().on(table.userId),
  ],
);

export const sessions = pgTable(
  "sessions",
  {
    ...ownerColumns,
    tokenHash: text("token_hash").primaryKey(),
    lastUsedAt: timestamp("last_used_at", { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable("sign_in_codes", {
  email: text("email").primaryKey(),
  salt: text("salt").notNull(),
  codeHash: text("code_hash").notNull(),
  attemptCount: integer("attempt_count").notNull(),
  expiresAt: timestamp("expires_at", { withTimezone: true }).notNull(),
});

export const entitlements = pgTable(
  "entitlements",
  {
    ...ownerColumns,
    pro: boolean("pro").notNull(),
    /** Null for an operator's grant, which does not expire. */
    expiresAt: timestamp("expires_at", { withTimezone: true }),
    checkedAt: timestamp("checked_at", { withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId] })],
);

/** The table layout that rate-limiter-flexible requires. `expire` is in epoch milliseconds. */
export const rateLimitCounters = pgTable("rate_limit_counters", {
  key: varchar("key", { length: 255 }).primaryKey(),
  points: integer("points").notNull().default(0),
  expire: bigint("expire", { mode: "number" }),
});
