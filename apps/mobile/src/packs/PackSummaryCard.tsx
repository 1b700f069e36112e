import {
  calculateCategoryWeights,
  calculatePackTotals,
  formatExactWeight,
  getWeightParts,
} from "@tareline/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/Card";
import { CategoryBarChart } from "@/components/charts/CategoryBarChart";
import { Touchable } from "@/components/controls/Touchable";
import { HeroFigure } from "@/components/HeroFigure";
import { Row } from "@/components/layout/Flex";
import { Text } from "@/components/Text";
import { UnitSwitch } from "@/settings/UnitSwitch";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { sizes, spacing } from "@/theme/tokens";
import type { PackLine } from "./packSelectors";
import { WeightTiles } from "./WeightTiles";

const COLLAPSED_CATEGORY_COUNT = 4;

export function PackSummaryCard({ lines }: { lines: PackLine[] }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const [isExpanded, setIsExpanded] = useState(false);
  const totals = calculatePackTotals(lines);
  const categoryWeights = calculateCategoryWeights(lines);

  return (
    <Card hasContours>
      <Row isJustified style={styles.heading}>
        <Text variant="eyebrow" color="accent">
          {t("packs.weights.baseWeight")}
        </Text>
        <UnitSwitch isAbbreviated />
      </Row>
      <HeroFigure
        label={t("packs.weights.baseWeight")}
        {...getWeightParts(totals.baseGrams, unitSystem)}
        caption={formatExactWeight(totals.baseGrams, unitSystem)}
      />
      <WeightTiles totals={totals} unitSystem={unitSystem} />
      <CategoryBarChart
        weights={isExpanded ? categoryWeights : categoryWeights.slice(0, COLLAPSED_CATEGORY_COUNT)}
        unitSystem={unitSystem}
      />
      {categoryWeights.length > COLLAPSED_CATEGORY_COUNT && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.expandButton}
        >
          <Text variant="label" color="accent">
            {isExpanded
              ? t("packs.showFewerCategories")
              : t("packs.showAllCategories", { count: categoryWeights.length })}
          </Text>
        </Touchable>
      )}
    </Card>
  );
}

// The negative margins cancel the padding of the 44-point touch targets.
const styles = StyleSheet.create({
  heading: { marginTop: -spacing.sm, marginBottom: -spacing.xl, zIndex: 1 },
  expandButton: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    marginVertical: -spacing.md,
  },
});
