import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/controls/Button";
import { StateMessage } from "@/components/StateMessage";
import { FirstPullGate } from "@/sync/FirstPullGate";

export function EmptyCloset(): ReactNode {
  const { t } = useTranslation();
  return (
    <FirstPullGate>
      <StateMessage icon="tent" title={t("gear.empty.title")} message={t("gear.empty.message")}>
        <Button icon="plus" label={t("gear.addItem")} onPress={() => router.push("/items/new")} />
        <Button
          variant="secondary"
          icon="tray-arrow-down"
          label={t("gear.empty.import")}
          onPress={() => router.push("/import")}
        />
      </StateMessage>
    </FirstPullGate>
  );
}
