import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Pack } from "@/api/schema.generated";
import { CaloriesRow } from "@/calories/CaloriesRow";
import { PillButton } from "@/components/controls/Chip";
import { Column, Row } from "@/components/layout/Flex";
import { Text } from "@/components/Text";
import { formatCost } from "@/gear/prices";
import { joinDetails } from "@/lib/joinDetails";
import { useProfileMenu } from "@/profiles/useProfileMenu";
import { OverLimitTag } from "@/sync/OverLimitTag";
import { spacing } from "@/theme/tokens";
import { PackSummaryCard } from "./PackSummaryCard";
import type { PackLine } from "./packSelectors";

export function PackListHeader({ pack, lines }: { pack: Pack; lines: PackLine[] }): ReactNode {
  const { t } = useTranslation();
  const openProfileMenu = useProfileMenu(pack);
  return (
    <Column>
      <OverLimitTag record={pack} />
      <PackSummaryCard lines={lines} />
      <CaloriesRow pack={pack} />
      <Row isWrapping isJustified style={styles.footer}>
        <Text variant="caption" color="textMuted" style={styles.summary}>
          {joinDetails(t("common.itemCount", { count: lines.length }), formatCost(lines))}
        </Text>
        <Row>
          <PillButton icon="hiking" label={t("profiles.menu.action")} onPress={openProfileMenu} />
          <PillButton
            icon="feather"
            label={t("packs.weightSavings")}
            onPress={() => router.push(`/packs/${pack.id}/weight-savings`)}
          />
        </Row>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The summary wraps to two lines before it pushes the buttons to a row of their own.
  summary: { flexGrow: 1, flexBasis: "28%" },
  footer: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
