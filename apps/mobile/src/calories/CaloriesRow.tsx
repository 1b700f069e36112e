import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Pack } from "@/api/schema.generated";
import { useIsPro } from "@/billing/useIsPro";
import { Card } from "@/components/Card";
import { SpringTouchable } from "@/components/controls/SpringTouchable";
import { Icon } from "@/components/Icon";
import { useIsCompact } from "@/components/layout/useIsCompact";
import { Text } from "@/components/Text";
import { joinDetails } from "@/lib/joinDetails";
import { colors, sizes, spacing } from "@/theme/tokens";
import { findExcessiveDailyDistance } from "@/trips/tripSection";
import { useCalorieEstimate } from "./useCalorieEstimate";

/** The Pack Editor's link to the Calories screen. */
export function CaloriesRow({ pack }: { pack: Pack }): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const isCompact = useIsCompact();
  const { trip, profile, estimate } = useCalorieEstimate(pack);

  function getStatusText(): string {
    if (!isPro) return t("billing.proTag");
    if (trip && findExcessiveDailyDistance(trip) !== null) return t("calories.checkDistance");
    return estimate ? t("calories.dailyAmount", { kcal: estimate.dailyKcal }) : t("calories.setUp");
  }

  return (
    <SpringTouchable
      aria-label={joinDetails(t("calories.title"), profile?.name, getStatusText())}
      onPress={() => router.push(`/packs/${pack.id}/calories`)}
    >
      <Card style={styles.card}>
        <Icon name="fire" color={colors.warning} />
        <Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
          {t("calories.title")}
          {profile && !isCompact && (
            <Text variant="caption" color="textMuted">{` · ${profile.name}`}</Text>
          )}
        </Text>
        {!isPro && <Icon name="lock-outline" color={colors.accent} size={sizes.smallIcon} />}
        <Text
          variant="bodyStrong"
          color={isPro && estimate ? "text" : "accent"}
          style={styles.status}
        >
          {getStatusText()}
        </Text>
        <Icon name="chevron-right" color={colors.textMuted} />
      </Card>
    </SpringTouchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.xs, padding: spacing.md },
  title: { flex: 1, marginLeft: spacing.xs },
  // With large text, the status wraps before it displaces the title.
  status: { maxWidth: "48%", textAlign: "right" },
});
