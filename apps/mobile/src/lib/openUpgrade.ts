import type { LimitedRecordType } from "@tareline/core";
import { router } from "expo-router";

/** What the user tried to do: exceed a limit, open the calorie calculator or view the plans. */
export type UpgradeReason = LimitedRecordType | "calories" | "settings";

export function openUpgrade(reason: UpgradeReason): void {
  router.push({ pathname: "/upgrade", params: { reason } });
}
