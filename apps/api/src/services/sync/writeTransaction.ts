import { eq } from "drizzle-orm";
import type { Database, Queryable } from "../../db/client";
import { users } from "../../db/schema/accounts";
import { HttpError } from "../../lib/httpError";

export interface WriteContext {
  transaction: Queryable;
  userId: string;
  /** Returns the next value of the user's revision counter. Every written row needs one. */
  allocateRevision(): number;
}

/**
 * Runs `write` in a transaction that holds the lock on the user's row. The lock makes revisions
 * commit in ascending order, so a pull never advances its cursor past an uncommitted row.
 */
export function runWriteTransaction<Result>(
  db: Database,
  userId: string,
  write: (context: WriteContext) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (transaction) => {
    const [user] = await transaction
      .select({ revision: users.revision })
      .from(users)
      .where(eq(users.id, userId))
      .for("no key update");
    if (!user) throw new HttpError(401, "unauthorized", "The token's account is deleted");

    let revision = user.revision;
    const result = await write({ transaction, userId, allocateRevision: () => ++revision });
    await transaction.update(users).set({ revision }).where(eq(users.id, userId));
    return result;
  });
}
