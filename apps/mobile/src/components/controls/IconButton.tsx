import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { type ColorName, colors, radii, sizes } from "@/theme/tokens";
import { Icon, type IconName } from "../Icon";
import { SpringTouchable } from "./SpringTouchable";

interface IconButtonProps {
  icon: IconName;
  /** Names the action for screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = "text",
  isDisabled,
  isRepeatable,
}: IconButtonProps): ReactNode {
  return (
    <SpringTouchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} color={isDisabled ? colors.iconInactive : colors[color]} />
    </SpringTouchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
