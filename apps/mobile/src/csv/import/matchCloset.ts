import { convertToGrams } from "@tareline/core";
import { getFullName } from "@/gear/gearText";
import { groupBy } from "@/lib/groupBy";
import type { RecordOf } from "@/store/records";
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
  const unmatchedItemsByKey = groupBy(closetItems, getMatchKey);
  return rows.map((row) => {
    if (row.status === "skipped") return row;
    const closetItemId = unmatchedItemsByKey.get(getMatchKey(row.item))?.shift()?.id;
    return closetItemId ? { ...row, status: "inCloset", closetItemId } : row;
  });
}
