import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useSharedValue, withRepeat, withTiming } from "react-native-reanimated";
import { colors, radii, sizes, spacing } from "@/theme/tokens";
import { Column, Row } from "../layout/Flex";

const TITLE_WIDTHS = ["72%", "54%", "80%", "46%", "66%", "58%"] as const;

/** The pulsing skeleton of a list that is loading. */
export function LoadingRows(): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.list, { opacity }]}
    >
      {TITLE_WIDTHS.map((width) => (
        <Row key={width} gap="md">
          <View style={styles.tile} />
          <Column gap="sm" isFlexible>
            <View style={[styles.line, { width }]} />
            <View style={[styles.line, styles.shortLine]} />
          </Column>
          <View style={[styles.line, styles.shortLine]} />
        </Row>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.xl, padding: spacing.gutter, overflow: "hidden" },
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.tile,
    backgroundColor: colors.divider,
  },
  line: { height: spacing.md, borderRadius: radii.tag, backgroundColor: colors.divider },
  shortLine: { width: spacing.xxxl },
});
