import { describe, expect, it } from "vitest";
import { formatExactWeight, formatWeight } from "./weightFormat";

describe("formatWeight", () => {
  describe.each([
    [0, "0 g", "0.0 oz"],
    [0.02, "<0.1 g", "<0.1 oz"],
    [0.4, "0.4 g", "<0.1 oz"],
    [452, "452 g", "15.9 oz"],
    [453, "453 g", "1.00 lb"],
    [999.6, "1.00 kg", "2.20 lb"],
    [1005, "1.01 kg", "2.22 lb"],
    [1200, "1.20 kg", "2.65 lb"],
  ])("of %d g", (grams, expectedMetric, expectedImperial) => {
    it(`is ${expectedMetric} in metric`, () => {
      expect(formatWeight(grams, "metric")).toBe(expectedMetric);
    });

    it(`is ${expectedImperial} in imperial`, () => {
      expect(formatWeight(grams, "imperial")).toBe(expectedImperial);
    });
  });
});

describe("formatExactWeight", () => {
  it("gives whole grams in metric", () => {
    expect(formatExactWeight(2300, "metric")).toBe("2,300 g");
  });

  it("gives pounds and ounces in imperial", () => {
    expect(formatExactWeight(2300, "imperial")).toBe("5 lb 1.1 oz");
  });

  it("carries ounces that round to 16 into the pounds", () => {
    expect(formatExactWeight(907, "imperial")).toBe("2 lb 0.0 oz");
  });

  it("is null where the display weight is already exact", () => {
    expect(formatExactWeight(780, "metric")).toBeNull();
  });
});
