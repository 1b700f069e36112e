import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/lists/MenuRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { SyncStatusText } from "@/sync/SyncStatusText";

export function DataRows(): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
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
