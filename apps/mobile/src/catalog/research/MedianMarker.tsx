import { formatWeight } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Row } from "@/components/layout/Flex";
import { Text } from "@/components/Text";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { spacing } from "@/theme/tokens";
import { DashedLine } from "../DashedLine";

export function MedianMarker({ medianGrams }: { medianGrams: number }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  return (
    <Row gap="md" style={styles.marker}>
      <DashedLine color="iconInactive" style={styles.line} />
      <Text variant="smallLabel" color="textMuted">
        {t("catalog.medianMarker", { weight: formatWeight(medianGrams, unitSystem) })}
      </Text>
      <DashedLine color="iconInactive" style={styles.line} />
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  line: { flex: 1 },
});
