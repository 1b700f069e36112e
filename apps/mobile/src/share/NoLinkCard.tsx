import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/controls/Button";
import type { IconName } from "@/components/Icon";
import { ShareStatusCard } from "./ShareStatusCard";
import type { NoLinkReason } from "./useShareLink";

interface NoLinkCardProps {
  reason: NoLinkReason;
  onRequestLink(): void;
}

const ICONS: Record<NoLinkReason, IconName> = {
  revoked: "lock-outline",
  offline: "cloud-off-outline",
  overLimit: "cellphone-lock",
  notSynced: "sync-alert",
  failed: "alert-circle-outline",
};

export function NoLinkCard({ reason, onRequestLink }: NoLinkCardProps): ReactNode {
  const { t } = useTranslation();

  function runAction(): void {
    if (reason === "overLimit") router.replace("/upgrade?reason=pack");
    else if (reason === "notSynced") router.replace("/sync");
    else onRequestLink();
  }

  return (
    <ShareStatusCard
      icon={ICONS[reason]}
      color={reason === "revoked" ? "accent" : "warning"}
      title={t(`share.noLink.${reason}.title`)}
      message={t(`share.noLink.${reason}.message`)}
    >
      <Button
        variant={reason === "revoked" ? "secondary" : "primary"}
        label={t(`share.noLink.${reason}.action`)}
        onPress={runAction}
      />
    </ShareStatusCard>
  );
}
