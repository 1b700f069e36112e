import { ImpactFeedbackStyle, impactAsync, selectionAsync } from "expo-haptics";

export function playPressHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light);
}

export function playSelectionHaptic(): void {
  selectionAsync();
}
