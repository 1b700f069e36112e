import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Pack } from "@/api/schema.generated";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { SheetScreen } from "@/components/layout/SheetScreen";
import { MenuRow } from "@/components/lists/MenuRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Notice } from "@/components/Notice";
import { useDialogs } from "@/components/overlays/useDialogs";
import { LinkCard } from "./LinkCard";
import { NoLinkCard } from "./NoLinkCard";
import { PackPreview } from "./PackPreview";
import { useShareLink } from "./useShareLink";

export function ShareScreen({ pack }: { pack: Pack }): ReactNode {
  const { t } = useTranslation();
  const { showConfirmation } = useDialogs();
  const { state, requestLink, revokeLink, isRevoking, hasRevocationFailed } = useShareLink(pack.id);

  function confirmRevocation(): void {
    showConfirmation({
      title: t("share.stop.title"),
      message: t("share.stop.message"),
      confirmLabel: t("share.stop.action"),
      onConfirm: revokeLink,
    });
  }

  function renderLinkState(): ReactNode {
    if (state.status === "loading") return <LinkCard url={null} />;
    if (state.status === "shared") return <LinkCard url={state.url} />;
    return <NoLinkCard reason={state.status} onRequestLink={requestLink} />;
  }

  return (
    <SheetScreen title={t("share.title")}>
      <ScrollContent>
        <PackPreview pack={pack} />
        {renderLinkState()}
        {hasRevocationFailed && <Notice color="danger" message={t("share.stop.failed")} />}
        <RowGroup>
          <MenuRow
            icon="image-outline"
            title={t("packs.summaryCard")}
            subtitle={t("share.card.description")}
            hasChevron
            onPress={() => router.replace(`/packs/${pack.id}/summary-card`)}
          />
          {state.status === "shared" && (
            <MenuRow
              icon="link-variant-off"
              title={t("share.stop.action")}
              titleColor="danger"
              isBusy={isRevoking}
              onPress={confirmRevocation}
            />
          )}
        </RowGroup>
      </ScrollContent>
    </SheetScreen>
  );
}
