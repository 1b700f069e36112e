import { formatMeasurement } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Trip } from "@/api/schema.generated";
import { Notice } from "@/components/Notice";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { findExcessiveDailyDistance } from "@/trips/tripSection";

/** Warns when `trip` appears to hold a whole trail's distance but to cover only a section. */
export function DailyDistanceNotice({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const dailyDistanceKm = findExcessiveDailyDistance(trip);
  if (dailyDistanceKm === null) return null;

  const distance = formatMeasurement("distance", dailyDistanceKm, unitSystem);
  return <Notice message={t("trails.dailyDistanceWarning", { distance })} />;
}
