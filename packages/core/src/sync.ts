/** Synced record types. Every type is listed after its parents. */
export const RECORD_TYPES = [
  "userSettings",
  "hikerProfile",
  "gearItem",
  "trip",
  "kit",
  "pack",
  "kitItem",
  "packItem",
] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

/** Maximum record count of one `POST /sync` request. */
export const MAX_PUSH_RECORD_COUNT = 500;

export interface RecordReference {
  type: RecordType;
  id: string;
}

/** The fields through which a record refers to its parents. */
type ParentFields =
  | { type: "pack"; tripId: string }
  | { type: "packItem"; packId: string; gearItemId: string }
  | { type: "kitItem"; kitId: string; gearItemId: string }
  | { type: "userSettings" | "hikerProfile" | "gearItem" | "trip" | "kit" };

/** Returns the records that must exist before `record` is stored, and be visible for it to be. */
export function getParentReferences(record: ParentFields): RecordReference[] {
  switch (record.type) {
    case "pack":
      return [{ type: "trip", id: record.tripId }];
    case "packItem":
      return [
        { type: "pack", id: record.packId },
        { type: "gearItem", id: record.gearItemId },
      ];
    case "kitItem":
      return [
        { type: "kit", id: record.kitId },
        { type: "gearItem", id: record.gearItemId },
      ];
    default:
      return [];
  }
}

type VisibilityFields = ParentFields & { deleted: boolean };

/** A record is visible while neither it nor any ancestor is deleted or missing. */
export function isRecordVisible(
  record: VisibilityFields | undefined,
  findRecord: (reference: RecordReference) => VisibilityFields | undefined,
): boolean {
  return (
    record?.deleted === false &&
    getParentReferences(record).every((parent) => isRecordVisible(findRecord(parent), findRecord))
  );
}

/** Returns a key that is unique among one user's records of all types. */
export function getRecordKey(reference: { type: string; id: string }): string {
  return `${reference.type}:${reference.id}`;
}
