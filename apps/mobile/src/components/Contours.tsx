import { CONTOURS } from "@tareline/core";
import { memo, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { colors } from "@/theme/tokens";

interface ContoursProps {
  /** Horizontal position of the innermost line, as a fraction of the window's width. */
  centerXFraction: number;
  /** Vertical position of the innermost line, in points from the parent's top. */
  centerY: number;
  opacity?: number;
}

/** Draws contour lines behind the parent's content. */
export const Contours = memo(function Contours({
  centerXFraction,
  centerY,
  opacity = 0.16,
}: ContoursProps): ReactNode {
  const { width } = useWindowDimensions();
  const offsetX = width * centerXFraction - CONTOURS.width / 2;
  const offsetY = centerY - CONTOURS.height / 2;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Svg width="100%" height="100%">
        <G transform={`translate(${offsetX} ${offsetY})`} fill="none" stroke={colors.accent}>
          {CONTOURS.lines.map((line) => (
            <Path key={line.path} d={line.path} strokeOpacity={line.opacity * opacity} />
          ))}
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ container: { pointerEvents: "none" } });
