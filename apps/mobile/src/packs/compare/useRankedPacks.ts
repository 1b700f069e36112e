import { useMemo } from "react";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "@/store/hooks";
import { selectPackLines, selectTripPacks } from "../packSelectors";
import { type RankedPack, rankPacks } from "./packRanking";

export function useRankedPacks(tripId: string): RankedPack[] {
  const packs = useAppSelector((state) => selectTripPacks(state, tripId));
  const lineLists = useAppSelector(
    (state) => packs.map((pack) => selectPackLines(state, pack.id)),
    shallowEqual,
  );
  return useMemo(
    () => rankPacks(packs.map((pack, index) => ({ pack, lines: lineLists[index] ?? [] }))),
    [packs, lineLists],
  );
}
