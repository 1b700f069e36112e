import { countTripDays, foldText, isInRange, RANGES, type TrailField } from "@tareline/core";
import type { RecordFields } from "@/store/records";
import type { DateRange } from "./tripDates";
import { estimateSectionGain } from "./tripSection";

type TripChanges = Partial<RecordFields<"trip">>;
type TemperatureRange = Pick<RecordFields<"trip">, "tempMinC" | "tempMaxC">;

const TEMPERATURE_FIELDS: readonly TrailField[] = ["tempMinC", "tempMaxC"];

export function hasOrderedTemperatures({ tempMinC, tempMaxC }: TemperatureRange): boolean {
  return tempMinC === null || tempMaxC === null || tempMinC <= tempMaxC;
}

export function hasValidDuration({ startDate, endDate }: DateRange): boolean {
  return isInRange(countTripDays(startDate, endDate), RANGES.tripDays);
}

/**
 * A lookup or a sync can set one end of a range while the user edits the other. Where `changes`
 * would then make `trip` invalid, the validated pair in `formValues` replaces both ends.
 */
export function resolveRangeConflicts(
  trip: RecordFields<"trip">,
  changes: TripChanges,
  formValues: DateRange & TemperatureRange,
): TripChanges {
  const editedTrip = { ...trip, ...changes };
  const { startDate, endDate, tempMinC, tempMaxC } = formValues;
  const dates = hasValidDuration(editedTrip) ? {} : { startDate, endDate };
  const temperatures = hasOrderedTemperatures(editedTrip) ? {} : { tempMinC, tempMaxC };
  return { ...changes, ...dates, ...temperatures };
}

/**
 * Completes the user's `changes` with their effect on auto-filled fields. An edited field becomes
 * the user's own, a value looked up for another trail or other dates is cleared, and a looked-up
 * gain shrinks with a distance that becomes a section.
 */
export function completeTripChanges(trip: RecordFields<"trip">, changes: TripChanges): TripChanges {
  const editedTrip = { ...trip, ...changes };
  const hasNewTrail = foldText(editedTrip.trailName ?? "") !== foldText(trip.trailName ?? "");
  const hasNewDates =
    editedTrip.startDate !== trip.startDate || editedTrip.endDate !== trip.endDate;

  const derivedValues: TripChanges = {};
  const autoFilled: TrailField[] = [];
  for (const field of trip.autoFilled) {
    if (field in changes) continue;
    if (hasNewTrail || (hasNewDates && TEMPERATURE_FIELDS.includes(field))) {
      derivedValues[field] = null;
    } else {
      autoFilled.push(field);
    }
  }
  const sectionGainM = estimateSectionGain(trip, editedTrip.distanceKm);
  if (sectionGainM !== null && autoFilled.includes("elevationGainM")) {
    derivedValues.elevationGainM = sectionGainM;
  }
  return { ...changes, ...derivedValues, autoFilled };
}

/** Returns the fields of a one-day trip on `date` that has no trail details. */
export function buildBlankTrip(name: string, date: string): RecordFields<"trip"> {
  return {
    name,
    startDate: date,
    endDate: date,
    trailName: null,
    distanceKm: null,
    elevationGainM: null,
    terrain: null,
    tempMinC: null,
    tempMaxC: null,
    pace: "moderate",
    autoFilled: [],
  };
}
