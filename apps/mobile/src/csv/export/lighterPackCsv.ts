import { CATEGORY_LABELS, getWornQuantity, groupByCategory, type WeightLine } from "@tareline/core";
import { getFullName } from "@/gear/gearText";
import { formatPriceAmount } from "@/gear/prices";
import type { RecordFields } from "@/store/records";
import { LIGHTERPACK_HEADERS } from "../formats";
import { formatCsv, formatGramsCell } from "./csvText";

type ExportLine = WeightLine & { gearItem: RecordFields<"gearItem"> };

/** LighterPack counts one unit of a worn row as worn, so each further worn unit gets its own row. */
function splitWornUnits(line: ExportLine): ExportLine[] {
  const extraRowCount = Math.max(0, getWornQuantity(line) - 1);
  const extraLines = Array.from({ length: extraRowCount }, () => ({ ...line, qty: 1 }));
  return [{ ...line, qty: line.qty - extraRowCount }, ...extraLines];
}

function formatRow(line: ExportLine): string[] {
  const { notes, priceCents } = line.gearItem;
  return [
    getFullName(line.gearItem),
    CATEGORY_LABELS[line.category],
    notes ?? "",
    String(line.qty),
    formatGramsCell(line.weightGrams),
    "gram",
    "",
    formatPriceAmount(priceCents ?? 0),
    line.worn ? "Worn" : "",
    line.consumable ? "Consumable" : "",
  ];
}

export function buildLighterPackCsv(lines: readonly ExportLine[]): string {
  const sortedLines = groupByCategory(lines).flatMap((group) => group.items);
  return formatCsv([LIGHTERPACK_HEADERS, ...sortedLines.flatMap(splitWornUnits).map(formatRow)]);
}
