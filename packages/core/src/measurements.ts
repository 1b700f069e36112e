import type { UnitSystem } from "./enums";
import { formatNumber, roundTo } from "./numbers";
import { GRAMS_PER_UNIT } from "./weightUnits";

/** A physical quantity other than gear weight. Records store each in its metric unit. */
export type Measurement = "distance" | "elevation" | "temperature" | "height" | "bodyWeight";

interface Conversion {
  units: Record<UnitSystem, string>;
  /** imperial = metric × `factor` + `offset` */
  factor: number;
  offset: number;
  maxDecimalCount: number;
}

const CONVERSIONS: Record<Measurement, Conversion> = {
  distance: {
    units: { metric: "km", imperial: "mi" },
    factor: 1 / 1.609344,
    offset: 0,
    maxDecimalCount: 1,
  },
  elevation: {
    units: { metric: "m", imperial: "ft" },
    factor: 1 / 0.3048,
    offset: 0,
    maxDecimalCount: 0,
  },
  temperature: {
    units: { metric: "°C", imperial: "°F" },
    factor: 1.8,
    offset: 32,
    maxDecimalCount: 0,
  },
  height: {
    units: { metric: "cm", imperial: "in" },
    factor: 1 / 2.54,
    offset: 0,
    maxDecimalCount: 0,
  },
  bodyWeight: {
    units: { metric: "kg", imperial: "lb" },
    factor: GRAMS_PER_UNIT.kg / GRAMS_PER_UNIT.lb,
    offset: 0,
    maxDecimalCount: 1,
  },
};

const STORAGE_DECIMAL_COUNT = 4;

export function getMeasurementUnit(measurement: Measurement, unitSystem: UnitSystem): string {
  return CONVERSIONS[measurement].units[unitSystem];
}

/** Converts `metricValue` to the unit of `unitSystem`, without rounding. */
export function convertFromMetric(
  measurement: Measurement,
  metricValue: number,
  unitSystem: UnitSystem,
): number {
  const { factor, offset } = CONVERSIONS[measurement];
  return unitSystem === "metric" ? metricValue : metricValue * factor + offset;
}

/** Converts `value`, in the unit of `unitSystem`, to the metric unit at storage precision. */
export function convertToMetric(
  measurement: Measurement,
  value: number,
  unitSystem: UnitSystem,
): number {
  const { factor, offset } = CONVERSIONS[measurement];
  return unitSystem === "metric"
    ? value
    : roundTo((value - offset) / factor, STORAGE_DECIMAL_COUNT);
}

/** Converts `metricValue` to the unit of `unitSystem`, rounded as it is displayed. */
export function getDisplayValue(
  measurement: Measurement,
  metricValue: number,
  unitSystem: UnitSystem,
): number {
  const value = convertFromMetric(measurement, metricValue, unitSystem);
  return roundTo(value, CONVERSIONS[measurement].maxDecimalCount);
}

/** Formats `metricValue` with its unit, such as "66 km" or "7,546 ft". */
export function formatMeasurement(
  measurement: Measurement,
  metricValue: number,
  unitSystem: UnitSystem,
): string {
  const value = getDisplayValue(measurement, metricValue, unitSystem);
  const decimalCount = Number.isInteger(value) ? 0 : CONVERSIONS[measurement].maxDecimalCount;
  return `${formatNumber(value, decimalCount)} ${getMeasurementUnit(measurement, unitSystem)}`;
}
