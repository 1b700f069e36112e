import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { calculateCategoryWeights, calculatePackTotals } from "./totals";

function buildLine(overrides) {
  return { category: "other", qty: 1, worn: false, wornQty: null, consumable: false, ...overrides };
}

const linesArbitrary = fc.array(
  fc.record({
    weightGrams: fc.double({ min: 0, max: 50_000, noNaN: true }),
    qty: fc.integer({ min: 1, max: 99 }),
    worn: fc.boolean(),
    wornQty: fc.option(fc.integer({ min: 1, max: 99 })),
    consumable: fc.boolean(),
  }),
);

describe("calculatePackTotals", () => {
  it("separates base, worn and consumable weight", () => {
    const lines = [
      buildLine({ weightGrams: 1000 }),
      buildLine({ weightGrams: 500, worn: true }),
      buildLine({ weightGrams: 800, consumable: true }),
    ];

    expect(calculatePackTotals(lines)).toEqual({
      totalGrams: 2300,
      baseGrams: 1000,
      wornGrams: 500,
      consumableGrams: 800,
      packGrams: 1800,
    });
  });

  it("counts every unit as worn when wornQty is null", () => {
    const lines = [buildLine({ weightGrams: 250, qty: 2, worn: true })];

    expect(calculatePackTotals(lines)).toMatchObject({ wornGrams: 500, baseGrams: 0 });
  });

  it("counts the units beyond wornQty as base weight", () => {
    const lines = [buildLine({ weightGrams: 150, qty: 2, worn: true, wornQty: 1 })];

    expect(calculatePackTotals(lines)).toMatchObject({ wornGrams: 150, baseGrams: 150 });
  });

  it("counts a line with both flags as worn", () => {
    const lines = [buildLine({ weightGrams: 100, worn: true, consumable: true })];

    expect(calculatePackTotals(lines)).toMatchObject({ wornGrams: 100, consumableGrams: 0 });
  });

  it("returns base, worn and consumable weights that sum to the weight of all lines", () => {
    const property = fc.property(linesArbitrary, (lines) => {
      const { baseGrams, wornGrams, consumableGrams } = calculatePackTotals(lines);
      const expectedGrams = lines.reduce((sum, line) => sum + line.weightGrams * line.qty, 0);

      expect(baseGrams + wornGrams + consumableGrams).toBeCloseTo(expectedGrams, 3);
    });

    fc.assert(property, { seed: 1 });
  });

  it("returns no negative weight", () => {
    const property = fc.property(linesArbitrary, (lines) => {
      expect(Math.min(...Object.values(calculatePackTotals(lines)))).toBeGreaterThanOrEqual(0);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe("calculateCategoryWeights", () => {
  it("sums each category and orders the heaviest first", () => {
    const lines = [
      buildLine({ category: "shelter", weightGrams: 700 }),
      buildLine({ category: "food", weightGrams: 600, qty: 2 }),
      buildLine({ category: "shelter", weightGrams: 10, qty: 8 }),
    ];

    expect(calculateCategoryWeights(lines)).toEqual([
      { category: "food", grams: 1200 },
      { category: "shelter", grams: 780 },
    ]);
  });
});
