import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Trip } from "@/api/schema.generated";
import { Notice } from "@/components/Notice";

/** Names the default that the estimate uses for each missing field of `trip`. */
export function AssumptionsNotice({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const assumptions = [
    trip.elevationGainM === null && t("calories.assumptions.gain"),
    trip.terrain === null && t("calories.assumptions.terrain"),
    (trip.tempMinC === null || trip.tempMaxC === null) && t("calories.assumptions.temperature"),
  ].filter(Boolean);
  if (assumptions.length === 0) return null;
  return (
    <Notice icon="information-outline" color="textSecondary" message={assumptions.join("\n")} />
  );
}
