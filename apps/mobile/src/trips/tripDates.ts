import { countTripDays } from "@tareline/core";
import { format } from "date-fns/format";
import { isSameMonth } from "date-fns/isSameMonth";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";
import { i18n } from "@/i18n";
import { joinDetails } from "@/lib/joinDetails";

/** Calendar dates as `YYYY-MM-DD`. `parseISO` and `format` both use local time, so no day shifts. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function formatIsoDate(date: Date): string {
  return format(date, "yyyy-MM-dd");
}

export function getTodayDate(): string {
  return formatIsoDate(new Date());
}

/** Formats a range such as "Aug 14 – 17". The year appears unless it is that of `todayDate`. */
export function formatDateRange(
  { startDate, endDate }: DateRange,
  todayDate: string = getTodayDate(),
): string {
  const start = parseISO(startDate);
  const end = parseISO(endDate);
  if (!isSameYear(start, end)) {
    return `${format(start, "MMM d, yyyy")} – ${format(end, "MMM d, yyyy")}`;
  }

  const yearSuffix = isSameYear(start, parseISO(todayDate)) ? "" : format(start, ", yyyy");
  if (startDate === endDate) return format(start, "MMM d") + yearSuffix;
  return `${format(start, "MMM d")} – ${format(end, isSameMonth(start, end) ? "d" : "MMM d")}${yearSuffix}`;
}

/** Formats the length of a range, such as "4 days". */
export function formatTripDuration({ startDate, endDate }: DateRange): string {
  return i18n.t("trips.dayCount", { count: countTripDays(startDate, endDate) });
}

/** Formats a range with its length, such as "Aug 14 – 17 · 4 days". */
export function formatTripDates(range: DateRange): string {
  return joinDetails(formatDateRange(range), formatTripDuration(range));
}
