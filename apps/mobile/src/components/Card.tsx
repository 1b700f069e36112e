import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { colors, radii, spacing } from "@/theme/tokens";
import { Contours } from "./Contours";

export function Card({
  hasContours,
  style,
  children,
  ...props
}: ViewProps & { hasContours?: boolean }): ReactNode {
  return (
    <View style={[styles.card, style]} {...props}>
      {hasContours && <Contours centerXFraction={0.82} centerY={spacing.md} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
});
