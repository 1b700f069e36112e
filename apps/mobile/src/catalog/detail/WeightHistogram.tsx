import type { UseQueryResult } from "@tanstack/react-query";
import { formatWeight } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { hasErrorCode } from "@/api/apiClient";
import type { ProductDetail } from "@/api/schema.generated";
import { PillButton } from "@/components/controls/Chip";
import { Row } from "@/components/layout/Flex";
import { Text } from "@/components/Text";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { colors, radii, spacing } from "@/theme/tokens";
import { DashedLine } from "../DashedLine";
import { findBinIndex, getChartPosition } from "./histogramScale";

const CHART_HEIGHT = 132;
const MAX_BAR_HEIGHT = 68;
const MIN_BAR_HEIGHT = 4;

/** The weight distribution of a product's category. Every state has the same height. */
export function WeightHistogram({ query }: { query: UseQueryResult<ProductDetail> }): ReactNode {
  const { t } = useTranslation();
  if (query.data) return <HistogramChart detail={query.data} />;

  const isOffline = hasErrorCode(query.error, "unreachable");
  return (
    <View style={[styles.chart, styles.centered]}>
      {query.error ? (
        <>
          <Text variant="caption" color="textMuted" isCentered>
            {t(isOffline ? "catalog.chart.offline" : "catalog.chart.error")}
          </Text>
          <PillButton label={t("common.retry")} onPress={query.refetch} />
        </>
      ) : (
        <ActivityIndicator aria-label={t("common.loading")} color={colors.textMuted} />
      )}
    </View>
  );
}

function HistogramChart({ detail }: { detail: ProductDetail }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const { weightDistribution: bins, categoryStat, weightGrams } = detail;
  const productBinIndex = findBinIndex(bins, weightGrams);
  const maxCount = Math.max(...bins.map((bin) => bin.count));
  const medianPercent = getChartPosition(bins, categoryStat.medianGrams) * 100;
  const weights = {
    min: formatWeight(bins.at(0)?.minGrams ?? 0, unitSystem),
    max: formatWeight(bins.at(-1)?.maxGrams ?? 0, unitSystem),
    median: formatWeight(categoryStat.medianGrams, unitSystem),
    weight: formatWeight(weightGrams, unitSystem),
  };

  return (
    <View accessible role="img" aria-label={t("catalog.chart.label", weights)} style={styles.chart}>
      <View>
        <Text
          variant="smallLabel"
          color="textSecondary"
          style={[
            styles.medianLabel,
            medianPercent > 50
              ? { marginRight: `${100 - medianPercent}%`, textAlign: "right" }
              : { marginLeft: `${medianPercent}%` },
          ]}
        >
          {t("catalog.median", { weight: weights.median })}
        </Text>
        <View style={styles.bars}>
          {bins.map(({ minGrams, count }, index) => (
            <View
              key={minGrams}
              style={[
                styles.bar,
                index === productBinIndex && styles.productBar,
                count > 0 && {
                  height: Math.max((count / maxCount) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT),
                },
              ]}
            />
          ))}
        </View>
        <DashedLine
          isVertical
          color="textSecondary"
          style={[styles.medianLine, { left: `${medianPercent}%` }]}
        />
      </View>
      <Row isJustified>
        <AxisLabel text={weights.min} />
        <AxisLabel text={t("catalog.productCount", { count: categoryStat.count })} />
        <AxisLabel text={weights.max} />
      </Row>
    </View>
  );
}

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <Text variant="smallLabel" color="textMuted" style={styles.axisLabel}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  chart: {
    minHeight: CHART_HEIGHT,
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.inset,
  },
  centered: { alignItems: "center" },
  medianLabel: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  medianLine: { position: "absolute", top: 0, bottom: 0 },
  bars: { flexDirection: "row", alignItems: "flex-end" },
  bar: {
    flex: 1,
    marginHorizontal: spacing.xxs,
    borderRadius: radii.tag / 2,
    backgroundColor: colors.controlBorder,
  },
  productBar: { backgroundColor: colors.accent },
  axisLabel: { flexShrink: 1 },
});
