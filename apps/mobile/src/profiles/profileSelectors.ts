import { createSelector } from "@reduxjs/toolkit";
import type { HikerProfile, Pack } from "@/api/schema.generated";
import { sortByName } from "@/lib/sortByName";
import {
  createTableSelector,
  isVisible,
  listUndeletedRecords,
  selectVisibleRecord,
} from "@/store/recordSelectors";
import type { RootState } from "@/store/store";

/** Selects all profiles, in order of name. */
export const selectProfiles = createSelector(
  [createTableSelector("hikerProfile")],
  (table): HikerProfile[] => sortByName(listUndeletedRecords(table)),
);

/** A `profileId` that refers to a deleted profile counts as none. */
export function selectPackProfile(state: RootState, pack: Pack): HikerProfile | undefined {
  return pack.profileId ? selectVisibleRecord(state, "hikerProfile", pack.profileId) : undefined;
}

export function selectProfilePackCount(state: RootState, profileId: string): number {
  const { records } = state.localCopy;
  return [...records.pack.values()].filter(
    (pack) => pack.profileId === profileId && isVisible(records, pack),
  ).length;
}
