import { formatNumber, formatWeight } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/Card";
import { Row } from "@/components/layout/Flex";
import { Text } from "@/components/Text";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { type ColorName, spacing } from "@/theme/tokens";
import type { ImportSummary } from "../import/summarizePreview";

interface ImportStatsProps {
  summary: ImportSummary;
  addedLabel: string;
}

export function ImportStats({ summary, addedLabel }: ImportStatsProps): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const { addedCount, counts, totals } = summary;
  return (
    <Row isWrapping>
      <StatCard label={addedLabel} value={formatNumber(addedCount)} color="accent" />
      <StatCard
        label={t("csv.rowFilters.skipped")}
        value={formatNumber(counts.skipped)}
        color={counts.skipped > 0 ? "warning" : "textMuted"}
      />
      <StatCard
        label={t("csv.fields.weight")}
        value={formatWeight(totals.totalGrams, unitSystem)}
      />
    </Row>
  );
}

interface StatCardProps {
  label: string;
  value: string;
  color?: ColorName;
}

function StatCard({ label, value, color }: StatCardProps): ReactNode {
  return (
    <Card accessible role="group" aria-label={`${label}, ${value}`} style={styles.card}>
      <Text variant="smallLabel" color="textMuted">
        {label}
      </Text>
      <Text variant="heading" color={color} isTabular>
        {value}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minWidth: "26%", gap: spacing.xxs, padding: spacing.md },
});
