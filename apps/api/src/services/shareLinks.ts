import { randomInt } from "node:crypto";
import { and, eq, not } from "drizzle-orm";
import type { Database } from "../db/client";
import { packs, trips } from "../db/schema/records";
import { HttpError } from "../lib/httpError";
import { runWriteTransaction, type WriteContext } from "./sync/writeTransaction";

/** Excludes punctuation, which messaging apps trim from the end of a link. */
const SLUG_ALPHABET = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz";
const SLUG_LENGTH = 10;
export const SLUG_PATTERN = new RegExp(`^[${SLUG_ALPHABET}]{${SLUG_LENGTH}}$`);

export function buildShareUrl(publicUrl: string, slug: string): string {
  return `${publicUrl}/public/${slug}`;
}

/** Returns the slug of the pack, creating one if it has none. */
export function ensureShareSlug(db: Database, userId: string, packId: string): Promise<string> {
  return runWriteTransaction(db, userId, async (context) => {
    const storedSlug = await readShareSlug(context, packId);
    if (storedSlug) return storedSlug;

    const slug = generateSlug();
    await writeShareSlug(context, packId, slug);
    return slug;
  });
}

export function revokeShareSlug(db: Database, userId: string, packId: string): Promise<void> {
  return runWriteTransaction(db, userId, async (context) => {
    const storedSlug = await readShareSlug(context, packId);
    if (storedSlug) await writeShareSlug(context, packId, null);
  });
}

function generateSlug(): string {
  const characters = Array.from({ length: SLUG_LENGTH }, () =>
    SLUG_ALPHABET.charAt(randomInt(SLUG_ALPHABET.length)),
  );
  return characters.join("");
}

/** Throws a 404 error unless `packId` is a visible pack of the user. */
async function readShareSlug(
  { transaction, userId }: WriteContext,
  packId: string,
): Promise<string | null> {
  const [pack] = await transaction
    .select({ shareSlug: packs.shareSlug })
    .from(packs)
    .innerJoin(trips, and(eq(trips.userId, packs.userId), eq(trips.id, packs.tripId)))
    .where(
      and(eq(packs.userId, userId), eq(packs.id, packId), not(packs.deleted), not(trips.deleted)),
    );
  if (!pack) throw new HttpError(404, "not_found", `No pack has id ${packId}`);
  return pack.shareSlug;
}

/** Leaves `updatedAt` unchanged, so that sharing never takes precedence over an offline edit. */
async function writeShareSlug(
  { transaction, userId, allocateRevision }: WriteContext,
  packId: string,
  shareSlug: string | null,
): Promise<void> {
  await transaction
    .update(packs)
    .set({ shareSlug, revision: allocateRevision() })
    .where(and(eq(packs.userId, userId), eq(packs.id, packId)));
}
