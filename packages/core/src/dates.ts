export const MS_PER_DAY = 86_400_000;

/**
 * Returns the day count from `startDate` to `endDate` (`YYYY-MM-DD`), both included.
 * Date-only strings parse as UTC, so the local time zone has no effect.
 */
export function countTripDays(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY + 1;
}
