import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { navigateBack } from "@/lib/navigateBack";
import { colors, spacing } from "@/theme/tokens";
import { IconButton } from "../controls/IconButton";
import { Text } from "../Text";
import { Column, Row } from "./Flex";

/** The root of a route in `app/(account)/(sheets)/`, which the stack presents as a native sheet. */
export function SheetScreen({
  title,
  subtitle,
  children,
}: PropsWithChildren<{ title: string; subtitle?: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.sheet}>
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
