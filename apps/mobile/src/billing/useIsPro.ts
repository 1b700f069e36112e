import { useAppSelector } from "@/store/hooks";
import { isProActive } from "./tier";

export function useIsPro(): boolean {
  return useAppSelector(({ localCopy }) =>
    isProActive(localCopy.entitlement, Date.now() + localCopy.checkpoint.serverClockOffsetMs),
  );
}
