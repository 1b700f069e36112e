import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme/tokens";
import { Text } from "./Text";

interface HeroFigureProps {
  /** Names the figure for screen readers. */
  label: string;
  amount: string;
  unit: string;
  caption?: string | null;
}

export function HeroFigure({ label, amount, unit, caption }: HeroFigureProps): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={[label, `${amount} ${unit}`, caption].filter(Boolean).join(", ")}
      style={styles.figure}
    >
      <Text variant="hero">{amount}</Text>
      <Text variant="heading" color="textMuted" style={styles.unit}>
        {unit}
      </Text>
      {caption ? (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.xs },
  unit: { marginRight: spacing.xs },
});
