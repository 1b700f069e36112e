import { randomBytes } from "node:crypto";
import { MS_PER_DAY } from "@tareline/core";
import { and, eq, gt, lte } from "drizzle-orm";
import type { Database } from "../db/client";
import { sessions } from "../db/schema/accounts";
import { computeSha256 } from "../lib/hash";
import type { Session, User } from "../schemas/auth";

/** Long enough for a thru-hike without a connection. */
const IDLE_TIMEOUT_MS = 180 * MS_PER_DAY;

/** `lastUsedAt` is updated at most once per interval, so that most requests perform no write. */
const LAST_USE_UPDATE_INTERVAL_MS = 3_600_000;

function getExpiryThreshold(): Date {
  return new Date(Date.now() - IDLE_TIMEOUT_MS);
}

export async function createSession(db: Database, user: User): Promise<Session> {
  const token = randomBytes(32).toString("base64url");
  await db.insert(sessions).values({ userId: user.id, tokenHash: computeSha256(token) });
  return { token, user };
}

/** Returns the user id of `token` and extends its lifetime, or null if it is unknown or expired. */
export async function authenticateSession(db: Database, token: string): Promise<string | null> {
  const matchesToken = eq(sessions.tokenHash, computeSha256(token));
  const [session] = await db
    .select()
    .from(sessions)
    .where(and(matchesToken, gt(sessions.lastUsedAt, getExpiryThreshold())));
  if (!session) return null;

  if (Date.now() - session.lastUsedAt.getTime() > LAST_USE_UPDATE_INTERVAL_MS) {
    await db.update(sessions).set({ lastUsedAt: new Date() }).where(matchesToken);
  }
  return session.userId;
}

export async function revokeSession(db: Database, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, computeSha256(token)));
}

export async function purgeExpiredSessions(db: Database): Promise<void> {
  await db.delete(sessions).where(lte(sessions.lastUsedAt, getExpiryThreshold()));
}
