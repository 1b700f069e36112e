import type { ReactNode } from "react";
import { type ScrollViewProps, StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes, spacing } from "@/theme/tokens";

/** Keeps a focused field and its error above the keyboard and a `BottomBar`. */
const KEYBOARD_OFFSET = sizes.button + spacing.xl + spacing.xxxl;

/** The scrolling body of a screen whose content is short enough to need no virtualization. */
export function ScrollContent({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
});
