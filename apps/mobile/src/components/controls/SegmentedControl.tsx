import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { playSelectionHaptic } from "@/lib/haptics";
import { colors, radii, sizes, spacing } from "@/theme/tokens";
import { Text } from "../Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value extends string> {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  function selectOption(optionValue: Value): void {
    if (optionValue === value) return;
    playSelectionHaptic();
    onChange(optionValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View style={[StyleSheet.absoluteFill, styles.track]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectOption(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="label" color={isSelected ? "onAccent" : "textSecondary"} isCentered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;
const TARGET_PADDING = 9;

const styles = StyleSheet.create({
  control: { flexDirection: "row", paddingHorizontal: TRACK_PADDING },
  track: {
    marginVertical: TARGET_PADDING - TRACK_PADDING,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.inset,
  },
  target: { minWidth: sizes.touchTarget, paddingVertical: TARGET_PADDING },
  segment: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    overflow: "hidden",
  },
  selected: { backgroundColor: colors.accent },
});
