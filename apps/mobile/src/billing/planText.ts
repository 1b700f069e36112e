import { FREE_TIER_LIMITS, type LimitedRecordType } from "@tareline/core";
import { format } from "date-fns/format";
import { i18n } from "@/i18n";
import { joinDetails } from "@/lib/joinDetails";
import type { RootState } from "@/store/store";
import { selectVisibleCount } from "./limits";

export function selectProStatusText(state: RootState): string {
  const expiresAt = state.localCopy.entitlement?.expiresAt;
  if (!expiresAt) return i18n.t("billing.plan.active");
  return i18n.t("billing.plan.activeUntil", { date: format(expiresAt, "MMM d, yyyy") });
}

function selectUsageText(state: RootState, type: LimitedRecordType): string {
  const used = selectVisibleCount(state, type);
  const limit = FREE_TIER_LIMITS[type];
  if (used > limit) return i18n.t(`billing.plan.usageOverLimit.${type}`, { used });
  return i18n.t(`billing.plan.usage.${type}`, { used, limit });
}

export function selectFreeStatusText(state: RootState): string {
  // On the free tier, a cached `pro` has aged out without the server reporting a downgrade.
  if (state.localCopy.entitlement?.pro) return i18n.t("billing.plan.unconfirmed");
  return joinDetails(selectUsageText(state, "pack"), selectUsageText(state, "kit"));
}
