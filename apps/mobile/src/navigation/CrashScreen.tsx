import type { ErrorBoundaryProps } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/controls/Button";
import { Screen } from "@/components/layout/Screen";
import { StateMessage } from "@/components/StateMessage";
import { useServices } from "@/services/ServicesContext";

/** The root error boundary's fallback. A retry starts the app again from its stored state. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { crashReporter } = useServices();

  useEffect(() => {
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  return (
    <Screen>
      <StateMessage
        icon="alert-outline"
        color="warning"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
      >
        <Button label={t("common.retry")} onPress={retry} />
      </StateMessage>
    </Screen>
  );
}
