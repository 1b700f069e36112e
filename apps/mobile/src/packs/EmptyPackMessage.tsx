import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/controls/Button";
import type { IconName } from "@/components/Icon";
import { StateMessage } from "@/components/StateMessage";
import { FirstPullGate } from "@/sync/FirstPullGate";

interface EmptyPackMessageProps {
  packId: string;
  icon: IconName;
  title: string;
  message: string;
}

/** The state of a screen that needs gear in the pack, with the button that adds some. */
export function EmptyPackMessage({ packId, ...messageProps }: EmptyPackMessageProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FirstPullGate>
      <StateMessage {...messageProps}>
        <Button
          icon="plus"
          label={t("packs.addGear")}
          onPress={() => router.push(`/packs/${packId}/add-gear`)}
        />
      </StateMessage>
    </FirstPullGate>
  );
}
