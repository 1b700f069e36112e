import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/controls/Button";
import { LoadingRows } from "@/components/lists/LoadingRows";
import { StateMessage } from "@/components/StateMessage";
import { useAppSelector } from "@/store/hooks";
import { selectIsOffline } from "./syncSelectors";
import { useManualSync } from "./useManualSync";

/** Wraps an empty state. Until the first pull completes, a list is loading or failed, not empty. */
export function FirstPullGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const hasCompletedPull = useAppSelector((state) => state.localCopy.checkpoint.hasCompletedPull);
  const isOffline = useAppSelector(selectIsOffline);
  const { isSyncing, startSync } = useManualSync();

  if (hasCompletedPull) return children;
  if (!isOffline) return <LoadingRows />;
  return (
    <StateMessage
      icon="cloud-off-outline"
      color="warning"
      title={t("sync.firstPull.title")}
      message={t("sync.firstPull.message")}
    >
      <Button label={t("common.retry")} isBusy={isSyncing} onPress={startSync} />
    </StateMessage>
  );
}
