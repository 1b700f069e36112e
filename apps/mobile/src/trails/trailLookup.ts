import { TRAIL_FIELDS, type TrailField } from "@tareline/core";
import { shallowEqual } from "react-redux";
import type { TrailDetail, Trip } from "@/api/schema.generated";
import type { TrailQuery } from "@/api/trailsApi";
import { updateRecord } from "@/store/recordActions";
import { selectVisibleRecord } from "@/store/recordSelectors";
import type { AppThunk } from "@/store/store";
import { hasOrderedTemperatures } from "@/trips/tripEdit";
import { estimateSectionGain } from "@/trips/tripSection";

export interface TrailLookupResult {
  trail: TrailDetail;
  filledFields: TrailField[];
  /** Whether a temperature stayed empty because it would have put the low above the high. */
  hasTemperatureConflict: boolean;
  /** Whether the filled gain is the share of a section, and not the whole trail's. */
  isGainScaled: boolean;
}

/** Returns the parameters of a lookup for `trip`, or null if it has no trail name. */
export function buildTrailQuery({ trailName, startDate, endDate }: Trip): TrailQuery | null {
  return trailName ? { name: trailName, start: startDate, end: endDate } : null;
}

/**
 * Fills the empty fields of the trip's current version from `trail`, the response to `query`.
 * Writes nothing and returns null if the trip is deleted or no longer matches `query`.
 */
export function applyTrailLookup(
  tripId: string,
  query: TrailQuery,
  trail: TrailDetail,
): AppThunk<TrailLookupResult | null> {
  return (dispatch, getState) => {
    const trip = selectVisibleRecord(getState(), "trip", tripId);
    if (!trip || !shallowEqual(buildTrailQuery(trip), query)) return null;

    const hasTemperatureConflict = !hasOrderedTemperatures({
      tempMinC: trip.tempMinC ?? trail.tempMinC,
      tempMaxC: trip.tempMaxC ?? trail.tempMaxC,
    });
    const sectionGainM = estimateSectionGain(trail, trip.distanceKm);
    const source = {
      ...trail,
      elevationGainM: sectionGainM ?? trail.elevationGainM,
      ...(hasTemperatureConflict && { tempMinC: null, tempMaxC: null }),
    };
    const filledFields = TRAIL_FIELDS.filter(
      (field) => trip[field] === null && source[field] !== null,
    );
    const filledValues = Object.fromEntries(filledFields.map((field) => [field, source[field]]));
    const autoFilled = [...new Set([...trip.autoFilled, ...filledFields])];
    dispatch(updateRecord("trip", tripId, { ...filledValues, autoFilled }));
    const isGainScaled = sectionGainM !== null && filledFields.includes("elevationGainM");
    return { trail, filledFields, hasTemperatureConflict, isGainScaled };
  };
}
