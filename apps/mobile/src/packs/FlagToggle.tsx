import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Icon, type IconName } from "@/components/Icon";
import { playSelectionHaptic } from "@/lib/haptics";
import { colors, getTint, radii, sizes } from "@/theme/tokens";

interface FlagToggleProps {
  icon: IconName;
  /** A filled glyph, so that colour is not the only sign of the state. */
  activeIcon: IconName;
  label: string;
  isOn: boolean;
  onToggle(): void;
}

const ICON_SIZE = 19;

export function FlagToggle({
  icon,
  activeIcon,
  label,
  isOn,
  onToggle,
}: FlagToggleProps): ReactNode {
  function handlePress(): void {
    playSelectionHaptic();
    onToggle();
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isOn}
      aria-label={label}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.circle, isOn && styles.activeCircle]}>
        <Icon
          name={isOn ? activeIcon : icon}
          color={isOn ? colors.accent : colors.iconInactive}
          size={ICON_SIZE}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { padding: (sizes.touchTarget - sizes.chip) / 2 },
  circle: {
    width: sizes.chip,
    height: sizes.chip,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    overflow: "hidden",
  },
  activeCircle: { backgroundColor: getTint(colors.accent) },
});
