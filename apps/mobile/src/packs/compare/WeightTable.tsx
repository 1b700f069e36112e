import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { colors, spacing } from "@/theme/tokens";
import type { RankedPack } from "./packRanking";
import { type TableLayout, useTableLayout } from "./useTableLayout";
import { buildWeightRows, type WeightRow } from "./weightRows";

/** Has a column for each pack. The columns scroll sideways while the row labels stay in view. */
export function WeightTable({ rankedPacks }: { rankedPacks: RankedPack[] }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const layout = useTableLayout(rankedPacks.length);
  const rows = useMemo(() => buildWeightRows(rankedPacks, unitSystem), [rankedPacks, unitSystem]);

  return (
    <Card style={styles.card}>
      {layout.isScrollable && (
        <Text variant="caption" color="textMuted" style={styles.hint}>
          {t("compare.scrollHint", { count: rankedPacks.length })}
        </Text>
      )}
      <View style={styles.table}>
        <View aria-hidden style={[styles.column, { width: layout.labelWidth }]}>
          {rows.map(({ label }) => (
            <View key={label} style={[styles.cell, { height: layout.rowHeight }]}>
              <Text variant={layout.labelVariant} color="textMuted" numberOfLines={1}>
                {label}
              </Text>
            </View>
          ))}
        </View>
        {/* Unlike FlashList, FlatList takes its height from its tallest column. */}
        <FlatList
          horizontal
          scrollEnabled={layout.isScrollable}
          windowSize={5}
          data={rankedPacks}
          keyExtractor={({ pack }) => pack.id}
          renderItem={({ item, index }) => (
            <PackColumn packName={item.pack.name} packIndex={index} rows={rows} layout={layout} />
          )}
        />
      </View>
    </Card>
  );
}

interface PackColumnProps {
  packName: string;
  packIndex: number;
  rows: WeightRow[];
  layout: TableLayout;
}

function PackColumn({ packName, packIndex, rows, layout }: PackColumnProps): ReactNode {
  const { t } = useTranslation();

  function renderCell({ label, weights, minWeight }: WeightRow): ReactNode {
    const weight = weights[packIndex];
    const isMin = weight === minWeight;
    const labelParts = [
      packName,
      label,
      weight ?? t("compare.emptyPack"),
      isMin && t("compare.lightest"),
    ];
    return (
      <View
        key={label}
        accessible
        role="group"
        aria-label={labelParts.filter(Boolean).join(", ")}
        style={[styles.cell, { height: layout.rowHeight }]}
      >
        <Text
          variant={layout.weightVariant}
          color={isMin ? "accent" : "text"}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.weight}
        >
          {weight ?? t("compare.noWeight")}
        </Text>
      </View>
    );
  }

  return (
    <View style={[styles.column, { width: layout.columnWidth }]}>
      <Text variant="smallLabel" color="textMuted" numberOfLines={3} style={styles.packName}>
        {packName}
      </Text>
      {rows.map(renderCell)}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  hint: { marginTop: spacing.sm },
  table: { flexDirection: "row" },
  column: { justifyContent: "flex-end" },
  packName: { marginVertical: spacing.md, marginLeft: spacing.xs, textAlign: "right" },
  cell: { justifyContent: "center", borderTopWidth: 1, borderTopColor: colors.divider },
  weight: { textAlign: "right" },
});
