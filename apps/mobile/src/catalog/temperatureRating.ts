import {
  convertFromMetric,
  convertToMetric,
  formatMeasurement,
  type UnitSystem,
} from "@tareline/core";

const RATING_STEP_F = 5;

/** The catalog holds whole °C, so a 20 °F rating is −7 °C, whose exact conversion is 19 °F. */
export function formatTemperatureRating(celsius: number, unitSystem: UnitSystem): string {
  const fahrenheit = convertFromMetric("temperature", celsius, "imperial");
  const nearestStepF = Math.round(fahrenheit / RATING_STEP_F) * RATING_STEP_F;
  const nearestStepC = convertToMetric("temperature", nearestStepF, "imperial");
  const ratingC = Math.round(nearestStepC) === celsius ? nearestStepC : celsius;
  return formatMeasurement("temperature", ratingC, unitSystem);
}
