import {
  calculateCategoryWeights,
  formatExactWeight,
  getLineGrams,
  getWeightParts,
  sumBy,
} from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { StackedBar } from "@/components/charts/StackedBar";
import { HeroFigure } from "@/components/HeroFigure";
import { Column } from "@/components/layout/Flex";
import { Text } from "@/components/Text";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import type { KitLine } from "./kitSelectors";

export function KitSummaryCard({ lines }: { lines: KitLine[] }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const totalGrams = sumBy(lines, getLineGrams);
  return (
    <Card hasContours>
      <Column gap="xxs">
        <Text variant="eyebrow" color="accent">
          {t("kits.totalWeight")}
        </Text>
        <HeroFigure
          label={t("kits.totalWeight")}
          {...getWeightParts(totalGrams, unitSystem)}
          caption={formatExactWeight(totalGrams, unitSystem)}
        />
      </Column>
      <StackedBar weights={calculateCategoryWeights(lines)} unitSystem={unitSystem} />
    </Card>
  );
}
