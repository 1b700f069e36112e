import { calculatePackTotals, type PackTotals, roundTo } from "@tareline/core";
import type { Pack } from "@/api/schema.generated";
import type { PackLine } from "../packSelectors";

export interface RankedPack {
  pack: Pack;
  lines: PackLine[];
  totals: PackTotals;
}

interface LightestPacks {
  /** Has several packs in a tie. */
  packs: Pack[];
  baseGrams: number;
  /** Base weight of the second pack minus that of the first. */
  marginGrams: number;
}

/** An empty pack is not planned yet, so it is never the lightest and causes no item difference. */
export function hasLines({ lines }: RankedPack): boolean {
  return lines.length > 0;
}

/** Sorts `packs` by ascending base weight, with the empty packs last. */
export function rankPacks(packs: readonly Omit<RankedPack, "totals">[]): RankedPack[] {
  return packs
    .map(({ pack, lines }) => ({ pack, lines, totals: calculatePackTotals(lines) }))
    .sort(
      (left, right) =>
        Number(hasLines(right)) - Number(hasLines(left)) || subtractBaseGrams(left, right),
    );
}

/** Returns null if fewer than two of `rankedPacks` have lines. */
export function findLightestPacks(rankedPacks: readonly RankedPack[]): LightestPacks | null {
  const candidates = rankedPacks.filter(hasLines);
  const [first, second] = candidates;
  if (!first || !second) return null;
  return {
    packs: candidates
      .filter((other) => subtractBaseGrams(other, first) === 0)
      .map(({ pack }) => pack),
    baseGrams: first.totals.baseGrams,
    marginGrams: subtractBaseGrams(second, first),
  };
}

/** Rounds to 0.1 g, so that floating-point error in the sums does not break a tie. */
function subtractBaseGrams(left: RankedPack, right: RankedPack): number {
  return roundTo(left.totals.baseGrams - right.totals.baseGrams, 1);
}
