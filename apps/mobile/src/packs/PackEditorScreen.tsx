import { calculatePackTotals, formatWeight } from "@tareline/core";
import { router } from "expo-router";
import { type ReactNode, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Pack } from "@/api/schema.generated";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { BottomBar } from "@/components/layout/BottomBar";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { useIsCompact } from "@/components/layout/useIsCompact";
import { StateMessage } from "@/components/StateMessage";
import { useAppSelector } from "@/store/hooks";
import { selectVisibleRecord } from "@/store/recordSelectors";
import { selectUnitSystem } from "@/store/unitSystem";
import { FirstPullGate } from "@/sync/FirstPullGate";
import { ChecklistButton } from "./checklist/ChecklistButton";
import { PackLineList } from "./PackLineList";
import { usePackLines } from "./usePackLines";
import { usePackMenu } from "./usePackMenu";

export function PackEditorScreen({ pack }: { pack: Pack }): ReactNode {
  const { t } = useTranslation();
  // The control that the user tapped renders first, and the list follows in a later frame.
  const lines = useDeferredValue(usePackLines(pack.id));
  const unitSystem = useAppSelector(selectUnitSystem);
  const tripName = useAppSelector((state) => selectVisibleRecord(state, "trip", pack.tripId)?.name);
  const isCompact = useIsCompact();
  const [isSummaryVisible, setIsSummaryVisible] = useState(true);
  const openMenu = usePackMenu(pack);

  const hasLines = lines.length > 0;
  const { baseGrams, totalGrams } = calculatePackTotals(lines);
  const weightSummary = t("packs.baseAndTotal", {
    context: isCompact ? "compact" : undefined,
    base: formatWeight(baseGrams, unitSystem),
    total: formatWeight(totalGrams, unitSystem),
  });

  return (
    <Screen>
      <TopBar title={pack.name} subtitle={hasLines && !isSummaryVisible ? weightSummary : tripName}>
        <IconButton
          icon="export-variant"
          label={t("packs.share")}
          onPress={() => router.push(`/packs/${pack.id}/share`)}
        />
        <IconButton icon="dots-horizontal" label={t("common.moreActions")} onPress={openMenu} />
      </TopBar>
      {hasLines ? (
        <PackLineList pack={pack} lines={lines} onSummaryVisibilityChange={setIsSummaryVisible} />
      ) : (
        <FirstPullGate>
          <StateMessage
            icon="bag-personal-outline"
            title={t("packs.empty.title")}
            message={t("packs.empty.message")}
          />
        </FirstPullGate>
      )}
      <BottomBar>
        {hasLines && <ChecklistButton pack={pack} />}
        <Button
          icon="plus"
          label={t("packs.addGear")}
          onPress={() => router.push(`/packs/${pack.id}/add-gear`)}
        />
      </BottomBar>
    </Screen>
  );
}
