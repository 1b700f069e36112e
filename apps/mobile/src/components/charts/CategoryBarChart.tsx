import {
  CATEGORY_COLORS,
  type CategoryWeight,
  formatWeight,
  type UnitSystem,
} from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { Column, Row } from "../layout/Flex";
import { Text } from "../Text";

const BAR_HEIGHT = 10;
const MIN_BAR_PERCENT = 3;
const LABEL_WIDTH = 76;
const VALUE_WIDTH = 62;
/** Larger text leaves no width for a bar between the label and the value, so it moves below them. */
const MAX_INLINE_FONT_SCALE = 1.4;

/** One labelled bar per category, scaled to the heaviest. */
export function CategoryBarChart({
  weights,
  unitSystem,
}: {
  weights: CategoryWeight[];
  unitSystem: UnitSystem;
}): ReactNode {
  const { t } = useTranslation();
  const maxGrams = Math.max(...weights.map((weight) => weight.grams)) || 1;

  return (
    <Column gap="sm">
      {weights.map(({ category, grams }) => (
        <ChartRow
          key={category}
          label={t(`common.categories.${category}`)}
          value={formatWeight(grams, unitSystem)}
          percent={Math.max((grams / maxGrams) * 100, MIN_BAR_PERCENT)}
          color={CATEGORY_COLORS[category]}
        />
      ))}
    </Column>
  );
}

interface ChartRowProps {
  label: string;
  value: string;
  percent: number;
  color: string;
}

function ChartRow({ label, value, percent, color }: ChartRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isInline = fontScale <= MAX_INLINE_FONT_SCALE;
  const bar = (
    <View aria-hidden style={isInline && styles.inlineBar}>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect width={`${percent}%`} height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={color} />
      </Svg>
    </View>
  );

  return (
    <Column gap="xxs" accessible>
      <Row isJustified>
        <Text
          variant="caption"
          color="textSecondary"
          style={isInline && { minWidth: LABEL_WIDTH * fontScale }}
        >
          {label}
        </Text>
        {isInline && bar}
        <Text
          variant="label"
          isTabular
          style={[styles.value, isInline && { minWidth: VALUE_WIDTH * fontScale }]}
        >
          {value}
        </Text>
      </Row>
      {!isInline && bar}
    </Column>
  );
}

const styles = StyleSheet.create({
  inlineBar: { flex: 1 },
  value: { textAlign: "right" },
});
