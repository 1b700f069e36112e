import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { navigateBack } from "@/lib/navigateBack";
import { colors, spacing } from "@/theme/tokens";
import { IconButton } from "../controls/IconButton";
import { Text } from "../Text";
import { Column, Row } from "./Flex";

/** The root of a route in `app/(account)/(sheets)/`: a native sheet, or on Android a full screen. */
export function SheetScreen({
  title,
  subtitle,
  children,
}: PropsWithChildren<{ title: string; subtitle?: string }>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.sheet, Platform.OS === "android" && { paddingTop: insets.top }]}>
      <Row style={styles.header}>
        <Column gap="xxs" isFlexible>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <IconButton icon="close" label={t("common.close")} onPress={navigateBack} />
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
