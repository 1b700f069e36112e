import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useRequiredContext } from "@/lib/useRequiredContext";
import { colors, motion, radii, sizes, spacing } from "@/theme/tokens";
import { PillButton } from "../controls/Chip";
import { Text } from "../Text";
import { useAnnouncement } from "../useAnnouncement";

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 6000;

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns the function that shows a toast. A toast outlives the screen that showed it. */
export function useToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext, "ToastProvider");
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const bottom = Math.max(insets.bottom, keyboardHeight) + sizes.button + spacing.xxl;
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Animated.View
          role="status"
          entering={FadeInDown.duration(motion.durationMs)}
          style={[styles.toast, { bottom }, !toast.action && styles.inert]}
        >
          <Text variant="label" numberOfLines={3} style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && <PillButton label={toast.action.label} onPress={runAction} />}
        </Animated.View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.divider,
  },
  inert: { pointerEvents: "none" },
  message: { flex: 1, marginVertical: spacing.lg },
});
