/** Rules that test whether two weights cover the same things. */
import type { ProductSpecs } from "@/api/schema.generated";
import type { ComparableGear } from "../comparableGear";
import { returnMatch, returnUnknown } from "./constantMatchers";
import type { Rule } from "./types";

type WeightBasis = NonNullable<ProductSpecs["weightBasis"]>;

const BASIS_PATTERN =
  /\b(?:pair|each|empty|full(?![ -]\w)|(?:minimum|packed)(?= weight|\)|,|$))\b/i;
const WEIGHT_BASES: WeightBasis[] = ["pair", "each", "empty", "full", "minimum", "packed"];
const BUNDLE_PATTERN = /\b(?:with |w\/|incl)/i;
const TREKKING_POLE_TENT_PATTERN =
  /trekking.pole|plex\b|mid\b|pivot|protrail|dipole|lanshan|lunar|skyscape|haven|high route|solong|2lite|flash air/i;
const MAX_SINGLE_STAKE_GRAMS = 25;
const MAX_BURNER_GRAMS = 180;

function readWeightBasis(gear: ComparableGear): WeightBasis | undefined {
  if (gear.catalogSpecs?.weightBasis) return gear.catalogSpecs.weightBasis;
  const word = BASIS_PATTERN.exec(gear.text)?.[0].toLowerCase();
  return WEIGHT_BASES.find((basis) => basis === word);
}

export const weightBasisRule: Rule = {
  criterion: "weightBasis",
  createMatcher(current) {
    const currentBasis = readWeightBasis(current);
    if (!currentBasis) return returnMatch;
    return (alternative) =>
      (readWeightBasis(alternative) ?? currentBasis) === currentBasis ? "match" : "mismatch";
  },
};

/** The weight of "Tent with stakes" covers more than the weight of a tent does. */
export const bundleRule: Rule = {
  criterion: "weightBasis",
  createMatcher(current) {
    const isBundle = !current.catalogSpecs && BUNDLE_PATTERN.test(current.text);
    return isBundle ? returnUnknown : returnMatch;
  },
};

/** A typed-in stove that is heavier than a bare burner may include its pot. */
export const burnerRule: Rule = {
  criterion: "weightBasis",
  createMatcher: ({ catalogSpecs, record }) =>
    !catalogSpecs && record.weightGrams > MAX_BURNER_GRAMS ? returnUnknown : returnMatch,
};

/** A tent's `packed` weight includes the stakes and bags that its `minimum` weight omits. */
export const tentWeightRule: Rule = {
  criterion: "weightBasis",
  createMatcher(current) {
    const currentBasis = readWeightBasis(current);
    return (alternative) => {
      const basis = readWeightBasis(alternative);
      if (basis === currentBasis) return "match";
      return currentBasis === "packed" || basis === "minimum" ? "unknown" : "match";
    };
  },
};

/** Poles and shoes are weighed singly as often as in pairs. */
export const pairRule: Rule = {
  criterion: "unitCount",
  createMatcher(current) {
    if (readWeightBasis(current) === "each") return returnMatch;
    return (alternative) => (readWeightBasis(alternative) === "pair" ? "match" : "unknown");
  },
};

function isSingleStake(gear: ComparableGear): boolean {
  return gear.record.weightGrams <= MAX_SINGLE_STAKE_GRAMS || readWeightBasis(gear) === "each";
}

export const stakeCountRule: Rule = {
  criterion: "unitCount",
  createMatcher(current) {
    const isSingle = isSingleStake(current);
    return (alternative) => {
      if (isSingleStake(alternative) !== isSingle) return "mismatch";
      return isSingle ? "match" : "unknown";
    };
  },
};

function mayNeedTrekkingPoles({ catalogSpecs, text }: ComparableGear): boolean {
  const isFreestanding = catalogSpecs?.freestanding;
  return isFreestanding === undefined ? TREKKING_POLE_TENT_PATTERN.test(text) : !isFreestanding;
}

/** The weight of a trekking-pole tent omits its poles, which the hiker may have to add. */
export const tentPolesRule: Rule = {
  criterion: "trekkingPoles",
  createMatcher(current, { hasTrekkingPoles }) {
    if (hasTrekkingPoles || mayNeedTrekkingPoles(current)) return returnMatch;
    return (alternative) => (mayNeedTrekkingPoles(alternative) ? "unknown" : "match");
  },
};

/** The closet does not record how many units of an item the user owns. */
export const ownedQuantityRule: Rule = {
  criterion: "ownedQuantity",
  createMatcher(_current, { source, qty }) {
    return source === "closet" && qty > 1 ? returnUnknown : returnMatch;
  },
};
