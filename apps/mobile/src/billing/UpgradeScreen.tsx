import { FREE_TIER_LIMITS } from "@tareline/core";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { z } from "zod";
import { AppMark } from "@/components/AppMark";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { Column } from "@/components/layout/Flex";
import { Screen } from "@/components/layout/Screen";
import { useIsCompact } from "@/components/layout/useIsCompact";
import { Text } from "@/components/Text";
import { navigateBack } from "@/lib/navigateBack";
import type { UpgradeReason } from "@/lib/openUpgrade";
import { useAppSelector } from "@/store/hooks";
import { sizes, spacing } from "@/theme/tokens";
import { BenefitRow } from "./BenefitRow";
import { PurchasePanel } from "./PurchasePanel";
import { selectProStatusText } from "./planText";
import { UpgradeLinks } from "./UpgradeLinks";
import { useEntitlementRefresh } from "./useEntitlementRefresh";
import { useIsPro } from "./useIsPro";
import { usePurchaseFlow } from "./usePurchaseFlow";

const BENEFITS = [
  { name: "packs", icon: "bag-personal-outline" },
  { name: "kits", icon: "layers-outline" },
  { name: "calories", icon: "fire" },
] as const;

const reasonSchema: z.ZodType<UpgradeReason> = z
  .enum(["pack", "kit", "calories", "settings"])
  .catch("settings");

export function UpgradeScreen(): ReactNode {
  const { t } = useTranslation();
  const reason = reasonSchema.parse(useLocalSearchParams().reason);
  const isPro = useIsPro();
  const isCompact = useIsCompact();
  const insets = useSafeAreaInsets();
  const proStatusText = useAppSelector(selectProStatusText);
  const purchaseFlow = usePurchaseFlow();
  // A user who has already paid, on any device, must not be asked to pay again.
  useEntitlementRefresh();

  const paddingHorizontal = isCompact ? spacing.gutter : spacing.xl;
  return (
    <Screen hasContours>
      <View style={[styles.closeButton, { top: insets.top + spacing.sm }]}>
        <IconButton icon="close" label={t("common.close")} onPress={navigateBack} />
      </View>
      <ScrollView contentContainerStyle={[styles.content, { paddingHorizontal }]}>
        {!isCompact && <AppMark />}
        <Column gap="xs">
          <Text variant="eyebrow" color="accent">
            {t("billing.proName")}
          </Text>
          <Text
            variant={isCompact ? "heading" : "title"}
            role="heading"
            style={isCompact && styles.compactHeading}
          >
            {isPro ? t("billing.alreadyPro") : t(`billing.reasons.${reason}.title`)}
          </Text>
          <Text color="textSecondary">
            {isPro ? proStatusText : t(`billing.reasons.${reason}.message`, FREE_TIER_LIMITS)}
          </Text>
        </Column>
        <Column gap="xs">
          {BENEFITS.map(({ name, icon }) => (
            <BenefitRow
              key={name}
              icon={icon}
              title={t(`billing.benefits.${name}.title`)}
              message={t(`billing.benefits.${name}.message`)}
            />
          ))}
        </Column>
      </ScrollView>
      <View
        style={[styles.footer, { paddingHorizontal, paddingBottom: insets.bottom + spacing.xs }]}
      >
        {isPro ? (
          <Button label={t("common.done")} onPress={navigateBack} />
        ) : (
          <PurchasePanel {...purchaseFlow} />
        )}
        <UpgradeLinks {...purchaseFlow} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: "absolute", right: spacing.gutter, zIndex: 1 },
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.lg, paddingTop: spacing.xl },
  // Without the mark above it, the heading can be level with the close button.
  compactHeading: { paddingRight: sizes.touchTarget },
  footer: { paddingTop: spacing.md },
});
