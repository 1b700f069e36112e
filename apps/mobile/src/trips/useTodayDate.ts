import { useSyncExternalStore } from "react";
import { subscribeToAppState } from "@/lib/appState";
import { getTodayDate } from "./tripDates";

/** Returns today's date, updated when the app returns from the background on another day. */
export function useTodayDate(): string {
  return useSyncExternalStore(subscribeToAppState, getTodayDate);
}
