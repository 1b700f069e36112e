import { MS_PER_DAY } from "@tareline/core";
import type { Entitlement } from "@/api/schema.generated";

/** How long the last known entitlement holds without a successful check. */
const MAX_ENTITLEMENT_AGE_MS = 7 * MS_PER_DAY;

export function isProActive(entitlement: Entitlement | null, serverTimeMs: number): boolean {
  if (!entitlement?.pro) return false;
  const hasExpired =
    entitlement.expiresAt !== null && Date.parse(entitlement.expiresAt) <= serverTimeMs;
  return !hasExpired && serverTimeMs - Date.parse(entitlement.checkedAt) <= MAX_ENTITLEMENT_AGE_MS;
}
