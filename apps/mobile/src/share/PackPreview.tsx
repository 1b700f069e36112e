import { calculateCategoryWeights, calculatePackTotals, formatWeight } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Pack } from "@/api/schema.generated";
import { Card } from "@/components/Card";
import { StackedBar } from "@/components/charts/StackedBar";
import { FigureTile } from "@/components/FigureTile";
import { Column, Row } from "@/components/layout/Flex";
import { Text } from "@/components/Text";
import { usePackLines } from "@/packs/usePackLines";
import { useAppSelector } from "@/store/hooks";
import { selectVisibleRecord } from "@/store/recordSelectors";
import { selectUnitSystem } from "@/store/unitSystem";

/** The names and weights that head the pack's public page. */
export function PackPreview({ pack }: { pack: Pack }): ReactNode {
  const { t } = useTranslation();
  const tripName = useAppSelector((state) => selectVisibleRecord(state, "trip", pack.tripId)?.name);
  const unitSystem = useAppSelector(selectUnitSystem);
  const lines = usePackLines(pack.id);
  const { baseGrams, totalGrams, wornGrams } = calculatePackTotals(lines);

  return (
    <Card hasContours>
      <Column gap="xs">
        <Text variant="eyebrow" color="accent" numberOfLines={1}>
          {tripName}
        </Text>
        <Text variant="heading" numberOfLines={2}>
          {pack.name}
        </Text>
      </Column>
      <Row isWrapping>
        <FigureTile label={t("packs.weights.base")} value={formatWeight(baseGrams, unitSystem)} />
        <FigureTile label={t("packs.weights.total")} value={formatWeight(totalGrams, unitSystem)} />
        <FigureTile label={t("packs.weights.worn")} value={formatWeight(wornGrams, unitSystem)} />
      </Row>
      <StackedBar weights={calculateCategoryWeights(lines)} unitSystem={unitSystem} />
    </Card>
  );
}
