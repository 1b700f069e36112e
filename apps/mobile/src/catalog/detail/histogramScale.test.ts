import { findBinIndex, getChartPosition } from "./histogramScale";

const BINS = [
  { minGrams: 0, maxGrams: 100, count: 3 },
  { minGrams: 100, maxGrams: 400, count: 5 },
];

it("assigns a weight on a boundary to the upper bin", () => {
  expect(findBinIndex(BINS, 100)).toBe(1);
});

it("assigns the maximum weight to the last bin", () => {
  expect(findBinIndex(BINS, 400)).toBe(1);
});

it("interpolates a position within its bin", () => {
  expect(getChartPosition(BINS, 250)).toBe(0.75);
});

it("centers the position in a bin of zero range", () => {
  expect(getChartPosition([{ minGrams: 90, maxGrams: 90, count: 1 }], 90)).toBe(0.5);
});
