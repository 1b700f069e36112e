import { getGearTitle } from "@tareline/core";
import type { GearItem } from "@/api/schema.generated";

/** Returns the line below an item's title: its brand or, if it has none to show, its notes' first line. */
export function getGearSubtitle(gearItem: GearItem): string {
  if (gearItem.brand && gearItem.product) return gearItem.brand;
  return gearItem.notes?.split("\n", 1)[0] ?? "";
}

/** Returns the title of a row that has no quantity control, such as "Wool socks ×2". */
export function formatLineTitle(gearItem: GearItem, qty: number): string {
  const title = getGearTitle(gearItem);
  return qty > 1 ? `${title} ×${qty}` : title;
}

export function getFullName({ brand, product }: Pick<GearItem, "brand" | "product">): string {
  return `${brand} ${product}`.trim();
}
