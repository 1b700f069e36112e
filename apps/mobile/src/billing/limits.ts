import { FREE_TIER_LIMITS, type LimitedRecordType } from "@tareline/core";
import { openUpgrade } from "@/lib/openUpgrade";
import { useAppSelector } from "@/store/hooks";
import { selectVisibleRecord } from "@/store/recordSelectors";
import type { RootState } from "@/store/store";
import { useIsPro } from "./useIsPro";

export function selectVisibleCount(state: RootState, type: LimitedRecordType): number {
  return [...state.localCopy.records[type].keys()].filter((id) =>
    selectVisibleRecord(state, type, id),
  ).length;
}

interface TierLimit {
  isLimitReached: boolean;
  /** Runs `create`, or opens Upgrade instead if the tier allows no further record. */
  runWithinLimit(create: () => void): void;
}

export function useTierLimit(type: LimitedRecordType): TierLimit {
  const isPro = useIsPro();
  const recordCount = useAppSelector((state) => selectVisibleCount(state, type));
  const isLimitReached = !isPro && recordCount >= FREE_TIER_LIMITS[type];
  return {
    isLimitReached,
    runWithinLimit: (create) => (isLimitReached ? openUpgrade(type) : create()),
  };
}
