import {
  convertToMetric,
  formatMeasurement,
  getDisplayValue,
  isInRange,
  MAX_NAME_LENGTH,
  type Measurement,
  type NumberRange,
  parseNumber,
  type UnitSystem,
} from "@tareline/core";
import { z } from "zod";
import { i18n } from "@/i18n";

const ZERO_WIDTH_SPACE = "\u200b";

/** Trimmed text of at most `maxLength` characters, without NUL (which the server rejects) or invisible spaces. */
export function buildTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replaceAll("\0", "").replaceAll(ZERO_WIDTH_SPACE, ""))
    .trim()
    .max(maxLength, i18n.t("common.errors.tooLong", { maxLength }));
}

export function buildOptionalTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return buildTextSchema(maxLength).transform((text) => text || null);
}

export function buildNameSchema(): z.ZodString {
  return buildTextSchema(MAX_NAME_LENGTH).min(1, i18n.t("common.errors.nameRequired"));
}

/** Text that `parseText` converts to a number. Its null result is reported as `errorMessage`. */
export function buildNumberSchema(
  parseText: (text: string) => number | null,
  errorMessage: string,
): z.ZodType<number, string> {
  return z.string().transform(parseText).pipe(z.number(errorMessage));
}

/** Makes a number field optional: blank text is null. */
export function allowBlank(schema: z.ZodType<number, string>): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}

/** Text in the unit of `unitSystem`, converted to a metric value within `metricRange`. */
export function buildMeasurementSchema(
  measurement: Measurement,
  metricRange: NumberRange,
  unitSystem: UnitSystem,
): z.ZodType<number, string> {
  const displayRange = {
    min: getDisplayValue(measurement, metricRange.min, unitSystem),
    max: getDisplayValue(measurement, metricRange.max, unitSystem),
  };
  const errorMessage = i18n.t("common.errors.outOfRange", {
    min: formatMeasurement(measurement, metricRange.min, unitSystem),
    max: formatMeasurement(measurement, metricRange.max, unitSystem),
  });

  return buildNumberSchema((text) => {
    const value = parseNumber(text);
    if (value === null || !isInRange(value, displayRange)) return null;
    // A displayed bound is rounded, so its exact conversion can fall just outside `metricRange`.
    const metricValue = convertToMetric(measurement, value, unitSystem);
    return Math.min(Math.max(metricValue, metricRange.min), metricRange.max);
  }, errorMessage);
}

/** Returns the initial text of a measurement field. */
export function formatMeasurementInput(
  measurement: Measurement,
  metricValue: number | null,
  unitSystem: UnitSystem,
): string {
  return metricValue === null ? "" : String(getDisplayValue(measurement, metricValue, unitSystem));
}
