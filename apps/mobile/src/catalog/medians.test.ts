import { compareWithMedian, findWeightStat } from "./medians";

describe("compareWithMedian", () => {
  it.each([
    [900, { direction: "lighter", differenceGrams: 300, percentText: "25%" }],
    [1380, { direction: "heavier", differenceGrams: 180, percentText: "15%" }],
    [1201, { direction: "heavier", differenceGrams: 1, percentText: "<1%" }],
    [1200, { direction: "equal", differenceGrams: 0 }],
  ])("compares %d g with 1,200 g", (weightGrams, expectedComparison) => {
    expect(compareWithMedian(weightGrams, 1200)).toMatchObject(expectedComparison);
  });
});

describe("findWeightStat", () => {
  const productTypes = [
    { productType: "tarp", medianGrams: 250, count: 5 },
    { productType: "bivy", medianGrams: 200, count: 4 },
  ];
  const stats = [{ category: "shelter", medianGrams: 230, count: 9, productTypes }];

  it("finds the median of a type with five products", () => {
    expect(findWeightStat(stats, "shelter", "tarp").medianGrams).toBe(250);
  });

  it("is null for a type with four products", () => {
    expect(findWeightStat(stats, "shelter", "bivy")).toBeNull();
  });
});
