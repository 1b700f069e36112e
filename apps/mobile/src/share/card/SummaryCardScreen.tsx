import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Pack } from "@/api/schema.generated";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { EmptyPackMessage } from "@/packs/EmptyPackMessage";
import { usePackLines } from "@/packs/usePackLines";
import { useAppSelector } from "@/store/hooks";
import { selectVisibleRecord } from "@/store/recordSelectors";
import { selectUnitSystem } from "@/store/unitSystem";
import { CardExportBar } from "./CardExportBar";
import { CardPreview } from "./CardPreview";
import { buildCardContent } from "./cardContent";

export function SummaryCardScreen({ pack }: { pack: Pack }): ReactNode {
  const { t } = useTranslation();
  const lines = usePackLines(pack.id);
  const unitSystem = useAppSelector(selectUnitSystem);
  const trip = useAppSelector((state) => selectVisibleRecord(state, "trip", pack.tripId));
  const content = trip && lines.length > 0 ? buildCardContent(trip, lines, unitSystem) : null;

  return (
    <Screen>
      <TopBar title={t("packs.summaryCard")} subtitle={pack.name} />
      {content ? (
        <>
          <CardPreview content={content} />
          <CardExportBar content={content} />
        </>
      ) : (
        <EmptyPackMessage
          packId={pack.id}
          icon="image-outline"
          title={t("packs.empty.title")}
          message={t("share.card.empty")}
        />
      )}
    </Screen>
  );
}
