import { createSelector } from "@reduxjs/toolkit";
import type { Trip } from "@/api/schema.generated";
import { compareText } from "@/lib/compareText";
import { hasLines, rankPacks } from "@/packs/compare/packRanking";
import { type PackLine, selectPackLines, selectTripPacks } from "@/packs/packSelectors";
import { createTableSelector, listUndeletedRecords } from "@/store/recordSelectors";
import type { RootState } from "@/store/store";

/** Selects the trips, latest start date first. */
export const selectTrips = createSelector([createTableSelector("trip")], (table): Trip[] =>
  listUndeletedRecords(table).sort((left, right) => compareText(right.startDate, left.startDate)),
);

/** Selects the lines of the trip's pack with the lowest base weight, ignoring empty packs. */
export function selectLightestPackLines(state: RootState, tripId: string): PackLine[] | undefined {
  const packs = selectTripPacks(state, tripId).map((pack) => ({
    pack,
    lines: selectPackLines(state, pack.id),
  }));
  return rankPacks(packs).find(hasLines)?.lines;
}
