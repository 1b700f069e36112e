import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";
import { type ColorName, colors } from "@/theme/tokens";
import { MAX_FONT_SCALE, type TextVariant, typography } from "@/theme/typography";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives all digits one width, so that figures align in a column. */
  isTabular?: boolean;
  isCentered?: boolean;
}

/** Text of this size is legible as it is, so the system text size enlarges it less. */
const DISPLAY_FONT_SIZE = typography.heading.fontSize;

export function Text({
  variant = "body",
  color = "text",
  isTabular,
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={
        typography[variant].fontSize >= DISPLAY_FONT_SIZE ? 1.3 : MAX_FONT_SCALE
      }
      style={[
        typography[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
  centered: { textAlign: "center" },
});
