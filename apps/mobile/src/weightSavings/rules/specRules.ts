import { returnMatch, returnUnknown } from "./constantMatchers";
import { readSpec } from "./readSpec";
import type { MatchResult, NumericSpec, Rule, Source } from "./types";

const MIN_VOLUME_RATIO = 0.9;

function isAtLeast(value: number, currentValue: number): boolean {
  return value >= currentValue;
}

/** The lightest catalog product without a spec is nearly always a smaller or colder one. */
function getMissingSpecResult(source: Source): MatchResult {
  return source === "catalog" ? "unlikely" : "unknown";
}

/** An inferred value can exclude an alternative, but never confirms one. */
function createSpecRule(spec: NumericSpec, isSufficient: typeof isAtLeast): Rule {
  return {
    criterion: spec,
    canConfirmMatch: (current) => readSpec(current, spec)?.isInferred === false,
    createMatcher(current, { source }) {
      const currentReading = readSpec(current, spec);
      if (!currentReading) return returnUnknown;
      return (alternative) => {
        const reading = readSpec(alternative, spec);
        if (!reading) return getMissingSpecResult(source);
        if (!isSufficient(reading.value, currentReading.value)) return "mismatch";
        return reading.isInferred || currentReading.isInferred ? "unknown" : "match";
      };
    },
  };
}

export const personCapacityRule = createSpecRule("capacityPersons", isAtLeast);
export const rValueRule = createSpecRule("rValue", isAtLeast);
export const batteryCapacityRule = createSpecRule("capacityMah", isAtLeast);
export const outputPowerRule = createSpecRule("outputW", isAtLeast);
export const brightnessRule = createSpecRule("lumens", isAtLeast);
export const fullVolumeRule = createSpecRule("volumeL", isAtLeast);
export const volumeRule = createSpecRule(
  "volumeL",
  (value, currentValue) => value / currentValue >= MIN_VOLUME_RATIO,
);
export const temperatureRule = createSpecRule(
  "temperatureRatingC",
  // The catalog holds whole degrees, so its 20 °F is −7 °C and not −6.7 °C.
  (value, currentValue) => Math.round(value) <= Math.round(currentValue),
);

/** For types of which only some products have a volume, such as a filter with its own flask. */
export const optionalVolumeRule: Rule = {
  criterion: "volumeL",
  createMatcher: (current, context) =>
    readSpec(current, "volumeL") ? volumeRule.createMatcher(current, context) : returnMatch,
};
