import { formatNumber, getRecordKey } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/controls/Button";
import { BottomBar } from "@/components/layout/BottomBar";
import { Column } from "@/components/layout/Flex";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { List } from "@/components/lists/List";
import { MenuRow } from "@/components/lists/MenuRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { Text } from "@/components/Text";
import { useAppSelector } from "@/store/hooks";
import { RejectionCard } from "./RejectionCard";
import { selectRejections } from "./rejections";
import { SyncStatusText } from "./SyncStatusText";
import { selectUnsyncedCount } from "./syncSelectors";
import { useManualSync } from "./useManualSync";

export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { isSyncing, startSync } = useManualSync();
  const rejections = useAppSelector(selectRejections);
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const lastSyncTimeMs = useAppSelector((state) => state.localCopy.checkpoint.lastSyncTimeMs);
  const lastSyncText =
    lastSyncTimeMs === null
      ? t("sync.never")
      : t("sync.lastSyncTime", { time: new Date(lastSyncTimeMs) });

  const header = (
    <Column>
      <RowGroup>
        <MenuRow title={t("sync.status")}>
          <SyncStatusText />
        </MenuRow>
        <MenuRow title={t("sync.lastSync")}>
          <Text variant="caption" color="textMuted">
            {lastSyncText}
          </Text>
        </MenuRow>
        <MenuRow title={t("sync.waitingChanges")}>
          <Text variant="caption" color="textMuted">
            {formatNumber(unsyncedCount)}
          </Text>
        </MenuRow>
      </RowGroup>
      <Text variant="caption" color="textMuted">
        {t("sync.explanation")}
      </Text>
      {rejections.length > 0 && <SectionHeader title={t("sync.rejections.title")} />}
    </Column>
  );

  return (
    <Screen>
      <TopBar title={t("sync.title")} />
      <List
        data={rejections}
        keyExtractor={({ record }) => getRecordKey(record)}
        renderItem={({ item }) => <RejectionCard {...item} />}
        ListHeaderComponent={header}
      />
      <BottomBar>
        <Button icon="sync" label={t("sync.syncNow")} isBusy={isSyncing} onPress={startSync} />
      </BottomBar>
    </Screen>
  );
}
