import type { HikerProfile } from "@/api/schema.generated";
import type { ComparableGear } from "../comparableGear";

export const SOURCES = ["closet", "wishlist", "catalog"] as const;
export type Source = (typeof SOURCES)[number];

export type NumericSpec =
  | "capacityPersons"
  | "temperatureRatingC"
  | "rValue"
  | "volumeL"
  | "capacityMah"
  | "outputW"
  | "lumens";

export interface SpecReading {
  value: number;
  /** True for a likely value, such as 40 litres for a "Kakwa 40". */
  isInferred: boolean;
}

/** What a rule compares, and so what the user must check unless its result is a `match`. */
export type Criterion =
  | NumericSpec
  | "weightBasis"
  | "unitCount"
  | "ownedQuantity"
  | "trekkingPoles"
  | "frame"
  | "fit"
  | "size"
  | "warmth"
  | "purpose";

/** `unknown` and `unlikely` both need the user's check. An `unlikely` alternative ranks last. */
export type MatchResult = "match" | "unknown" | "unlikely" | "mismatch";

export interface RuleContext {
  source: Source;
  qty: number;
  hasTrekkingPoles: boolean;
  hikerSex: HikerProfile["sex"] | undefined;
}

export type Matcher = (alternative: ComparableGear) => MatchResult;

export interface Rule {
  criterion: Criterion;
  /** Returns false if no alternative can be a `match`, which saves a scan of the candidates. */
  canConfirmMatch?(current: ComparableGear): boolean;
  /** Reads `current` once, and returns the function that compares each alternative with it. */
  createMatcher(current: ComparableGear, context: RuleContext): Matcher;
}
