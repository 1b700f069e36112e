import {
  type CalorieEstimate,
  formatMeasurement,
  formatNumber,
  formatWeight,
} from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FigureTile } from "@/components/FigureTile";
import { HeroCard } from "@/components/HeroCard";
import { Row } from "@/components/layout/Flex";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";

interface CalorieSummaryCardProps {
  estimate: CalorieEstimate;
  packGrams: number;
}

export function CalorieSummaryCard({ estimate, packGrams }: CalorieSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  return (
    <HeroCard
      label={t("calories.perDay")}
      amount={formatNumber(estimate.dailyKcal)}
      unit={t("calories.unit")}
    >
      <Row isWrapping>
        <FigureTile
          label={t("calories.wholeTrip")}
          value={t("calories.amount", { kcal: formatNumber(estimate.tripKcal) })}
        />
        <FigureTile
          label={t("calories.dailyDistance")}
          value={formatMeasurement("distance", estimate.dailyDistanceKm, unitSystem)}
        />
        <FigureTile label={t("calories.packWeight")} value={formatWeight(packGrams, unitSystem)} />
      </Row>
    </HeroCard>
  );
}
