import type { RecordReference } from "@tareline/core";
import type { Entitlement, RejectionReason } from "@/api/schema.generated";
import type { RecordTables } from "./records";

/** A dirty record: one whose latest version the server has not stored. */
export interface QueueEntry extends RecordReference {
  rejectionReason: RejectionReason | null;
}

export interface SyncCheckpoint {
  /** The server revision up to which this device has every record. */
  cursor: number;
  /** False until a pull from cursor 0 has reached its last page. */
  hasCompletedPull: boolean;
  /** Server time minus device time. */
  serverClockOffsetMs: number;
  /** Device time of the last complete sync. */
  lastSyncTimeMs: number | null;
}

export const INITIAL_CHECKPOINT: SyncCheckpoint = {
  cursor: 0,
  hasCompletedPull: false,
  serverClockOffsetMs: 0,
  lastSyncTimeMs: null,
};

/** Returns a checkpoint that makes the next sync pull every record again. */
export function resetCursor(checkpoint: SyncCheckpoint): SyncCheckpoint {
  return { ...checkpoint, cursor: 0, hasCompletedPull: false };
}

/** One user's persisted state. */
export interface LocalCopy {
  records: RecordTables;
  /** Entries by record key. */
  queue: Record<string, QueueEntry>;
  checkpoint: SyncCheckpoint;
  /** The result of the last successful entitlement check. */
  entitlement: Entitlement | null;
}
