import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAuthState } from "@/auth/AuthProvider";
import { Button } from "@/components/controls/Button";
import { Screen } from "@/components/layout/Screen";
import { StateMessage } from "@/components/StateMessage";

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const homePath = useAuthState().status === "signedIn" ? "/" : "/sign-in";
  return (
    <Screen>
      <StateMessage
        icon="map-marker-question-outline"
        title={t("common.notFound.title")}
        message={t("common.notFound.message")}
      >
        <Button label={t("common.notFound.action")} onPress={() => router.dismissTo(homePath)} />
      </StateMessage>
    </Screen>
  );
}
