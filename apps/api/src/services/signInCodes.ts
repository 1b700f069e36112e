import { randomBytes, randomInt, scrypt } from "node:crypto";
import { promisify } from "node:util";
import { SIGN_IN_CODE_LENGTH } from "@tareline/core";
import { and, eq, gt, lt, lte, sql } from "drizzle-orm";
import type { Database } from "../db/client";
import { signInCodes } from "../db/schema/accounts";
import type { Mailer } from "../lib/mailer";

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

/** Uses scrypt, because a fast hash of one of a million possible codes is reversed in a second. */
async function hashCode(code: string, salt: string): Promise<string> {
  const key = await deriveKey(code, salt, 32);
  return key.toString("hex");
}

/** Emails a new code to `email`, which invalidates any earlier one. */
export async function sendSignInCode(db: Database, mailer: Mailer, email: string): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
  const salt = randomBytes(16).toString("hex");
  const row = {
    email,
    salt,
    codeHash: await hashCode(code, salt),
    attemptCount: 0,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000),
  };
  await db
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.email, set: row });
  await mailer.sendMail({
    to: email,
    subject: `${code} is your Tareline code`,
    text: [
      `Your Tareline sign-in code is ${code}.`,
      `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
      "If you didn’t ask for it, you can ignore this email.",
    ].join("\n\n"),
  });
}

/** Returns whether `code` is the valid code of `email`, and deletes it if so. */
export async function consumeSignInCode(
  db: Database,
  email: string,
  code: string,
): Promise<boolean> {
  // The attempt is counted before the comparison, so concurrent requests cannot exceed the maximum.
  const [attempt] = await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        gt(signInCodes.expiresAt, new Date()),
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
      ),
    )
    .returning({ salt: signInCodes.salt });
  if (!attempt) return false;

  const codeHash = await hashCode(code, attempt.salt);
  const { rowCount } = await db
    .delete(signInCodes)
    .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, codeHash)));
  return rowCount === 1;
}

export async function purgeExpiredSignInCodes(db: Database): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, new Date()));
}
