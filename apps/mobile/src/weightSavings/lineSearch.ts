import type { PackLine } from "@/packs/packSelectors";
import { getBaseQuantity } from "./baseLines";
import type { ComparableGear } from "./comparableGear";
import { returnUnknown } from "./rules/constantMatchers";
import { RULES_BY_TYPE } from "./rules/rulesByType";
import type { Criterion, Matcher, MatchResult, RuleContext } from "./rules/types";

const MIN_SAVED_GRAMS = 10;

/** The search of one source for an alternative to one line. */
export interface LineSearch {
  line: PackLine;
  current: ComparableGear;
  /** The source's gear of the line's type, lightest first. */
  candidates: readonly ComparableGear[];
  /** The largest unit weight that saves `MIN_SAVED_GRAMS`. */
  maxGrams: number;
  matchers: { criterion: Criterion; matchGear: Matcher }[];
  /** False if every alternative needs a check. */
  isConfirmable: boolean;
}

/** Returns null if the type of `current` gets no suggestions, or no candidate is light enough. */
export function createSearch(
  line: PackLine,
  current: ComparableGear,
  candidates: readonly ComparableGear[],
  context: RuleContext,
): LineSearch | null {
  const rules = RULES_BY_TYPE.get(current.productType);
  const maxGrams = line.weightGrams - MIN_SAVED_GRAMS / getBaseQuantity(line);
  const lightest = candidates[0];
  if (!rules || !lightest || lightest.record.weightGrams > maxGrams) return null;
  const matchers = rules.map(({ criterion, createMatcher }) => ({
    criterion,
    matchGear: createMatcher(current, context),
  }));
  const isConfirmable =
    matchers.every(({ matchGear }) => matchGear !== returnUnknown) &&
    rules.every((rule) => rule.canConfirmMatch?.(current) ?? true);
  return { line, current, candidates, maxGrams, matchers, isConfirmable };
}

/** Returns the lightest available candidate for which every rule gives an acceptable result. */
function findLightestCandidate(
  search: LineSearch,
  unavailableIds: ReadonlySet<string>,
  isAcceptable: (result: MatchResult) => boolean,
): ComparableGear | null {
  for (const gear of search.candidates) {
    if (gear.record.weightGrams > search.maxGrams) break;
    if (unavailableIds.has(gear.record.id)) continue;
    if (search.matchers.every(({ matchGear }) => isAcceptable(matchGear(gear)))) return gear;
  }
  return null;
}

/** Returns the lightest candidate that every rule confirms. */
export function findConfirmedMatch(
  search: LineSearch,
  unavailableIds: ReadonlySet<string>,
): ComparableGear | null {
  if (!search.isConfirmable) return null;
  return findLightestCandidate(search, unavailableIds, (result) => result === "match");
}

/** Returns the lightest candidate that no rule excludes. An `unlikely` one is the fallback. */
export function findPossibleMatch(
  search: LineSearch,
  unavailableIds: ReadonlySet<string>,
): ComparableGear | null {
  return (
    findLightestCandidate(
      search,
      unavailableIds,
      (result) => result === "match" || result === "unknown",
    ) ?? findLightestCandidate(search, unavailableIds, (result) => result !== "mismatch")
  );
}

export function listUnknownCriteria(search: LineSearch, alternative: ComparableGear): Criterion[] {
  const criteria = search.matchers
    .filter(({ matchGear }) => matchGear(alternative) !== "match")
    .map(({ criterion }) => criterion);
  return [...new Set(criteria)];
}
