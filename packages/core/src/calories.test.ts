import { describe, expect, it } from "vitest";
import { buildHikerProfile, buildTrip } from "../test/builders";
import { estimateCalories } from "./calories";

const EXAMPLES = [
  {
    profile: { sex: "male", age: 30, heightCm: 180, weightKg: 75, bodyType: "lean" },
    packGrams: 10_000,
    trip: buildTrip({
      startDate: "2027-07-01",
      endDate: "2027-07-03",
      distanceKm: 60,
      elevationGainM: 2400,
      terrain: "rough",
      pace: "moderate",
      tempMinC: -4,
      tempMaxC: 6,
    }),
    expected: { bmrKcal: 1730, hikingKcal: expect.closeTo(1991.04), dailyKcal: 4484 },
  },
  {
    profile: { sex: "female", age: 40, heightCm: 165, weightKg: 60, bodyType: "average" },
    packGrams: 8000,
    trip: buildTrip({
      startDate: "2027-07-01",
      endDate: "2027-07-01",
      distanceKm: 15,
      pace: "slow",
    }),
    expected: { bmrKcal: 1270.25, hikingKcal: expect.closeTo(581.4), dailyKcal: 2106 },
  },
  {
    profile: { sex: "female", age: 55, heightCm: 170, weightKg: 90, bodyType: "heavy" },
    packGrams: 15_000,
    trip: buildTrip({
      startDate: "2027-07-01",
      endDate: "2027-07-04",
      distanceKm: 40,
      elevationGainM: 1000,
      terrain: "snow",
      pace: "fast",
      tempMinC: -10,
      tempMaxC: 0,
    }),
    expected: { bmrKcal: 1526.5, hikingKcal: expect.closeTo(1446.64), dailyKcal: 3582 },
  },
];

/** Estimates a three-day trip of 0 km, whose daily total without cold is 2,076 kcal. */
function estimateRestTrip(tripOverrides = {}) {
  return estimateCalories(buildHikerProfile(), buildTrip({ distanceKm: 0, ...tripOverrides }), 0);
}

describe("estimateCalories", () => {
  it.each(EXAMPLES)("returns $expected.dailyKcal kcal a day", (example) => {
    const { profile, trip, packGrams, expected } = example;

    expect(estimateCalories(profile, trip, packGrams)).toMatchObject(expected);
  });

  it("splits the daily total into integer components", () => {
    const { profile, trip, packGrams } = EXAMPLES[2];

    expect(estimateCalories(profile, trip, packGrams).components).toEqual([
      { name: "resting", kcal: 1832 },
      { name: "hiking", kcal: 1446 },
      { name: "cold", kcal: 492 },
      { name: "bodyType", kcal: -188 },
    ]);
  });

  it("multiplies the daily total by the day count", () => {
    expect(estimateRestTrip().tripKcal).toBe(6228);
  });

  it("returns null without a distance", () => {
    expect(estimateRestTrip({ distanceKm: null })).toBeNull();
  });

  it.each([
    [20, 30, 2076],
    [0, 11, 2076],
    [0, 10, 2180],
    [-6.1, 16.1, 2180],
    [-20, null, 2076],
  ])("counts whole 5 °C steps of cold from %s to %s °C", (tempMinC, tempMaxC, expectedKcal) => {
    expect(estimateRestTrip({ tempMinC, tempMaxC }).dailyKcal).toBe(expectedKcal);
  });
});
