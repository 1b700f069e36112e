import { Children, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { navigateBack } from "@/lib/navigateBack";
import { sizes, spacing } from "@/theme/tokens";
import { IconButton } from "../controls/IconButton";
import { Text } from "../Text";
import { Column, Row } from "./Flex";
import { useIsCompact } from "./useIsCompact";

/** The bar of a pushed screen, with its back button. `children` are its icon buttons. */
export function TopBar({
  title,
  subtitle,
  children,
}: PropsWithChildren<{ title: string; subtitle?: string }>): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const buttonCount = Math.max(Children.toArray(children).length, 1);
  // Sides of equal width centre the title; a compact layout gives the title that width instead.
  const sideWidth = buttonCount * (sizes.touchTarget + spacing.xs) - spacing.xs;
  return (
    <Row style={styles.bar}>
      <View style={!isCompact && { width: sideWidth }}>
        <IconButton icon="chevron-left" label={t("common.back")} onPress={navigateBack} />
      </View>
      <Column gap="xxs" isFlexible>
        <Text variant="barTitle" role="heading" numberOfLines={1} isCentered>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="smallLabel" color="textMuted" numberOfLines={2} isCentered>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row gap="xs" style={{ width: sideWidth }}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget + 2 * spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
