import { GRADIENT_COLORS } from "@tareline/core";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

/** Fills its parent with the brand gradient. The parent clips it with `overflow: "hidden"`. */
export function Gradient(): ReactNode {
  return (
    <LinearGradient
      colors={GRADIENT_COLORS}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
