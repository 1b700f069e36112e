import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import Svg, { Line } from "react-native-svg";
import { type ColorName, colors } from "@/theme/tokens";

interface DashedLineProps {
  color: ColorName;
  isVertical?: boolean;
  /** Sets the line's position and length. */
  style: StyleProp<ViewStyle>;
}

/** Drawn in SVG, because iOS cannot dash a border on one side only. */
export function DashedLine({ color, isVertical, style }: DashedLineProps): ReactNode {
  const endPoint = isVertical ? { y2: "100%" } : { x2: "100%" };
  return (
    <View aria-hidden style={[isVertical ? { width: 1 } : { height: 1 }, style]}>
      <Svg width="100%" height="100%">
        <Line {...endPoint} stroke={colors[color]} strokeWidth={2} strokeDasharray="3 3" />
      </Svg>
    </View>
  );
}
