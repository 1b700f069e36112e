import { getLineGrams, sumBy } from "@tareline/core";
import { i18n } from "@/i18n";
import type { PackLine } from "../packSelectors";
import { findItemDifferences, type ItemDifference } from "./itemDifferences";
import type { RankedPack } from "./packRanking";

export type DifferenceEntry =
  | { type: "header"; id: string; title: string; grams: number | null }
  | { type: "exclusiveLine"; id: string; line: PackLine }
  | { type: "sharedItem"; id: string; difference: ItemDifference };

/** Flattens the item differences into the headers and rows of one virtualized list. */
export function buildDifferenceEntries(rankedPacks: readonly RankedPack[]): DifferenceEntry[] {
  const differences = findItemDifferences(rankedPacks);
  const entries: DifferenceEntry[] = [];

  for (const { pack, lines } of differences.exclusive) {
    const title = i18n.t("compare.sections.exclusive", { name: pack.name });
    entries.push({ type: "header", id: pack.id, title, grams: sumBy(lines, getLineGrams) });
    for (const line of lines) entries.push({ type: "exclusiveLine", id: line.id, line });
  }
  for (const section of ["partial", "modified"] as const) {
    if (differences[section].length === 0) continue;
    const title = i18n.t(`compare.sections.${section}`);
    entries.push({ type: "header", id: section, title, grams: null });
    for (const difference of differences[section]) {
      entries.push({ type: "sharedItem", id: difference.gearItem.id, difference });
    }
  }
  return entries;
}
