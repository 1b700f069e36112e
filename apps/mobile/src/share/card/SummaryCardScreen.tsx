import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Pack } from "@/api/schema.generated";
import { Button } from "@/components/controls/Button";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { StateMessage } from "@/components/StateMessage";
import { usePackLines } from "@/packs/usePackLines";
import { useAppSelector } from "@/store/hooks";
import { selectVisibleRecord } from "@/store/recordSelectors";
import { selectUnitSystem } from "@/store/unitSystem";
import { FirstPullGate } from "@/sync/FirstPullGate";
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
        <FirstPullGate>
          <StateMessage
            icon="image-outline"
            title={t("packs.empty.title")}
            message={t("share.card.empty")}
          >
            <Button
              icon="plus"
              label={t("packs.addGear")}
              onPress={() => router.push(`/packs/${pack.id}/add-gear`)}
            />
          </StateMessage>
        </FirstPullGate>
      )}
    </Screen>
  );
}
