import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, { FadeIn, FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, motion, radii, spacing } from "@/theme/tokens";
import { useTapHandler } from "../controls/useTapHandler";

export type OverlayPlacement = "center" | "bottom";

interface OverlayFrameProps {
  /** A new value mounts new content above the same backdrop. */
  contentKey: number;
  placement: OverlayPlacement;
  onDismiss(): void;
}

export function OverlayFrame({
  contentKey,
  placement,
  onDismiss,
  children,
}: PropsWithChildren<OverlayFrameProps>): ReactNode {
  const { t } = useTranslation();
  const handleBackdropPress = useTapHandler(onDismiss);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const safeArea = { marginTop: insets.top, marginBottom: Math.max(insets.bottom, keyboardHeight) };

  return (
    <View
      role="dialog"
      // `View` ignores `aria-modal` and is then flattened, so it would miss the escape gesture.
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View entering={FadeIn.duration(motion.durationMs)} style={StyleSheet.absoluteFill}>
        <Pressable
          role="button"
          aria-label={t("common.dismiss")}
          onPress={handleBackdropPress}
          style={styles.backdrop}
        />
      </Animated.View>
      <View style={[styles.area, styles[placement], safeArea]}>
        <Animated.View
          key={contentKey}
          entering={FadeInDown.duration(motion.durationMs)}
          style={styles.panel}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  area: { flex: 1, pointerEvents: "box-none" },
  center: { justifyContent: "center", padding: spacing.xl },
  bottom: { justifyContent: "flex-end", padding: spacing.sm, paddingTop: spacing.xxxl },
  panel: {
    flexShrink: 1,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  content: { gap: spacing.lg, padding: spacing.lg + spacing.xs },
});
