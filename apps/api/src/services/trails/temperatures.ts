import { countTripDays, MS_PER_DAY, roundTo, sumBy } from "@tareline/core";

/** Returns the mean of `monthlyNormals` (January first) over the days from `startDate` to `endDate`. */
export function averageMonthlyNormals(
  monthlyNormals: readonly number[],
  startDate: string,
  endDate: string,
): number {
  const dayCount = countTripDays(startDate, endDate);
  const monthIndexes = Array.from({ length: dayCount }, (_, dayIndex) =>
    new Date(Date.parse(startDate) + dayIndex * MS_PER_DAY).getUTCMonth(),
  );
  const sum = sumBy(monthIndexes, (monthIndex) => {
    const normal = monthlyNormals[monthIndex];
    if (normal === undefined) throw new Error(`monthlyNormals has no value at index ${monthIndex}`);
    return normal;
  });
  return roundTo(sum / dayCount, 1);
}
