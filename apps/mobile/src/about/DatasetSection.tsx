import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/Icon";
import { Column, Row } from "@/components/layout/Flex";
import { RowGroup } from "@/components/lists/RowGroup";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { Text } from "@/components/Text";
import { colors, spacing } from "@/theme/tokens";

const TOPICS = [
  { topic: "sources", icon: "database-outline", color: colors.accent },
  { topic: "method", icon: "ruler", color: colors.accent },
  { topic: "limits", icon: "alert-outline", color: colors.warning },
] as const;

/** The sources, method and limits of one reference table. Its text follows docs/data-sources.md. */
export function DatasetSection({ dataset }: { dataset: "trails" | "catalog" }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <SectionHeader title={t(`about.${dataset}.title`)} />
      <RowGroup>
        {TOPICS.map(({ topic, icon, color }) => (
          <Column key={topic} accessible gap="sm" style={styles.topic}>
            <Row>
              <Icon name={icon} color={color} />
              <Text variant="row">{t(`about.topics.${topic}`)}</Text>
            </Row>
            <Text color="textSecondary">{t(`about.${dataset}.${topic}`)}</Text>
          </Column>
        ))}
      </RowGroup>
    </Column>
  );
}

const styles = StyleSheet.create({ topic: { paddingVertical: spacing.lg } });
