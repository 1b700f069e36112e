import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "@/theme/tokens";
import { Text } from "../Text";
import { Column, Row } from "./Flex";

/** The large heading of a tab. `children` are its icon buttons. */
export function TitleBar({
  title,
  subtitle,
  children,
}: PropsWithChildren<{ title: string; subtitle?: string | null }>): ReactNode {
  return (
    <Row style={styles.bar}>
      <Column gap="xxs" isFlexible>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
