import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getErrorMessage } from "@/api/errorMessage";
import { Card } from "@/components/Card";
import { Button } from "@/components/controls/Button";
import { IconTile } from "@/components/IconTile";
import { Column, Row } from "@/components/layout/Flex";
import { Text } from "@/components/Text";
import { colors, spacing } from "@/theme/tokens";

export function CatalogErrorCard({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Row gap="md" accessible role="alert">
        <IconTile icon="cloud-off-outline" color={colors.warning} />
        <Column gap="xxs" isFlexible>
          <Text variant="bodyStrong">{t("weightSavings.catalogUnavailable")}</Text>
          <Text variant="caption" color="textMuted">
            {getErrorMessage(query.error)}
          </Text>
        </Column>
      </Row>
      <Button variant="secondary" label={t("common.retry")} onPress={() => query.refetch()} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.sm } });
