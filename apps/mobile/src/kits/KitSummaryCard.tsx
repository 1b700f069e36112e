import {
  calculateCategoryWeights,
  formatExactWeight,
  getLineGrams,
  getWeightParts,
  sumBy,
} from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StackedBar } from "@/components/charts/StackedBar";
import { HeroCard } from "@/components/HeroCard";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import type { KitLine } from "./kitSelectors";

export function KitSummaryCard({ lines }: { lines: KitLine[] }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const totalGrams = sumBy(lines, getLineGrams);
  return (
    <HeroCard
      label={t("kits.totalWeight")}
      {...getWeightParts(totalGrams, unitSystem)}
      caption={formatExactWeight(totalGrams, unitSystem)}
    >
      <StackedBar weights={calculateCategoryWeights(lines)} unitSystem={unitSystem} />
    </HeroCard>
  );
}
