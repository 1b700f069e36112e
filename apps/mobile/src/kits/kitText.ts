import { RANGES } from "@tareline/core";
import { formatLineTitle } from "@/gear/gearText";
import { i18n } from "@/i18n";
import { joinDetails } from "@/lib/joinDetails";
import type { InsertionResult } from "./kitInsertion";
import type { KitLine } from "./kitSelectors";

/** Returns a caption such as "2 items · Spork ×2, Stove". */
export function describeKitLines(lines: readonly KitLine[]): string {
  return joinDetails(
    i18n.t("common.itemCount", { count: lines.length }),
    lines.map((line) => formatLineTitle(line.gearItem, line.qty)).join(", "),
  );
}

export function describeInsertion({
  addedCount,
  raisedCount,
  clampedCount,
}: InsertionResult): string {
  const sentences = [
    addedCount > 0 && i18n.t("kits.insertion.added", { count: addedCount }),
    raisedCount > 0 && i18n.t("kits.insertion.raised", { count: raisedCount }),
    clampedCount > 0 &&
      i18n.t("kits.insertion.clamped", { count: clampedCount, max: RANGES.qty.max }),
  ];
  return sentences.filter(Boolean).join(" ") || i18n.t("kits.emptyKit.title");
}
