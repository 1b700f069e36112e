import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { playSelectionHaptic } from "@/lib/haptics";
import { type ColorName, colors, radii, sizes, spacing } from "@/theme/tokens";
import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface PillButtonProps extends Omit<TouchableProps, "style" | "children"> {
  label: string;
  icon?: IconName;
  iconColor?: string;
  color?: ColorName;
  isFilled?: boolean;
}

/** A small secondary action. Its touch target is taller than its outline. */
export function PillButton({
  label,
  icon,
  iconColor,
  color = "accent",
  isFilled,
  onPress,
  ...props
}: PillButtonProps): ReactNode {
  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable aria-label={label} onPress={handlePress} style={styles.target} {...props}>
      <View style={[styles.pill, isFilled && styles.filled]}>
        {icon && (
          <Icon
            name={icon}
            size={sizes.smallIcon}
            color={isFilled ? colors.onAccent : (iconColor ?? colors[color])}
          />
        )}
        <Text
          variant="label"
          color={isFilled ? "onAccent" : color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipProps extends Omit<PillButtonProps, "color" | "isFilled"> {
  isSelected: boolean;
}

/** One option of a choice. Pass `role="checkbox"` where a second tap deselects it. */
export function Chip({ isSelected, ...props }: ChipProps): ReactNode {
  return (
    <PillButton
      role="radio"
      aria-checked={isSelected}
      color="textSecondary"
      isFilled={isSelected}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: "100%",
    justifyContent: "center",
  },
  pill: {
    minHeight: sizes.chip,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
});
