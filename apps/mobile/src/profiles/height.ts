import { formatMeasurement, getDisplayValue, type UnitSystem } from "@tareline/core";
import { i18n } from "@/i18n";

export const INCHES_PER_FOOT = 12;

export function convertToFeetAndInches(heightCm: number): { feet: number; inches: number } {
  const totalInches = getDisplayValue("height", heightCm, "imperial");
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

/** Formats `heightCm` as "180 cm" or "5 ft 11 in". */
export function formatHeight(heightCm: number, unitSystem: UnitSystem): string {
  if (unitSystem === "metric") return formatMeasurement("height", heightCm, unitSystem);
  return i18n.t("profiles.feetAndInches", convertToFeetAndInches(heightCm));
}
