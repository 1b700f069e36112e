import { type CategoryWeight, formatWeight } from "@tareline/core";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Kit, Pack } from "@/api/schema.generated";
import { Card } from "@/components/Card";
import { StackedBar } from "@/components/charts/StackedBar";
import { SpringTouchable } from "@/components/controls/SpringTouchable";
import { Column, Row } from "@/components/layout/Flex";
import { Text } from "@/components/Text";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { OverLimitTag } from "@/sync/OverLimitTag";
import { spacing } from "@/theme/tokens";

interface ContainerCardProps {
  record: Pack | Kit;
  details: string;
  grams: number;
  /** Names the kind of weight that `grams` is. */
  weightLabel: string;
  categoryWeights: CategoryWeight[];
  onPress(): void;
}

/** The card of a pack or kit in a list. `children` appear below its details. */
export function ContainerCard({
  record,
  details,
  grams,
  weightLabel,
  categoryWeights,
  onPress,
  children,
}: PropsWithChildren<ContainerCardProps>): ReactNode {
  const unitSystem = useAppSelector(selectUnitSystem);
  return (
    <SpringTouchable onPress={onPress} style={styles.card}>
      <Card>
        <Row>
          <Column gap="xxs" isFlexible>
            <Text variant="row">{record.name}</Text>
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {details}
            </Text>
            {children}
            <OverLimitTag record={record} />
          </Column>
          <Column gap="xxs" style={styles.weight}>
            <Text variant="barTitle" isTabular>
              {formatWeight(grams, unitSystem)}
            </Text>
            <Text variant="smallLabel" color="textMuted">
              {weightLabel}
            </Text>
          </Column>
        </Row>
        <StackedBar weights={categoryWeights} unitSystem={unitSystem} />
      </Card>
    </SpringTouchable>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  weight: { alignItems: "flex-end" },
});
