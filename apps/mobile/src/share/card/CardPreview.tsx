import { type ReactNode, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "@/theme/tokens";
import type { CardContent } from "./cardContent";
import { CARD_GRID } from "./cardLayout";
import { SummaryCard } from "./SummaryCard";

/** Shows the whole card at the largest size that fits. */
export function CardPreview({ content }: { content: CardContent }): ReactNode {
  const [cardWidth, setCardWidth] = useState(0);

  function fitCard({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const aspectRatio = CARD_GRID.width / CARD_GRID.height;
    setCardWidth(Math.floor(Math.min(layout.width, layout.height * aspectRatio)));
  }

  return (
    <View onLayout={fitCard} style={styles.area}>
      {cardWidth > 0 && (
        <View accessible role="figure" style={styles.frame}>
          <SummaryCard content={content} width={cardWidth} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
  },
  frame: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: "hidden",
  },
});
