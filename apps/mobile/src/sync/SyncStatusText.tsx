import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/Text";
import { useAppSelector } from "@/store/hooks";
import { selectRejections } from "./rejections";
import { selectIsOffline, selectUnsyncedCount } from "./syncSelectors";

export function SyncStatusText(): ReactNode {
  const { t } = useTranslation();
  const rejectedCount = useAppSelector((state) => selectRejections(state).length);
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const isOffline = useAppSelector(selectIsOffline);

  function getStatusText(): string {
    if (rejectedCount > 0) return t("sync.rejectedCount", { count: rejectedCount });
    if (unsyncedCount > 0) return t("sync.waitingCount", { count: unsyncedCount });
    return isOffline ? t("sync.offline") : t("sync.upToDate");
  }

  return (
    <Text variant="caption" color={rejectedCount > 0 ? "warning" : "textMuted"}>
      {getStatusText()}
    </Text>
  );
}
