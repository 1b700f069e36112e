import { formatWeight } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { spacing } from "@/theme/tokens";
import { formatPackNames } from "./comparisonText";
import { findLightestPacks, type RankedPack } from "./packRanking";

export function LightestPackCard({ rankedPacks }: { rankedPacks: RankedPack[] }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const lightest = findLightestPacks(rankedPacks);

  if (!lightest) {
    return (
      <Card hasContours accessible style={styles.card}>
        <Text variant="heading">{t("compare.tooFewNonEmpty.title")}</Text>
        <Text color="textMuted">{t("compare.tooFewNonEmpty.message")}</Text>
      </Card>
    );
  }

  const isTie = lightest.packs.length > 1;
  const marginKey = rankedPacks.length > 2 ? "compare.marginToNext" : "compare.margin";
  return (
    <Card hasContours accessible style={styles.card}>
      <Text variant="eyebrow" color="accent">
        {isTie ? t("compare.tied") : t("compare.lightest")}
      </Text>
      <Text variant="heading">{formatPackNames(lightest.packs)}</Text>
      <Text variant="bodyStrong" color="accent">
        {isTie
          ? t("compare.equalBaseWeight", { weight: formatWeight(lightest.baseGrams, unitSystem) })
          : t(marginKey, { weight: formatWeight(lightest.marginGrams, unitSystem) })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
