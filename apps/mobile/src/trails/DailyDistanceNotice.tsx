import { countTripDays, formatMeasurement } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Trip } from "@/api/schema.generated";
import { Notice } from "@/components/Notice";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";

const MAX_DAILY_DISTANCE_KM = 80;

/** Warns when `trip` appears to hold a whole trail's distance but to cover only a section. */
export function DailyDistanceNotice({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const dailyDistanceKm = (trip.distanceKm ?? 0) / countTripDays(trip.startDate, trip.endDate);
  if (dailyDistanceKm <= MAX_DAILY_DISTANCE_KM) return null;

  const distance = formatMeasurement("distance", dailyDistanceKm, unitSystem);
  return <Notice message={t("trails.dailyDistanceWarning", { distance })} />;
}
