import { NavigationContext } from "expo-router/react-navigation";
import { type ReactNode, use } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

export interface TouchableProps extends Omit<PressableProps, "onPress" | "style" | "children"> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/**
 * The base of every control; it dims while pressed. It ignores presses once its screen has lost
 * focus, so the second tap of a double tap cannot repeat an action that navigated away.
 */
export function Touchable({ onPress, style, ...props }: TouchableProps): ReactNode {
  const navigation = use(NavigationContext);

  function handlePress(): void {
    if (navigation?.isFocused() !== false) onPress();
  }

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
