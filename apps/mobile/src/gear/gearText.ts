import type { GearItem } from "@/api/schema.generated";

/** Returns the line below an item's title: its brand or, if it has none to show, its notes' first line. */
export function getGearSubtitle(gearItem: GearItem): string {
  if (gearItem.brand && gearItem.product) return gearItem.brand;
  return gearItem.notes?.split("\n", 1)[0] ?? "";
}
