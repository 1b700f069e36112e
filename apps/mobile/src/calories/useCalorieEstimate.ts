import { type CalorieEstimate, calculatePackTotals, estimateCalories } from "@tareline/core";
import type { HikerProfile, Pack, Trip } from "@/api/schema.generated";
import { usePackLines } from "@/packs/usePackLines";
import { selectPackProfile } from "@/profiles/profileSelectors";
import { useAppSelector } from "@/store/hooks";
import { selectVisibleRecord } from "@/store/recordSelectors";

interface PackCalories {
  trip: Trip | undefined;
  profile: HikerProfile | undefined;
  packGrams: number;
  /** Null while the profile or the trip's distance is missing. */
  estimate: CalorieEstimate | null;
}

export function useCalorieEstimate(pack: Pack): PackCalories {
  const trip = useAppSelector((state) => selectVisibleRecord(state, "trip", pack.tripId));
  const profile = useAppSelector((state) => selectPackProfile(state, pack));
  const { packGrams } = calculatePackTotals(usePackLines(pack.id));
  const estimate = profile && trip ? estimateCalories(profile, trip, packGrams) : null;
  return { trip, profile, packGrams, estimate };
}
