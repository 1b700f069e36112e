import { countTripDays } from "@tareline/core";
import type { Trip } from "@/api/schema.generated";

type TrailFigures = Pick<Trip, "distanceKm" | "elevationGainM">;

/** Above this fraction of the trail's length, a distance is taken as another measure of all of it. */
const MAX_SECTION_FRACTION = 0.5;
const MAX_DAILY_DISTANCE_KM = 80;

/**
 * Returns the share of `trail`'s gain that falls on a section of `distanceKm`, or null if that
 * distance is not a section. The whole gain would multiply the section's calories.
 */
export function estimateSectionGain(trail: TrailFigures, distanceKm: number | null): number | null {
  if (!distanceKm || !trail.distanceKm || trail.elevationGainM === null) return null;
  const fraction = distanceKm / trail.distanceKm;
  return fraction < MAX_SECTION_FRACTION ? Math.round(trail.elevationGainM * fraction) : null;
}

/** Returns the trip's daily distance if it is too long to walk, otherwise null. */
export function findExcessiveDailyDistance(trip: Trip): number | null {
  const dailyDistanceKm = (trip.distanceKm ?? 0) / countTripDays(trip.startDate, trip.endDate);
  return dailyDistanceKm > MAX_DAILY_DISTANCE_KM ? dailyDistanceKm : null;
}
