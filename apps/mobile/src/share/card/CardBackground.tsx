import { CONTOURS } from "@tareline/core";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors, getTint } from "@/theme/tokens";
import { CARD_GRID, useCardScale } from "./cardLayout";

const CONTOUR_CENTER = { x: 305, y: 75 };
const CONTOUR_OPACITY = 0.3;
const CONTOUR_VIEW_BOX = [
  CONTOURS.width / 2 - CONTOUR_CENTER.x,
  CONTOURS.height / 2 - CONTOUR_CENTER.y,
  CARD_GRID.width,
  CARD_GRID.height,
].join(" ");

/** Fades to the accent at zero opacity: iOS interpolates `transparent` through black. */
const GRADIENT_STOPS = [getTint(colors.accent), `${colors.accent}00`] as const;

export function CardBackground(): ReactNode {
  const scale = useCardScale();
  return (
    <LinearGradient colors={GRADIENT_STOPS} locations={[0, 0.55]} style={StyleSheet.absoluteFill}>
      <Svg
        width={CARD_GRID.width * scale}
        height={CARD_GRID.height * scale}
        viewBox={CONTOUR_VIEW_BOX}
      >
        {CONTOURS.lines.map(({ path, opacity }) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={colors.accent}
            strokeOpacity={opacity * CONTOUR_OPACITY}
          />
        ))}
      </Svg>
    </LinearGradient>
  );
}
