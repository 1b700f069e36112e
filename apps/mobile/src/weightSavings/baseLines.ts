import { getWornQuantity } from "@tareline/core";
import type { PackLine } from "@/packs/packSelectors";

/** Returns how many units of `line` count as base weight. */
export function getBaseQuantity(line: PackLine): number {
  return line.consumable && !line.worn ? 0 : line.qty - getWornQuantity(line);
}

export function getBaseGrams(line: PackLine): number {
  return line.weightGrams * getBaseQuantity(line);
}

/** Returns the lines that add to base weight, heaviest first. */
export function listBaseLines(lines: readonly PackLine[]): PackLine[] {
  return lines
    .filter((line) => getBaseGrams(line) > 0)
    .sort((left, right) => getBaseGrams(right) - getBaseGrams(left));
}
