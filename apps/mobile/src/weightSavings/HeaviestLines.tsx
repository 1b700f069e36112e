import { formatWeight } from "@tareline/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { GearRow } from "@/gear/GearRow";
import type { PackLine } from "@/packs/packSelectors";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { getBaseGrams, listBaseLines } from "./baseLines";

const MAX_LINE_COUNT = 5;

export function HeaviestLines({ lines }: { lines: PackLine[] }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const heaviestLines = listBaseLines(lines).slice(0, MAX_LINE_COUNT);
  return (
    <>
      <SectionHeader title={t("weightSavings.heaviestLines")} />
      {heaviestLines.map((line) => (
        <GearRow
          key={line.id}
          gearItem={line.gearItem}
          value={formatWeight(getBaseGrams(line), unitSystem)}
          onPress={() => router.push(`/items/${line.gearItem.id}`)}
        />
      ))}
    </>
  );
}
