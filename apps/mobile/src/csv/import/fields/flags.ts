import { foldText } from "@tareline/core";
import { getCell, hasValue } from "../cells";
import { parseDecimal } from "../numbers";
import type { Adjustment } from "../reasons";
import type { ImportItem, RowContext, TableRow } from "../types";
import { FALSE_WORDS, TRUE_WORDS } from "../vocabulary";

const FLAG_FIELDS = ["worn", "consumable", "wishlist"] as const;
type FlagField = (typeof FLAG_FIELDS)[number];

/** Returns the flag that the cell of `field` sets. A flag's name sets that flag in any flag column. */
function readFlag(
  row: TableRow,
  field: FlagField,
  context: RowContext,
  adjustments: Adjustment[],
): FlagField | null {
  const columns = context.columnsByField[field];
  const text = getCell(row, columns);
  if (!hasValue(text)) return null;

  const word = foldText(text);
  if (TRUE_WORDS.has(word)) return field;
  if (FALSE_WORDS.has(word)) return null;
  const namedFlag = FLAG_FIELDS.find((flag) => flag === word);
  if (namedFlag) return namedFlag;

  // Some sheets hold the worn or consumable count or weight in the column.
  const amount = parseDecimal(text, context.decimalMark);
  if (amount !== null && amount >= 0) return amount > 0 ? field : null;
  adjustments.push({ code: "unreadableFlag", text, header: columns?.[0]?.header || field });
  return null;
}

function readWornQty(row: TableRow, context: RowContext, qty: number): number | null {
  // LighterPack counts one unit of a worn row as worn, and the rest as base weight.
  if (context.format === "lighterPack") return qty > 1 ? 1 : null;
  if (!context.hasWornCounts) return null;
  const wornCount = Number(getCell(row, context.columnsByField.worn));
  return Number.isInteger(wornCount) && wornCount > 0 && wornCount < qty ? wornCount : null;
}

export function readFlags(
  row: TableRow,
  context: RowContext,
  qty: number,
  adjustments: Adjustment[],
): Pick<ImportItem, "worn" | "wornQty" | "consumable" | "isWishlist"> {
  const flags = FLAG_FIELDS.map((field) => readFlag(row, field, context, adjustments));
  const worn = flags.includes("worn");
  return {
    worn,
    wornQty: worn ? readWornQty(row, context, qty) : null,
    consumable: !worn && flags.includes("consumable"),
    isWishlist: flags.includes("wishlist"),
  };
}
