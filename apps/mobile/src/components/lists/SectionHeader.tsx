import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@/theme/tokens";
import { Row } from "../layout/Flex";
import { Text } from "../Text";

interface SectionHeaderProps {
  title: string;
  dotColor?: string;
  summary?: string;
}

export const SectionHeader = memo(function SectionHeader({
  title,
  dotColor,
  summary,
}: SectionHeaderProps): ReactNode {
  return (
    <Row style={styles.header}>
      {dotColor ? <View style={[styles.dot, { backgroundColor: dotColor }]} /> : null}
      <Text variant="eyebrow" color="textSecondary" role="heading" style={styles.title}>
        {title}
      </Text>
      {summary ? (
        <Text variant="label" color="textMuted" isTabular>
          {summary}
        </Text>
      ) : null}
    </Row>
  );
});

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingBottom: spacing.xxs },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  title: { flex: 1 },
});
