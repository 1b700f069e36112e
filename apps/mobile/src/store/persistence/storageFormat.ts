import { getRecordKey, RECORD_TYPES, type RecordReference } from "@tareline/core";
import { z } from "zod";
import type { Entitlement, RejectionReason, SyncRecord } from "@/api/schema.generated";
import { parseJson } from "@/lib/parseJson";
import { INITIAL_CHECKPOINT, type SyncCheckpoint } from "../localCopy";

/** A change to any key or value in this file needs a new version, and a migration from this one. */
export const FORMAT_VERSION = 1;
export const FORMAT_VERSION_KEY = "formatVersion";

const USER_KEY_PATTERN = /^user\/([^/]+)\//;

function getUserKeyPrefix(userId: string): string {
  return `user/${userId}/`;
}

/** Returns the id of the user who owns the storage `key`, or undefined for a shared key. */
export function getKeyOwnerId(key: string): string | undefined {
  return USER_KEY_PATTERN.exec(key)?.[1];
}

export function getCheckpointKey(userId: string): string {
  return `${getUserKeyPrefix(userId)}checkpoint`;
}

export function getEntitlementKey(userId: string): string {
  return `${getUserKeyPrefix(userId)}entitlement`;
}

export function getEntryKeyPrefix(userId: string): string {
  return `${getUserKeyPrefix(userId)}record/`;
}

export function getEntryKey(userId: string, reference: RecordReference): string {
  return getEntryKeyPrefix(userId) + getRecordKey(reference);
}

/** A record and its sync state share one value, so that no crash can separate them. */
export interface StoredEntry {
  record: SyncRecord;
  isDirty: boolean;
  rejectionReason: RejectionReason | null;
}

export function serializeEntry(userId: string, entry: StoredEntry): [key: string, value: string] {
  return [getEntryKey(userId, entry.record), JSON.stringify(entry)];
}

/**
 * Returns null if `text` is unreadable. Only the app writes entries, so their fields are trusted:
 * validating each of thousands would delay every start.
 */
export function parseEntry(text: string | null): StoredEntry | null {
  const entry = parseJson(text) as StoredEntry | null;
  return entry?.record?.id && RECORD_TYPES.includes(entry.record.type) ? entry : null;
}

const checkpointSchema = z.object({
  cursor: z.int().min(0),
  hasCompletedPull: z.boolean(),
  serverClockOffsetMs: z.number(),
  lastSyncTimeMs: z.number().nullable(),
});

export function parseCheckpoint(text: string | null): SyncCheckpoint {
  return checkpointSchema.safeParse(parseJson(text)).data ?? INITIAL_CHECKPOINT;
}

const entitlementSchema = z.object({
  pro: z.boolean(),
  expiresAt: z.string().nullable(),
  checkedAt: z.string(),
});

export function parseEntitlement(text: string | null): Entitlement | null {
  return entitlementSchema.safeParse(parseJson(text)).data ?? null;
}
