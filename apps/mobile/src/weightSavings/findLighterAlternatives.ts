import type { CatalogProduct, GearItem, HikerProfile } from "@/api/schema.generated";
import type { PackLine } from "@/packs/packSelectors";
import { getBaseQuantity, listBaseLines } from "./baseLines";
import { indexCandidates, indexProductsById, isExemptCategory } from "./candidateIndex";
import { type ComparableGear, toComparableItem } from "./comparableGear";
import { findNamedProduct } from "./findNamedProduct";
import {
  createSearch,
  findConfirmedMatch,
  findPossibleMatch,
  type LineSearch,
  listUnknownCriteria,
} from "./lineSearch";
import { type Criterion, SOURCES, type Source } from "./rules/types";

export interface Suggestion {
  source: Source;
  line: PackLine;
  current: ComparableGear;
  alternative: ComparableGear;
  /** The reduction in base weight. */
  savedGrams: number;
  /** What the user must check. The saving is confirmed only if this is empty. */
  unknownCriteria: Criterion[];
}

interface SearchInput {
  lines: readonly PackLine[];
  /** The closet, wishlist included. */
  gearItems: readonly GearItem[];
  /** Empty while the catalog is unavailable. */
  products: readonly CatalogProduct[];
  hikerSex?: HikerProfile["sex"];
}

function buildSuggestion(
  source: Source,
  search: LineSearch,
  alternative: ComparableGear,
): Suggestion {
  const { line, current } = search;
  const savedGrams = (line.weightGrams - alternative.record.weightGrams) * getBaseQuantity(line);
  const unknownCriteria = listUnknownCriteria(search, alternative);
  return { source, line, current, alternative, savedGrams, unknownCriteria };
}

/** Assigns each alternative to at most one of `searches`. Confirmed matches are assigned first. */
function assignAlternatives(
  source: Source,
  searches: readonly LineSearch[],
  packedItemIds: readonly string[],
): Suggestion[] {
  const unavailableIds = new Set(packedItemIds);
  const suggestions = new Map<LineSearch, Suggestion>();
  for (const findMatch of [findConfirmedMatch, findPossibleMatch]) {
    for (const search of searches) {
      if (suggestions.has(search)) continue;
      const alternative = findMatch(search, unavailableIds);
      if (!alternative) continue;
      unavailableIds.add(alternative.record.id);
      suggestions.set(search, buildSuggestion(source, search, alternative));
    }
  }
  return [...suggestions.values()].sort(compareSuggestions);
}

export function isConfirmed(suggestion: Suggestion): boolean {
  return suggestion.unknownCriteria.length === 0;
}

function compareSuggestions(left: Suggestion, right: Suggestion): number {
  return (
    Number(isConfirmed(right)) - Number(isConfirmed(left)) || right.savedGrams - left.savedGrams
  );
}

/**
 * Returns the best like-for-like alternative to each base-weight line from each source.
 * The order is by source, then confirmed savings first, then the largest saving first.
 */
export function findLighterAlternatives({
  lines,
  gearItems,
  products,
  hikerSex,
}: SearchInput): Suggestion[] {
  const productsById = indexProductsById(products);
  const candidateIndexes = indexCandidates(gearItems, products);

  function getLineGear({ gearItem }: PackLine): ComparableGear | null {
    return toComparableItem(gearItem, productsById.get(gearItem.catalogId));
  }

  const packedItemIds = lines.map((line) => line.gearItem.id);
  const hasTrekkingPoles = lines.some(
    (line) => getLineGear(line)?.productType === "trekking_poles",
  );
  const comparableLines = listBaseLines(lines).flatMap((line) => {
    const current = isExemptCategory(line.gearItem) ? null : getLineGear(line);
    if (!current) return [];
    if (current.catalogSpecs) return { line, current };
    const productsOfType = candidateIndexes.catalog.get(current.productType) ?? [];
    const likelySpecs = findNamedProduct(current.text, productsOfType)?.catalogSpecs;
    return { line, current: { ...current, likelySpecs } };
  });

  return SOURCES.flatMap((source) => {
    const searches = comparableLines.flatMap(({ line, current }) => {
      const gearOfType = candidateIndexes[source].get(current.productType) ?? [];
      const context = { source, qty: line.qty, hasTrekkingPoles, hikerSex };
      return createSearch(line, current, gearOfType, context) ?? [];
    });
    return assignAlternatives(source, searches, packedItemIds);
  });
}
