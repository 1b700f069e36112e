import { NavigationContext } from "expo-router/react-navigation";
import { use, useId } from "react";
import type { GestureResponderEvent } from "react-native";

interface Tap {
  controlId: string;
  pageX: number;
  pageY: number;
  timestamp: number;
}

const DOUBLE_TAP_TIMEOUT_MS = 300;
const DOUBLE_TAP_RADIUS = 24;

/** Shared by all controls: the second tap lands on whatever the first one moved under the finger. */
let lastTap: Tap | null = null;

function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    second.timestamp - first.timestamp < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) < DOUBLE_TAP_RADIUS
  );
}

/**
 * Returns a press handler that ignores the second tap of a double tap, and any tap on a screen that
 * has lost focus. A control that `isRepeatable` accepts a second tap if it also received the first.
 */
export function useTapHandler(
  onPress: () => void,
  isRepeatable = false,
): (event?: GestureResponderEvent) => void {
  const navigation = use(NavigationContext);
  const controlId = useId();

  return (event) => {
    if (navigation?.isFocused() === false) return;
    if (event) {
      const { pageX, pageY, timestamp } = event.nativeEvent;
      const tap = { controlId, pageX, pageY, timestamp };
      const isRepetition = isRepeatable && lastTap?.controlId === controlId;
      if (lastTap && isDoubleTap(lastTap, tap) && !isRepetition) return;
      lastTap = tap;
    }
    onPress();
  };
}
