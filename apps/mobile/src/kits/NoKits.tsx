import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StateMessage } from "@/components/StateMessage";
import { FirstPullGate } from "@/sync/FirstPullGate";

export function NoKits(): ReactNode {
  const { t } = useTranslation();
  return (
    <FirstPullGate>
      <StateMessage
        icon="layers-outline"
        title={t("kits.empty.title")}
        message={t("kits.empty.message")}
      />
    </FirstPullGate>
  );
}
