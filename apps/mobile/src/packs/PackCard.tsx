import { calculateCategoryWeights, calculatePackTotals, formatWeight } from "@tareline/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Pack } from "@/api/schema.generated";
import { Card } from "@/components/Card";
import { StackedBar } from "@/components/charts/StackedBar";
import { SpringTouchable } from "@/components/controls/SpringTouchable";
import { Column, Row } from "@/components/layout/Flex";
import { Text } from "@/components/Text";
import { joinDetails } from "@/lib/joinDetails";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { OverLimitTag } from "@/sync/OverLimitTag";
import { spacing } from "@/theme/tokens";
import { usePackLines } from "./usePackLines";

export function PackCard({ pack }: { pack: Pack }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const lines = usePackLines(pack.id);
  const { baseGrams, totalGrams } = calculatePackTotals(lines);
  const details = joinDetails(
    t("common.itemCount", { count: lines.length }),
    t("packs.cardTotal", { weight: formatWeight(totalGrams, unitSystem) }),
  );

  return (
    <SpringTouchable onPress={() => router.push(`/packs/${pack.id}`)} style={styles.card}>
      <Card>
        <Row>
          <Column gap="xxs" isFlexible>
            <Text variant="row">{pack.name}</Text>
            <Text variant="caption" color="textMuted">
              {details}
            </Text>
            <OverLimitTag record={pack} />
          </Column>
          <Column gap="xxs" style={styles.baseWeight}>
            <Text variant="barTitle" isTabular>
              {formatWeight(baseGrams, unitSystem)}
            </Text>
            <Text variant="smallLabel" color="textMuted">
              {t("packs.cardBase")}
            </Text>
          </Column>
        </Row>
        <StackedBar weights={calculateCategoryWeights(lines)} unitSystem={unitSystem} />
      </Card>
    </SpringTouchable>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  baseWeight: { alignItems: "flex-end" },
});
