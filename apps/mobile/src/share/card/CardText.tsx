import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { type CardTextVariant, cardTypography } from "@/theme/cardTypography";
import { type ColorName, colors } from "@/theme/tokens";
import { useCardScale } from "./cardLayout";

interface CardTextProps extends TextProps {
  variant: CardTextVariant;
  color?: ColorName;
}

/** Text that scales with the card and ignores the system text size. */
export function CardText({ variant, color = "text", style, ...props }: CardTextProps): ReactNode {
  const scale = useCardScale();
  const font = { letterSpacing: 0, ...cardTypography[variant] };
  const scaledFont = {
    ...font,
    fontSize: font.fontSize * scale,
    lineHeight: font.lineHeight * scale,
    letterSpacing: font.letterSpacing * scale,
  };
  return (
    <Text
      allowFontScaling={false}
      style={[scaledFont, { color: colors[color] }, style]}
      {...props}
    />
  );
}
