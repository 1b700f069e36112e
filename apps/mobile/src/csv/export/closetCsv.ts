import { formatPriceAmount } from "@/gear/prices";
import type { RecordFields } from "@/store/records";
import { CLOSET_HEADERS } from "../formats";
import { formatCsv, formatGramsCell } from "./csvText";

/** Excel reads a CSV file as UTF-8 only if it starts with this character. */
const BYTE_ORDER_MARK = "\ufeff";

export function buildClosetCsv(gearItems: readonly RecordFields<"gearItem">[]): string {
  const rows = gearItems.map((item) => [
    item.brand,
    item.product,
    item.category,
    formatGramsCell(item.weightGrams),
    formatPriceAmount(item.priceCents),
    item.currency ?? "",
    String(item.isWishlist),
    String(item.isConsumableDefault),
  ]);
  return BYTE_ORDER_MARK + formatCsv([CLOSET_HEADERS, ...rows]);
}
