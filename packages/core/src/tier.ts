/** Maximum count of visible records on the free tier, by record type. */
export const FREE_TIER_LIMITS = { pack: 3, kit: 1 } as const;
export type LimitedRecordType = keyof typeof FREE_TIER_LIMITS;
