import { convertToMetric, parseNumber } from "@tareline/core";
import type { ComparableGear } from "../comparableGear";
import type { Criterion, NumericSpec, SpecReading } from "./types";

interface SpecNotation {
  /** Captures the number. */
  pattern: RegExp;
  convertValue?(value: number): number;
  isInferred?: boolean;
}

const LITERS_PER_FLUID_OUNCE = 0.02957;

const NOTATIONS: Record<NumericSpec, SpecNotation[]> = {
  capacityPersons: [
    { pattern: /\b([1-8])[ -]?(?:p|person|man)\b/i },
    { pattern: /(?:\s|ul)([1-4])(?:\+|,\s| tent| \(|$)/i, isInferred: true },
  ],
  temperatureRatingC: [
    {
      pattern: /[\s(/+]([-−]?\d\d?) ?[°º]? ?f\b/i,
      convertValue: (value) => convertToMetric("temperature", value, "imperial"),
    },
    { pattern: /[\s(/+]([-−]?\d\d?) ?[°º]? ?c\b/i },
  ],
  rValue: [
    { pattern: /\br(?:[ -]?value)?[ :=-]*(\d(?:[.,]\d)?)\b/i },
    { pattern: /\s(\d(?:\.\d)?)r\b/i, isInferred: true },
  ],
  volumeL: [
    { pattern: /[\s(](\d*[.,]?\d+) ?(?:l|lit(?:er|re)s?)\b/i },
    { pattern: /\b(\d[\d,]*) ?ml\b/i, convertValue: (value) => value / 1000 },
    {
      pattern: /[\s(](\d\d) ?(?:fl )?oz\b/i,
      convertValue: (value) => value * LITERS_PER_FLUID_OUNCE,
      isInferred: true,
    },
    { pattern: /\s([1-9]\d)\b(?! ?(?:g|cm|mm)\b)/i, isInferred: true },
    {
      pattern: /\s([3-9][05]0|1\d00)\b(?! ?g\b)/i,
      convertValue: (value) => value / 1000,
      isInferred: true,
    },
  ],
  capacityMah: [
    { pattern: /(\d\d?[, ]?\d{3}) ?mah\b/i },
    { pattern: /(\d{2,3}00)\b/, isInferred: true },
    { pattern: /\b(\d\d?)k\b/i, convertValue: (value) => value * 1000, isInferred: true },
  ],
  outputW: [{ pattern: /[\s(](\d+(?:\.\d)?) ?w(?:atts?)?\b(?!\/)/i }],
  lumens: [{ pattern: /\b(\d[\d,]*) ?(?:lm|lumens?)\b/i }],
};

export function isNumericSpec(criterion: Criterion): criterion is NumericSpec {
  return criterion in NOTATIONS;
}

export function parseSpec(text: string, spec: NumericSpec): SpecReading | null {
  for (const { pattern, convertValue, isInferred = false } of NOTATIONS[spec]) {
    const numberText = pattern.exec(text)?.[1];
    const value = numberText ? parseNumber(numberText) : null;
    if (value !== null) return { value: convertValue?.(value) ?? value, isInferred };
  }
  return null;
}

function getParsedSpec(gear: ComparableGear, spec: NumericSpec): SpecReading | null {
  gear.parsedSpecs ??= {};
  if (gear.parsedSpecs[spec] === undefined) gear.parsedSpecs[spec] = parseSpec(gear.text, spec);
  return gear.parsedSpecs[spec];
}

/** Reads `spec` from the catalog product of `gear`, its text, or the product that its text names. */
export function readSpec(gear: ComparableGear, spec: NumericSpec): SpecReading | null {
  const catalogValue = gear.catalogSpecs?.[spec];
  if (catalogValue !== undefined) return { value: catalogValue, isInferred: false };
  const likelyValue = gear.likelySpecs?.[spec];
  return (
    getParsedSpec(gear, spec) ??
    (likelyValue === undefined ? null : { value: likelyValue, isInferred: true })
  );
}
