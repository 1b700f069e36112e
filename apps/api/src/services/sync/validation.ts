import { getRecordKey } from "@tareline/core";
import { z } from "zod";
import { type SyncRecord, syncRecordSchema } from "../../schemas/records";
import type { RejectedRecord } from "../../schemas/sync";

/** Extracts whatever identifies an invalid record, for its rejection. */
const identifiersSchema = z
  .object({ type: z.string().catch(""), id: z.string().catch(""), updatedAt: z.string().catch("") })
  .catch({ type: "", id: "", updatedAt: "" });

export function buildRejection(record: unknown, reason: RejectedRecord["reason"]): RejectedRecord {
  return { ...identifiersSchema.parse(record), reason };
}

interface ValidationResult {
  /** The latest version of each valid record. One upsert cannot write the same row twice. */
  validRecords: SyncRecord[];
  invalidInputs: unknown[];
}

export function validateRecords(inputs: readonly unknown[], userId: string): ValidationResult {
  const recordsByKey = new Map<string, SyncRecord>();
  const invalidInputs: unknown[] = [];
  for (const input of inputs) {
    const record = syncRecordSchema.safeParse(input).data;
    if (!record || (record.type === "userSettings" && record.id !== userId)) {
      invalidInputs.push(input);
      continue;
    }
    const key = getRecordKey(record);
    const duplicate = recordsByKey.get(key);
    if (!duplicate || record.updatedAt > duplicate.updatedAt) recordsByKey.set(key, record);
  }
  return { validRecords: [...recordsByKey.values()], invalidInputs };
}
