import { parseNumber, RANGES, type UnitSystem } from "@tareline/core";
import type { z } from "zod";
import {
  buildMeasurementSchema,
  buildNumberSchema,
  formatMeasurementInput,
} from "@/components/forms/fieldSchemas";
import { i18n } from "@/i18n";
import { convertToFeetAndInches, formatHeight, INCHES_PER_FOOT } from "../height";

/** A form holds one primitive per record field, so an imperial height is two lines of one string. */
const SEPARATOR = "\n";

export function joinHeightInput(feetText: string, inchesText: string): string {
  return feetText || inchesText ? feetText + SEPARATOR + inchesText : "";
}

export function splitHeightInput(input: string): { feetText: string; inchesText: string } {
  const [feetText = "", inchesText = ""] = input.split(SEPARATOR);
  return { feetText, inchesText };
}

export function formatHeightInput(heightCm: number, unitSystem: UnitSystem): string {
  if (unitSystem === "metric") return formatMeasurementInput("height", heightCm, unitSystem);
  const { feet, inches } = convertToFeetAndInches(heightCm);
  return joinHeightInput(String(feet), String(inches));
}

/** Returns the total inches of `input`, or null. Feet must be whole: "5.11" is ambiguous. */
function parseTotalInches(input: string): number | null {
  const { feetText, inchesText } = splitHeightInput(input);
  const feet = parseNumber(feetText);
  const inches = parseNumber(inchesText.trim() || "0");
  if (feet === null || !Number.isInteger(feet)) return null;
  if (inches === null || inches < 0 || inches >= INCHES_PER_FOOT) return null;
  return feet * INCHES_PER_FOOT + inches;
}

/** Converts a height input to centimetres. */
export function buildHeightSchema(unitSystem: UnitSystem): z.ZodType<number, string> {
  const measurementSchema = buildMeasurementSchema("height", RANGES.heightCm, unitSystem);
  if (unitSystem === "metric") return measurementSchema;

  const errorMessage = i18n.t("profiles.errors.height", {
    min: formatHeight(RANGES.heightCm.min, unitSystem),
    max: formatHeight(RANGES.heightCm.max, unitSystem),
  });
  return buildNumberSchema((input) => {
    const totalInches = parseTotalInches(input);
    if (totalInches === null) return null;
    return measurementSchema.safeParse(String(totalInches)).data ?? null;
  }, errorMessage);
}
