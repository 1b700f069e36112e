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

/** One labelled bar per category, scaled to the heaviest. */
export function CategoryBarChart({
  weights,
  unitSystem,
}: {
  weights: CategoryWeight[];
  unitSystem: UnitSystem;
}): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const maxGrams = Math.max(...weights.map((weight) => weight.grams)) || 1;

  return (
    <Column gap="sm">
      {weights.map(({ category, grams }) => (
        <Row key={category} accessible>
          <Text
            variant="caption"
            color="textSecondary"
            style={{ minWidth: LABEL_WIDTH * fontScale }}
          >
            {t(`common.categories.${category}`)}
          </Text>
          <View aria-hidden style={styles.bar}>
            <Svg width="100%" height={BAR_HEIGHT}>
              <Rect
                width={`${Math.max((grams / maxGrams) * 100, MIN_BAR_PERCENT)}%`}
                height={BAR_HEIGHT}
                rx={BAR_HEIGHT / 2}
                fill={CATEGORY_COLORS[category]}
              />
            </Svg>
          </View>
          <Text
            variant="label"
            isTabular
            style={[styles.value, { minWidth: VALUE_WIDTH * fontScale }]}
          >
            {formatWeight(grams, unitSystem)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
  value: { textAlign: "right" },
});
