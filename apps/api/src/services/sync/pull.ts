import { RECORD_TYPES } from "@tareline/core";
import { and, eq, gt, lte, sql } from "drizzle-orm";
import type { Database } from "../../db/client";
import { users } from "../../db/schema/accounts";
import type { SyncRecord } from "../../schemas/records";
import type { PullResponse } from "../../schemas/sync";
import { RECORD_TABLES, toSyncRecord } from "./recordTables";

const PAGE_SIZE = 1000;

/** Returns the next page of the user's records whose revision is greater than `since`. */
export async function pullRecords(
  db: Database,
  userId: string,
  since: number,
): Promise<PullResponse> {
  // The upper bound is read first. Without it, a commit between two table reads could lose a row.
  const [user] = await db
    .select({ revision: users.revision })
    .from(users)
    .where(eq(users.id, userId));
  const maxRevision = user?.revision ?? 0;
  const cursor = await findPageEnd(db, userId, since, maxRevision);
  const records = cursor > since ? await readRevisionRange(db, userId, since, cursor) : [];
  return { records, cursor, hasMore: cursor < maxRevision, serverTime: new Date().toISOString() };
}

/** Returns the last revision of the page that follows `since`. */
async function findPageEnd(
  db: Database,
  userId: string,
  since: number,
  maxRevision: number,
): Promise<number> {
  if (maxRevision - since <= PAGE_SIZE) return maxRevision;

  const revisionQueries = Object.values(RECORD_TABLES).map(
    (table) => sql`select revision from ${table} where user_id = ${userId} and revision > ${since}`,
  );
  const { rows } = await db.execute<{ revision: string }>(
    sql`${sql.join(revisionQueries, sql` union all `)} order by revision offset ${PAGE_SIZE - 1} limit 1`,
  );
  return rows[0] ? Math.min(Number(rows[0].revision), maxRevision) : maxRevision;
}

async function readRevisionRange(
  db: Database,
  userId: string,
  since: number,
  until: number,
): Promise<SyncRecord[]> {
  const entries: { revision: number; record: SyncRecord }[] = [];
  for (const type of RECORD_TYPES) {
    const table = RECORD_TABLES[type];
    const rows = await db
      .select()
      .from(table)
      .where(and(eq(table.userId, userId), gt(table.revision, since), lte(table.revision, until)));
    entries.push(
      ...rows.map((row) => ({ revision: Number(row.revision), record: toSyncRecord(type, row) })),
    );
  }
  return entries.sort((left, right) => left.revision - right.revision).map((entry) => entry.record);
}
