import { roundTo, sumBy } from "@tareline/core";
import { isConfirmed, type Suggestion } from "./findLighterAlternatives";

interface SavingsSummary {
  confirmedGrams: number;
  /** The confirmed saving from the closet alone. */
  ownedGrams: number;
  /** The saving beyond `confirmedGrams` if every unconfirmed suggestion passes its checks. */
  unconfirmedGrams: number;
}

/** Counts each line once, with its largest saving. */
function sumSavings(suggestions: readonly Suggestion[]): number {
  const gramsByLineId = new Map<string, number>();
  for (const { line, savedGrams } of suggestions) {
    gramsByLineId.set(line.id, Math.max(savedGrams, gramsByLineId.get(line.id) ?? 0));
  }
  return sumBy([...gramsByLineId.values()], (grams) => grams);
}

export function summarizeSavings(suggestions: readonly Suggestion[]): SavingsSummary {
  const confirmedSuggestions = suggestions.filter(isConfirmed);
  const confirmedGrams = sumSavings(confirmedSuggestions);
  return {
    confirmedGrams,
    ownedGrams: sumSavings(confirmedSuggestions.filter(({ source }) => source === "closet")),
    unconfirmedGrams: roundTo(sumSavings(suggestions) - confirmedGrams, 1),
  };
}
