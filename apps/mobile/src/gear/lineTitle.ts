import { getGearTitle } from "@tareline/core";
import type { GearItem } from "@/api/schema.generated";

/** Returns the title of a row that has no quantity control, such as "Wool socks ×2". */
export function formatLineTitle(gearItem: GearItem, qty: number): string {
  const title = getGearTitle(gearItem);
  return qty > 1 ? `${title} ×${qty}` : title;
}
