import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/Card";
import { Touchable } from "@/components/controls/Touchable";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/layout/Flex";
import { Text } from "@/components/Text";
import type { BillingOffer } from "@/services/types";
import { colors, sizes, spacing } from "@/theme/tokens";

interface OfferCardProps {
  offer: BillingOffer;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function OfferCard({ offer, isSelected, isDisabled, onPress }: OfferCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <Card style={[styles.card, isSelected && styles.selected]}>
        <Row isJustified>
          <Text variant="label" color={isSelected ? "accent" : "textMuted"}>
            {t(`billing.offers.periods.${offer.period}`)}
          </Text>
          {isSelected && <Icon name="check-circle" color={colors.accent} size={sizes.smallIcon} />}
        </Row>
        <Text variant="heading">{offer.displayPrice}</Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  card: { gap: spacing.xxs, paddingVertical: spacing.md },
  selected: { borderColor: colors.accent },
});
