import { describe, expect, it } from "vitest";
import { convertToMetric, formatMeasurement } from "./measurements";

describe("formatMeasurement", () => {
  it.each([
    ["distance", 66, "metric", "66 km"],
    ["distance", 100, "imperial", "62.1 mi"],
    ["elevation", 2300, "imperial", "7,546 ft"],
    ["temperature", -6, "metric", "−6 °C"],
    ["temperature", -0.2, "metric", "0 °C"],
    ["temperature", 0, "imperial", "32 °F"],
    ["bodyWeight", 75, "imperial", "165.3 lb"],
  ])("formats the %s %d in %s as %s", (measurement, value, unitSystem, expectedText) => {
    expect(formatMeasurement(measurement, value, unitSystem)).toBe(expectedText);
  });
});

describe("convertToMetric", () => {
  it("applies the offset of the Fahrenheit scale", () => {
    expect(convertToMetric("temperature", 14, "imperial")).toBe(-10);
  });
});
