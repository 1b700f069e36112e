import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { type ColorName, colors, getTint, radii, sizes, spacing } from "@/theme/tokens";
import { Gradient } from "../Gradient";
import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";
import { SpringTouchable } from "./SpringTouchable";

type ButtonVariant = "primary" | "secondary" | "danger";

interface ButtonProps {
  label: string;
  onPress(): void;
  /** A screen has at most one `primary` button. */
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: "onAccent",
  secondary: "text",
  danger: "danger",
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isBusy,
  isDisabled,
}: ButtonProps): ReactNode {
  const color = LABEL_COLORS[variant];
  return (
    <SpringTouchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      {variant === "primary" && <Gradient />}
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={colors[color]} />
      )}
      <Text variant="button" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </SpringTouchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  primary: { overflow: "hidden" },
  secondary: { borderWidth: 1, borderColor: colors.controlBorder, backgroundColor: colors.surface },
  danger: { backgroundColor: getTint(colors.danger) },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
