import { countTripDays } from "./dates";
import type { BodyType, Pace, Sex, Terrain } from "./enums";
import { roundTo } from "./numbers";
import { GRAMS_PER_UNIT } from "./weightUnits";

interface CalorieProfile {
  heightCm: number;
  weightKg: number;
  age: number;
  sex: Sex;
  bodyType: BodyType;
}

interface CalorieTrip {
  startDate: string;
  endDate: string;
  distanceKm: number | null;
  elevationGainM: number | null;
  terrain: Terrain | null;
  tempMinC: number | null;
  tempMaxC: number | null;
  pace: Pace;
}

export interface CalorieComponent {
  name: "resting" | "hiking" | "cold" | "bodyType";
  kcal: number;
}

export interface CalorieEstimate {
  /** Basal metabolic rate per day, unrounded. */
  bmrKcal: number;
  /** Hiking energy per day, unrounded. */
  hikingKcal: number;
  dailyKcal: number;
  tripKcal: number;
  dailyDistanceKm: number;
  /** The non-zero terms of `dailyKcal`, as integers whose sum is exactly `dailyKcal`. */
  components: CalorieComponent[];
}

const RESTING_ACTIVITY_FACTOR = 1.2;
const KCAL_PER_KG_PER_KM = 0.6;
const KCAL_PER_KG_PER_GAIN_M = 0.94 / 100;
const TERRAIN_FACTORS: Record<Terrain, number> = { trail: 1, rough: 1.2, snow: 1.5 };
const PACE_FACTORS: Record<Pace, number> = { slow: 0.95, moderate: 1, fast: 1.1 };
const BODY_TYPE_FACTORS: Record<BodyType, number> = { lean: 1.05, average: 1, heavy: 0.95 };
const COLD = { thresholdC: 10, stepC: 5, increasePerStep: 0.05 };

/** The Mifflin–St Jeor equation. */
function calculateBmrKcal({ weightKg, heightCm, age, sex }: CalorieProfile): number {
  return 10 * weightKg + 6.25 * heightCm - 5 * age + (sex === "male" ? 5 : -161);
}

function calculateColdFactor({ tempMinC, tempMaxC }: CalorieTrip): number {
  if (tempMinC === null || tempMaxC === null) return 1;
  // Rounding keeps floating-point error from moving the mean across a step boundary.
  const meanC = roundTo((tempMinC + tempMaxC) / 2, 2);
  const stepCount = Math.floor(Math.max(COLD.thresholdC - meanC, 0) / COLD.stepC);
  return 1 + stepCount * COLD.increasePerStep;
}

/**
 * Estimates the energy that `profile` expends on `trip` while carrying `packGrams`. Returns null if
 * `trip` has no distance. A missing gain, terrain or temperature counts as 0 m, trail and no cold.
 */
export function estimateCalories(
  profile: CalorieProfile,
  trip: CalorieTrip,
  packGrams: number,
): CalorieEstimate | null {
  if (trip.distanceKm === null) return null;
  const dayCount = countTripDays(trip.startDate, trip.endDate);
  const loadKg = profile.weightKg + packGrams / GRAMS_PER_UNIT.kg;
  const dailyDistanceKm = trip.distanceKm / dayCount;
  const dailyGainM = (trip.elevationGainM ?? 0) / dayCount;
  const kcalPerKg = KCAL_PER_KG_PER_KM * dailyDistanceKm + KCAL_PER_KG_PER_GAIN_M * dailyGainM;
  const effortFactor = TERRAIN_FACTORS[trip.terrain ?? "trail"] * PACE_FACTORS[trip.pace];

  const bmrKcal = calculateBmrKcal(profile);
  const hikingKcal = loadKg * kcalPerKg * effortFactor;
  const restingKcal = bmrKcal * RESTING_ACTIVITY_FACTOR;
  const activeKcal = restingKcal + hikingKcal;
  const coldAdjustedKcal = activeKcal * calculateColdFactor(trip);
  const dailyKcal = Math.round(coldAdjustedKcal * BODY_TYPE_FACTORS[profile.bodyType]);

  const components: CalorieComponent[] = [
    { name: "resting", kcal: Math.round(restingKcal) },
    { name: "hiking", kcal: Math.round(activeKcal) - Math.round(restingKcal) },
    { name: "cold", kcal: Math.round(coldAdjustedKcal) - Math.round(activeKcal) },
    { name: "bodyType", kcal: dailyKcal - Math.round(coldAdjustedKcal) },
  ];
  return {
    bmrKcal,
    hikingKcal,
    dailyKcal,
    tripKcal: dailyKcal * dayCount,
    dailyDistanceKm,
    components: components.filter((component) => component.kcal !== 0),
  };
}
