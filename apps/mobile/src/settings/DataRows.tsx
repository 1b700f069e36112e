import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/lists/MenuRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { useCsvExport } from "@/csv/useCsvExport";
import { SyncStatusText } from "@/sync/SyncStatusText";

export function DataRows(): ReactNode {
  const { t } = useTranslation();
  const { isExporting, exportCloset } = useCsvExport();
  return (
    <RowGroup>
      <MenuRow
        icon="tray-arrow-down"
        title={t("csv.action")}
        hasChevron
        onPress={() => router.push("/import")}
      />
      <MenuRow
        icon="tray-arrow-up"
        title={t("csv.export.action")}
        hasChevron
        isBusy={isExporting}
        onPress={exportCloset}
      />
      <MenuRow
        icon="cloud-check-outline"
        title={t("sync.title")}
        hasChevron
        onPress={() => router.push("/sync")}
      >
        <SyncStatusText />
      </MenuRow>
    </RowGroup>
  );
}
