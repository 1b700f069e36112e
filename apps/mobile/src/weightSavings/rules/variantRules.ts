/** Rules that tell the variants of one product type apart. */
import type { ProductSpecs } from "@/api/schema.generated";
import { splitWords } from "@/gear/words";
import type { ComparableGear } from "../comparableGear";
import { returnMatch, returnUnknown } from "./constantMatchers";
import type { Criterion, Rule } from "./types";

const FIT_PATTERN = /\b(wo)?men(?:['’]?s)?\b/i;
const FRAMELESS_PATTERN =
  /frameless|\b(?:nero|contour|pa.?lante|wapta|kumo|murmur|g4|virga\d?|cdt|beta light 30)\b/i;
const SHORT_SIZE_PATTERN = /\b(?:short|small|torso|kids?)\b/i;
const LARGE_SIZE_PATTERNS = [/\b(?:long|large|xl|lw)\b/i, /\b(?:wide|large|[rl]w)\b/i, /double/i];

function readFit(gear: ComparableGear): ProductSpecs["fit"] {
  if (gear.catalogSpecs?.fit) return gear.catalogSpecs.fit;
  const match = FIT_PATTERN.exec(gear.text);
  if (!match) return undefined;
  return match[1] ? "women" : "men";
}

export const fitRule: Rule = {
  criterion: "fit",
  createMatcher(current, { source, hikerSex }) {
    const currentFit = readFit(current);
    return (alternative) => {
      const fit = readFit(alternative);
      if (fit === currentFit) return "match";
      if (fit && currentFit) return "mismatch";
      // The user chose the gear in the closet and the wishlist, so it fits.
      if (source !== "catalog") return "match";
      // A women's model is listed in a smaller size, which alone makes it the lightest.
      if (fit === "women" && hikerSex !== "female") return "mismatch";
      // A unisex product is cut and listed as a men's one is.
      return currentFit === "men" ? "match" : "unknown";
    };
  },
};

export const sizeRule: Rule = {
  criterion: "size",
  createMatcher(current) {
    const isShort = SHORT_SIZE_PATTERN.test(current.text);
    const requiredPatterns = LARGE_SIZE_PATTERNS.filter((pattern) => pattern.test(current.text));
    return ({ text }) => {
      if (!isShort && SHORT_SIZE_PATTERN.test(text)) return "mismatch";
      return requiredPatterns.every((pattern) => pattern.test(text)) ? "match" : "unknown";
    };
  },
};

/** A frameless pack carries less weight than a framed one of the same volume. */
export const frameRule: Rule = {
  criterion: "frame",
  createMatcher(current) {
    if (FRAMELESS_PATTERN.test(current.text)) return returnMatch;
    return ({ text }) => (FRAMELESS_PATTERN.test(text) ? "unknown" : "match");
  },
};

/** Excludes the catalog's listing of a typed-in item, whose listed weight is often the lower one. */
export const differentModelRule: Rule = {
  criterion: "purpose",
  createMatcher(current, { source }) {
    if (source !== "catalog" || current.catalogSpecs) return returnMatch;
    const currentWords = new Set(splitWords(current.text));
    return ({ record }) => {
      const [modelName = ""] = record.product.split("(", 1);
      return splitWords(modelName).every((word) => currentWords.has(word)) ? "mismatch" : "match";
    };
  },
};

/** Creates a rule under which each of `patterns` matches the text of both sides or of neither. */
export function createVariantRule(...patterns: RegExp[]): Rule {
  return {
    criterion: "purpose",
    createMatcher(current) {
      const expectedResults = patterns.map((pattern) => pattern.test(current.text));
      return ({ text }) =>
        patterns.every((pattern, index) => pattern.test(text) === expectedResults[index])
          ? "match"
          : "mismatch";
    },
  };
}

/** Creates a rule for a `criterion` that no spec describes, so that the user always checks it. */
export function createManualRule(criterion: Criterion): Rule {
  return { criterion, createMatcher: () => returnUnknown };
}
