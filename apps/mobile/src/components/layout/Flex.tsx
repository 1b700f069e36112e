import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { spacing } from "@/theme/tokens";

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

interface RowProps extends FlexProps {
  isWrapping?: boolean;
  /** Puts the first and last child at the row's ends. */
  isJustified?: boolean;
}

export function Column({ gap = "md", isFlexible, style, ...props }: FlexProps): ReactNode {
  return <View style={[{ gap: spacing[gap] }, isFlexible && styles.flexible, style]} {...props} />;
}

export function Row({ gap = "sm", isWrapping, isJustified, style, ...props }: RowProps): ReactNode {
  return (
    <Column
      gap={gap}
      style={[styles.row, isWrapping && styles.wrapping, isJustified && styles.justified, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  wrapping: { flexWrap: "wrap" },
  justified: { justifyContent: "space-between" },
});
