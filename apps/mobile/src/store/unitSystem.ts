import type { UnitSystem } from "@tareline/core";
import type { UserSettings } from "@/api/schema.generated";
import { saveRecords } from "./recordActions";
import type { AppThunk, RootState } from "./store";

function selectUserSettings(state: RootState): UserSettings | undefined {
  const [userSettings] = state.localCopy.records.userSettings.values();
  return userSettings;
}

export function selectUnitSystem(state: RootState): UnitSystem {
  return selectUserSettings(state)?.unitPref ?? "metric";
}

/** Only a complete pull proves that the user has not chosen units on another device. */
export function selectIsFirstRun(state: RootState): boolean {
  return state.localCopy.checkpoint.hasCompletedPull && !selectUserSettings(state);
}

export function saveUnitSystem(userId: string, unitPref: UnitSystem): AppThunk {
  return saveRecords([{ type: "userSettings", id: userId, deleted: false, unitPref }]);
}
