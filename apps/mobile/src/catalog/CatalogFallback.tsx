import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { hasErrorCode } from "@/api/apiClient";
import { getErrorMessage } from "@/api/errorMessage";
import { Button } from "@/components/controls/Button";
import { LoadingRows } from "@/components/lists/LoadingRows";
import { StateMessage } from "@/components/StateMessage";

interface CatalogFallbackProps {
  /** Null while the query is loading. */
  error: Error | null;
  offlineTitle?: string;
  onRetry(): void;
}

/** The loading, offline or error state of a catalog query that has no data. */
export function CatalogFallback({ error, offlineTitle, onRetry }: CatalogFallbackProps): ReactNode {
  const { t } = useTranslation();
  if (!error) return <LoadingRows />;

  const retryButton = <Button label={t("common.retry")} onPress={onRetry} />;
  return hasErrorCode(error, "unreachable") ? (
    <StateMessage
      icon="cloud-off-outline"
      color="warning"
      title={offlineTitle ?? t("catalog.offline.researchTitle")}
      message={t("catalog.offline.message")}
    >
      {retryButton}
    </StateMessage>
  ) : (
    <StateMessage
      icon="alert-circle-outline"
      color="danger"
      title={t("catalog.loadError")}
      message={getErrorMessage(error)}
    >
      {retryButton}
    </StateMessage>
  );
}
