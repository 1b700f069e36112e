import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors } from "@/theme/tokens";
import { Contours } from "../Contours";

/** The root of a full screen. It clears the status bar; its last child clears the home indicator. */
export function Screen({
  hasContours,
  children,
}: PropsWithChildren<{ hasContours?: boolean }>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {hasContours && <Contours centerXFraction={0.77} centerY={120} opacity={0.3} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.background } });
