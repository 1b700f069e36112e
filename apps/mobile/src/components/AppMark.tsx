import { MARK } from "@tareline/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors } from "@/theme/tokens";
import { Gradient } from "./Gradient";

export function AppMark({ size = MARK.size }: { size?: number }): ReactNode {
  const borderRadius = (MARK.cornerRadius / MARK.size) * size;
  return (
    <View aria-hidden style={[styles.mark, { width: size, height: size, borderRadius }]}>
      <Gradient />
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${MARK.size} ${MARK.size}`}
        style={StyleSheet.absoluteFill}
      >
        <Path d={MARK.peakPath} fill={colors.onAccent} />
        <Path
          d={MARK.beamPath}
          stroke={colors.onAccent}
          strokeWidth={MARK.beamWidth}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ mark: { overflow: "hidden" } });
