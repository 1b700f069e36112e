import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { type ColorName, colors, radii, spacing } from "@/theme/tokens";
import { Contours } from "./Contours";
import { Icon, type IconName } from "./Icon";
import { Column } from "./layout/Flex";
import { Text } from "./Text";

interface StateMessageProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
}

const RING_SIZE = 80;

/** Fills a screen's content area in an empty, offline or error state. `children` are its buttons. */
export function StateMessage({
  icon,
  color = "accent",
  title,
  message,
  children,
}: PropsWithChildren<StateMessageProps>): ReactNode {
  const isShortWindow = useWindowDimensions().height < 700;
  const paddingTop = isShortWindow ? spacing.xxl : 2 * spacing.xxxl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingTop }]}
    >
      <Contours centerXFraction={0.5} centerY={paddingTop + RING_SIZE / 2} opacity={0.14} />
      <View style={styles.ring}>
        <Icon name={icon} color={colors[color]} size={RING_SIZE / 2} />
      </View>
      <Text variant="heading" role="heading" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
      <Column style={styles.actions}>{children}</Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", gap: spacing.sm, padding: spacing.xxl },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  actions: { alignSelf: "stretch", marginTop: spacing.lg, paddingHorizontal: spacing.lg },
});
