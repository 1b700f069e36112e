import {
  CATEGORY_COLORS,
  type CategoryWeight,
  formatWeight,
  type UnitSystem,
} from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "@/theme/tokens";

/** One bar whose segments show each category's share of the total weight. */
export function StackedBar({
  weights,
  unitSystem,
}: {
  weights: CategoryWeight[];
  unitSystem: UnitSystem;
}): ReactNode {
  const { t } = useTranslation();
  const description = weights
    .map(
      ({ category, grams }) =>
        `${t(`common.categories.${category}`)} ${formatWeight(grams, unitSystem)}`,
    )
    .join(", ");

  return (
    <View
      accessible={weights.length > 0}
      role="img"
      aria-label={description}
      aria-hidden={weights.length === 0}
      style={styles.bar}
    >
      {weights.map(({ category, grams }) => (
        <View
          key={category}
          style={{ flexGrow: grams, backgroundColor: CATEGORY_COLORS[category] }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: spacing.sm,
    flexDirection: "row",
    gap: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
    overflow: "hidden",
  },
});
