import { calculatePackTotals } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Pack } from "@/api/schema.generated";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { EmptyPackMessage } from "@/packs/EmptyPackMessage";
import { usePackLines } from "@/packs/usePackLines";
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
        <EmptyPackMessage
          packId={pack.id}
          icon="feather"
          title={t("weightSavings.empty.title")}
          message={t("weightSavings.empty.message")}
        />
      )}
    </Screen>
  );
}
