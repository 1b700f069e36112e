import type { ReactNode } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { playPressHaptic } from "@/lib/haptics";
import { motion } from "@/theme/tokens";
import { Touchable, type TouchableProps } from "./Touchable";

/** A `Touchable` for buttons and cards, with a spring and a haptic. List rows use the cheaper base. */
export function SpringTouchable({ onPress, ...props }: TouchableProps): ReactNode {
  const isPressed = useSharedValue(false);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isPressed.get() ? motion.pressScale : 1, motion.spring) }],
  }));

  function handlePress(): void {
    playPressHaptic();
    onPress();
  }

  return (
    <Animated.View style={animatedStyle}>
      <Touchable
        onPress={handlePress}
        onPressIn={() => isPressed.set(true)}
        onPressOut={() => isPressed.set(false)}
        {...props}
      />
    </Animated.View>
  );
}
