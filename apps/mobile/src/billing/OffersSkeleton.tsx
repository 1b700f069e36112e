import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Column, Row } from "@/components/layout/Flex";
import { Text } from "@/components/Text";
import { colors, radii, sizes } from "@/theme/tokens";

const OFFER_CARD_HEIGHT = 74;

/** Has the dimensions of the loaded `OfferForm`, so that the screen does not shift. */
export function OffersSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t("billing.offers.loading")}>
      <Row gap="md">
        <View style={[styles.block, styles.offer]} />
        <View style={[styles.block, styles.offer]} />
      </Row>
      <ActivityIndicator aria-hidden color={colors.accent} style={[styles.block, styles.button]} />
      <Text variant="caption" color="textMuted" isCentered>
        {t("billing.offers.loading")}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.card, backgroundColor: colors.surface },
  offer: { flex: 1, height: OFFER_CARD_HEIGHT },
  button: { height: sizes.button },
});
