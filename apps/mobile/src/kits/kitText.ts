import { formatLineTitle } from "@/gear/gearText";
import { i18n } from "@/i18n";
import { joinDetails } from "@/lib/joinDetails";
import type { KitLine } from "./kitSelectors";

/** Returns a caption such as "2 items · Spork ×2, Stove". */
export function describeKitLines(lines: readonly KitLine[]): string {
  return joinDetails(
    i18n.t("common.itemCount", { count: lines.length }),
    lines.map((line) => formatLineTitle(line.gearItem, line.qty)).join(", "),
  );
}
