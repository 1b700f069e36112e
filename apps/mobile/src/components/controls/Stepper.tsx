import type { NumberRange } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/theme/tokens";
import { Row } from "../layout/Flex";
import { Text } from "../Text";
import { IconButton } from "./IconButton";

interface StepperProps {
  /** Names the value for screen readers. */
  label: string;
  value: number;
  range: NumberRange;
  onChange(value: number): void;
}

export function Stepper({ label, value, range, onChange }: StepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <IconButton
        icon="minus"
        label={t("common.decrease", { label })}
        isDisabled={value <= range.min}
        isRepeatable
        onPress={() => onChange(value - 1)}
      />
      <Text variant="barTitle" aria-live="polite" isTabular isCentered style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        label={t("common.increase", { label })}
        isDisabled={value >= range.max}
        isRepeatable
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: spacing.xxl } });
