import { calculatePackTotals } from "@tareline/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Pack } from "@/api/schema.generated";
import { Button } from "@/components/controls/Button";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { StateMessage } from "@/components/StateMessage";
import { usePackLines } from "@/packs/usePackLines";
import { FirstPullGate } from "@/sync/FirstPullGate";
import { SuggestionList } from "./SuggestionList";

export function WeightSavingsScreen({ pack }: { pack: Pack }): ReactNode {
  const { t } = useTranslation();
  const lines = usePackLines(pack.id);
  return (
    <Screen>
      <TopBar title={t("weightSavings.title")} subtitle={pack.name} />
      {calculatePackTotals(lines).baseGrams > 0 ? (
        <SuggestionList pack={pack} lines={lines} />
      ) : (
        <FirstPullGate>
          <StateMessage
            icon="feather"
            title={t("weightSavings.empty.title")}
            message={t("weightSavings.empty.message")}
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
