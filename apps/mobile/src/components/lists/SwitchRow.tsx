import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import { playSelectionHaptic } from "@/lib/haptics";
import { colors, motion, radii, spacing } from "@/theme/tokens";
import { MenuRow, type MenuRowProps } from "./MenuRow";

interface SwitchRowProps extends Pick<MenuRowProps, "title" | "subtitle" | "icon"> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

/** A `MenuRow` that is a switch as a whole, so its label is part of the touch target. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, motion.spring) }],
  }));

  function toggleSwitch(): void {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <MenuRow role="switch" aria-checked={isOn} onPress={toggleSwitch} {...props}>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </MenuRow>
  );
}

const styles = StyleSheet.create({
  track: {
    padding: spacing.xxs,
    paddingRight: spacing.xxs + THUMB_TRAVEL,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
