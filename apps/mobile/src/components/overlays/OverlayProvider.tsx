import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from "react";
import { BackHandler, Keyboard, Platform, StyleSheet, View } from "react-native";
import { useRequiredContext } from "@/lib/useRequiredContext";
import { OverlayFrame, type OverlayPlacement } from "./OverlayFrame";

interface OverlayControls {
  /** Shows `content` above the screen, in place of any open overlay. */
  openOverlay(placement: OverlayPlacement, content: ReactNode): void;
  closeOverlay(): void;
}

interface Overlay {
  key: number;
  placement: OverlayPlacement;
  content: ReactNode;
}

const OverlayContext = createContext<OverlayControls | null>(null);

export function useOverlay(): OverlayControls {
  return useRequiredContext(OverlayContext, "OverlayProvider");
}

/**
 * Hosts the dialogs and menus of one screen, which close with it. They are views and not native
 * modals, because iOS refuses to present a modal while another one is being dismissed.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const isOpen = overlay !== null;

  const controls = useMemo<OverlayControls>(
    () => ({
      openOverlay(placement, content) {
        Keyboard.dismiss();
        setOverlay((previous) => ({ key: (previous?.key ?? 0) + 1, placement, content }));
      },
      closeOverlay: () => setOverlay(null),
    }),
    [],
  );

  useEffect(() => {
    if (!isOpen || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setOverlay(null);
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  return (
    <OverlayContext value={controls}>
      <View aria-hidden={isOpen} collapsable={false} style={styles.screen}>
        {children}
      </View>
      {overlay && (
        <OverlayFrame
          contentKey={overlay.key}
          placement={overlay.placement}
          onDismiss={controls.closeOverlay}
        >
          {overlay.content}
        </OverlayFrame>
      )}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
