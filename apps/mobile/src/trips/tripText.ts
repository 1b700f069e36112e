import { formatMeasurement, formatNumber, getDisplayValue, type UnitSystem } from "@tareline/core";
import type { Trip } from "@/api/schema.generated";
import { i18n } from "@/i18n";

/** Formats a range such as "5 to 21 °C", or the one end that is set. Null if neither is. */
export function formatTemperatureRange(
  { tempMinC, tempMaxC }: Trip,
  unitSystem: UnitSystem,
): string | null {
  const max = tempMaxC === null ? null : formatMeasurement("temperature", tempMaxC, unitSystem);
  if (tempMinC === null) return max && i18n.t("trips.temperatureUpTo", { max });
  if (max === null) {
    return i18n.t("trips.temperatureFrom", {
      min: formatMeasurement("temperature", tempMinC, unitSystem),
    });
  }
  const min = formatNumber(getDisplayValue("temperature", tempMinC, unitSystem));
  return i18n.t("trips.temperatureRange", { min, max });
}
