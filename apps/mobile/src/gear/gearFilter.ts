import { weakMapMemoize } from "@reduxjs/toolkit";
import { type Category, foldText, getGearTitle } from "@tareline/core";
import type { GearItem } from "@/api/schema.generated";
import { compareText } from "@/lib/compareText";

export interface GearFilter {
  query: string;
  isWishlist: boolean;
  category: Category | null;
}

export const SORT_ORDERS = ["name", "weight"] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

/** Omits the punctuation inside names, so that "xmid" finds "X-Mid". */
function toSearchText(text: string): string {
  return foldText(text).replace(/[-'’]/g, "");
}

/** Returns an item's folded text. It starts with the title, so it is also the key for sorting by name. */
const getSearchText = weakMapMemoize((item: GearItem): string =>
  toSearchText(`${getGearTitle(item)}\n${item.brand}\n${item.notes ?? ""}`),
);

/** Returns the items that contain every word of the query, ignoring case and accents. */
export function filterGearItems(
  items: readonly GearItem[],
  { query, isWishlist, category }: GearFilter,
): GearItem[] {
  let matches = items.filter(
    (item) => item.isWishlist === isWishlist && (category === null || item.category === category),
  );
  for (const word of toSearchText(query).match(/\S+/g) ?? []) {
    matches = matches.filter((item) => getSearchText(item).includes(word));
  }
  return matches;
}

export function sortByGearName<Entry>(
  entries: readonly Entry[],
  getGearItem: (entry: Entry) => GearItem,
): Entry[] {
  return entries
    .map((entry) => ({ entry, sortKey: getSearchText(getGearItem(entry)) }))
    .sort((left, right) => compareText(left.sortKey, right.sortKey))
    .map(({ entry }) => entry);
}
