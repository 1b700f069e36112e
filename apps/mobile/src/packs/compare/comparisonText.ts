import { formatWeight, getLineGrams, getWornQuantity, type UnitSystem } from "@tareline/core";
import type { Pack } from "@/api/schema.generated";
import { i18n } from "@/i18n";
import { joinDetails } from "@/lib/joinDetails";
import type { PackLine } from "../packSelectors";
import type { ItemDifference, LineVariant } from "./itemDifferences";

const MAX_NAME_COUNT = 3;

/** Returns "A, B, C" or, for more than `MAX_NAME_COUNT` packs, "A, B, C and 2 more". */
export function formatPackNames(packs: readonly Pack[]): string {
  const names = packs
    .slice(0, MAX_NAME_COUNT)
    .map((pack) => pack.name)
    .join(", ");
  const count = packs.length - MAX_NAME_COUNT;
  return count > 0 ? i18n.t("compare.nameOverflow", { names, count }) : names;
}

/** Returns one line of text for each variant, and one that names those of `packs` without the item. */
export function describeDifference(
  { variants }: ItemDifference,
  packs: readonly Pack[],
  unitSystem: UnitSystem,
): string {
  const textLines = variants.map((variant) => describeVariant(variant, unitSystem));
  const packsWithItem = new Set(variants.flatMap((variant) => variant.packs));
  const packsWithoutItem = packs.filter((pack) => !packsWithItem.has(pack));
  if (packsWithoutItem.length > 0) {
    textLines.push(i18n.t("compare.absentFrom", { names: formatPackNames(packsWithoutItem) }));
  }
  return textLines.join("\n");
}

function describeVariant({ line, packs }: LineVariant, unitSystem: UnitSystem): string {
  const weight = formatWeight(getLineGrams(line), unitSystem);
  return i18n.t("compare.variant", {
    names: formatPackNames(packs),
    details: joinDetails(`×${line.qty}`, describeFlags(line), weight),
  });
}

function describeFlags(line: PackLine): string | null {
  const wornQty = getWornQuantity(line);
  if (wornQty === line.qty) return i18n.t("packs.weights.worn");
  if (wornQty > 0) return i18n.t("compare.wornCount", { count: wornQty });
  return line.consumable ? i18n.t("packs.weights.consumable") : null;
}
