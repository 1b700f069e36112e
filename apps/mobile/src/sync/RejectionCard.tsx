import { getGearTitle } from "@tareline/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { SyncRecord } from "@/api/schema.generated";
import { Card } from "@/components/Card";
import { PillButton } from "@/components/controls/Chip";
import { Row } from "@/components/layout/Flex";
import { useDialogs } from "@/components/overlays/useDialogs";
import { Text } from "@/components/Text";
import { openUpgrade } from "@/lib/openUpgrade";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import type { RootState } from "@/store/store";
import { spacing } from "@/theme/tokens";
import { discardRejectedRecord, type Rejection } from "./rejections";

function selectRecordName(state: RootState, record: SyncRecord | undefined): string | undefined {
  if (!record || record.type === "userSettings") return undefined;
  if (record.type === "gearItem") return getGearTitle(record);
  if ("name" in record) return record.name;
  return selectRecordName(state, state.localCopy.records.gearItem.get(record.gearItemId));
}

function getEditorPath(record: SyncRecord): string {
  switch (record.type) {
    case "userSettings":
      return "/settings";
    case "hikerProfile":
      return `/profiles/${record.id}`;
    case "gearItem":
      return `/items/${record.id}`;
    case "trip":
      return `/trips/${record.id}/edit`;
    case "kit":
      return `/kits/${record.id}`;
    case "kitItem":
      return `/kits/${record.kitId}`;
    case "pack":
      return `/packs/${record.id}`;
    case "packItem":
      return `/packs/${record.packId}`;
  }
}

export function RejectionCard({ record, reason }: Rejection): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showConfirmation } = useDialogs();
  const typeLabel = t(`common.recordTypes.${record.type}`);
  const name = useAppSelector((state) => selectRecordName(state, record)) ?? typeLabel;

  function confirmDiscard(): void {
    showConfirmation({
      title: t("sync.rejections.discardTitle", { name }),
      message: t("sync.rejections.discardMessage"),
      confirmLabel: t("common.discard"),
      onConfirm: () => dispatch(discardRejectedRecord(record)),
    });
  }

  return (
    <Card style={styles.card}>
      <Text variant="eyebrow" color="warning">
        {typeLabel}
      </Text>
      <Text variant="row">{name}</Text>
      <Text variant="caption" color="textMuted">
        {t(`sync.rejections.${reason}`)}
      </Text>
      <Row>
        {reason === "invalid" && (
          <PillButton
            label={t("sync.rejections.fix")}
            onPress={() => router.push(getEditorPath(record))}
          />
        )}
        {reason === "limit_reached" && (
          <PillButton
            label={t("sync.rejections.upgrade")}
            onPress={() => openUpgrade(record.type === "kit" ? "kit" : "pack")}
          />
        )}
        <PillButton label={t("common.discard")} color="danger" onPress={confirmDiscard} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, marginTop: spacing.sm } });
