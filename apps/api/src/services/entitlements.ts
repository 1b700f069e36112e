import { eq, isNotNull } from "drizzle-orm";
import type { Queryable } from "../db/client";
import { entitlements, users } from "../db/schema/accounts";
import type { Entitlement } from "../schemas/entitlement";

export async function getEntitlement(db: Queryable, userId: string): Promise<Entitlement> {
  const now = new Date();
  const [row] = await db.select().from(entitlements).where(eq(entitlements.userId, userId));
  if (!row) return { pro: false, expiresAt: null, checkedAt: now.toISOString() };
  return {
    pro: row.pro && (row.expiresAt === null || row.expiresAt > now),
    expiresAt: row.expiresAt?.toISOString() ?? null,
    checkedAt: now.toISOString(),
  };
}

/** Records a verified subscription. It never shortens an operator's grant. */
export async function saveSubscription(
  db: Queryable,
  userId: string,
  expiresAt: Date,
): Promise<void> {
  const row = { userId, pro: true, expiresAt, checkedAt: new Date() };
  await db
    .insert(entitlements)
    .values(row)
    .onConflictDoUpdate({
      target: entitlements.userId,
      set: row,
      setWhere: isNotNull(entitlements.expiresAt),
    });
}

/** Grants the paid tier without expiry to the account of `email`. Returns false if none exists. */
export async function grantEntitlement(db: Queryable, email: string): Promise<boolean> {
  const [user] = await db.select().from(users).where(eq(users.email, email.toLowerCase()));
  if (!user) return false;
  const row = { userId: user.id, pro: true, expiresAt: null, checkedAt: new Date() };
  await db
    .insert(entitlements)
    .values(row)
    .onConflictDoUpdate({ target: entitlements.userId, set: row });
  return true;
}
