import { and, eq, sql } from "drizzle-orm";
import type { Database, Queryable } from "../db/client";
import { identities, signInCodes, users } from "../db/schema/accounts";
import type { VerifiedIdentity } from "../lib/identityVerifiers";
import type { User } from "../schemas/auth";

const userFields = { id: users.id, email: users.email };

/** Returns the user with `verifiedEmail`, creating one if none exists or the address is null. */
export async function ensureUserByEmail(
  db: Queryable,
  verifiedEmail: string | null,
): Promise<User> {
  const [user] = await db
    .insert(users)
    .values({ email: verifiedEmail })
    // Unlike DO NOTHING, DO UPDATE returns the existing row.
    .onConflictDoUpdate({ target: users.email, set: { email: verifiedEmail } })
    .returning(userFields);
  if (!user) throw new Error("The upsert into users returned no row");
  return user;
}

/** Returns the user linked to `identity`. A new identity joins an account only by verified email. */
export function ensureUserByIdentity(
  db: Database,
  provider: string,
  identity: VerifiedIdentity,
): Promise<User> {
  return db.transaction(async (transaction) => {
    // Serializes concurrent first sign-ins of one identity, which has no row to lock yet.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${identity.subject}))`);
    const [linkedUser] = await transaction
      .select(userFields)
      .from(identities)
      .innerJoin(users, eq(users.id, identities.userId))
      .where(and(eq(identities.provider, provider), eq(identities.authSubject, identity.subject)));
    if (linkedUser) return linkedUser;

    const user = await ensureUserByEmail(transaction, identity.verifiedEmail);
    await transaction
      .insert(identities)
      .values({ userId: user.id, provider, authSubject: identity.subject });
    return user;
  });
}

/** Deletes the user and, through cascading foreign keys, every row that the user owns. */
export function deleteUser(db: Database, userId: string): Promise<void> {
  return db.transaction(async (transaction) => {
    const [user] = await transaction
      .delete(users)
      .where(eq(users.id, userId))
      .returning(userFields);
    if (user?.email) await transaction.delete(signInCodes).where(eq(signInCodes.email, user.email));
  });
}
