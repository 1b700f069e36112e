import { convertToGrams } from "@tareline/core";
import type { RecordOf } from "@/store/records";
import { getFullName } from "../formats";
import type { PreviewRow } from "./types";

export type ClosetItem = Pick<
  RecordOf<"gearItem">,
  "id" | "brand" | "product" | "category" | "weightGrams"
>;

function getMatchKey(item: Omit<ClosetItem, "id">): string {
  return `${getFullName(item)}\0${item.category}\0${convertToGrams(item.weightGrams, "g")}`;
}

/** Marks the rows that are identical to a closet item. Each closet item matches one row at most. */
export function matchCloset(
  rows: readonly PreviewRow[],
  closetItems: readonly ClosetItem[],
): PreviewRow[] {
  const idsByKey = new Map<string, string[]>();
  for (const item of closetItems) {
    const key = getMatchKey(item);
    const ids = idsByKey.get(key) ?? [];
    ids.push(item.id);
    idsByKey.set(key, ids);
  }
  return rows.map((row) => {
    if (row.status === "skipped") return row;
    const closetItemId = idsByKey.get(getMatchKey(row.item))?.shift();
    return closetItemId ? { ...row, status: "inCloset", closetItemId } : row;
  });
}
