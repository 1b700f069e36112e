import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { useTapHandler } from "./useTapHandler";

export interface TouchableProps extends Omit<PressableProps, "onPress" | "style" | "children"> {
  onPress(): void;
  /** Counts every one of several quick taps, as a stepper does. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. It dims while pressed, and treats a double tap as one tap. */
export function Touchable({ onPress, isRepeatable, style, ...props }: TouchableProps): ReactNode {
  const handlePress = useTapHandler(onPress, isRepeatable);
  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
