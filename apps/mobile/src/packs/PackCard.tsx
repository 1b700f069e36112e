import { calculateCategoryWeights, calculatePackTotals, formatWeight } from "@tareline/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Pack } from "@/api/schema.generated";
import { ContainerCard } from "@/gear/ContainerCard";
import { joinDetails } from "@/lib/joinDetails";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { ProgressTag } from "./checklist/ProgressTag";
import { usePackLines } from "./usePackLines";

export function PackCard({ pack }: { pack: Pack }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const lines = usePackLines(pack.id);
  const { baseGrams, totalGrams } = calculatePackTotals(lines);
  const details = joinDetails(
    t("common.itemCount", { count: lines.length }),
    t("packs.cardTotal", { weight: formatWeight(totalGrams, unitSystem) }),
  );
  const hasProgress =
    lines.length > 0 && (pack.checklistMode || lines.every((line) => line.packItem.packed));

  return (
    <ContainerCard
      record={pack}
      details={details}
      grams={baseGrams}
      weightLabel={t("packs.cardBase")}
      categoryWeights={calculateCategoryWeights(lines)}
      onPress={() => router.push(`/packs/${pack.id}`)}
    >
      {hasProgress && <ProgressTag packId={pack.id} />}
    </ContainerCard>
  );
}
