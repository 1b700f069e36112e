import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { cardTypography } from "@/theme/cardTypography";
import { CardText } from "./CardText";
import type { CardBar } from "./cardContent";
import { useCardScale } from "./cardLayout";

const ROW_HEIGHT = 29;
const MIN_ROW_HEIGHT = cardTypography.category.lineHeight;
const BAR_HEIGHT = 9;
const LABEL_WIDTH = 86;
const WEIGHT_WIDTH = 70;

/** The category breakdown. Its rows shrink to fit the height that the title leaves. */
export function CardBars({ bars }: { bars: CardBar[] }): ReactNode {
  const scale = useCardScale();
  const chartSize = {
    height: bars.length * ROW_HEIGHT * scale,
    minHeight: bars.length * MIN_ROW_HEIGHT * scale,
  };
  const barHeight = BAR_HEIGHT * scale;
  const barShape = { height: barHeight, minWidth: barHeight, borderRadius: barHeight / 2 };
  return (
    <View style={[styles.chart, chartSize]}>
      {bars.map(({ label, weight, color, fraction }) => (
        <View key={label} style={styles.row}>
          <CardText variant="category" color="textSecondary" style={{ width: LABEL_WIDTH * scale }}>
            {label}
          </CardText>
          <View style={styles.track}>
            <View style={[barShape, { width: `${fraction * 100}%`, backgroundColor: color }]} />
          </View>
          <CardText
            variant="categoryFigure"
            style={[styles.weight, { minWidth: WEIGHT_WIDTH * scale }]}
          >
            {weight}
          </CardText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexShrink: 1 },
  row: { flex: 1, flexDirection: "row", alignItems: "center" },
  track: { flex: 1 },
  weight: { textAlign: "right" },
});
