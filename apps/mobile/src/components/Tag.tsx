import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type ColorName, colors, getTint, radii, spacing } from "@/theme/tokens";
import { Text } from "./Text";

export function Tag({ label, color = "accent" }: { label: string; color?: ColorName }): ReactNode {
  return (
    <View style={[styles.tag, { backgroundColor: getTint(colors[color]) }]}>
      <Text variant="smallLabel" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    borderRadius: radii.tag,
    paddingHorizontal: spacing.xs + spacing.xxs,
    paddingVertical: spacing.xxs,
  },
});
