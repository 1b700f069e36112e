import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  impactAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";

// On Android the cross-platform functions use the `Vibrator` API, which is too coarse for a tap.

export function playPressHaptic(): void {
  if (Platform.OS === "android") performAndroidHapticsAsync(AndroidHaptics.Virtual_Key);
  else impactAsync(ImpactFeedbackStyle.Light);
}

export function playSelectionHaptic(): void {
  if (Platform.OS === "android") performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
  else selectionAsync();
}
