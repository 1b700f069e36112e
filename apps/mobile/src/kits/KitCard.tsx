import { calculateCategoryWeights, getLineGrams, sumBy } from "@tareline/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Kit } from "@/api/schema.generated";
import { ContainerCard } from "@/gear/ContainerCard";
import { describeKitLines } from "./kitText";
import { useKitLines } from "./useKitLines";

export function KitCard({ kit }: { kit: Kit }): ReactNode {
  const { t } = useTranslation();
  const lines = useKitLines(kit.id);
  return (
    <ContainerCard
      record={kit}
      details={describeKitLines(lines)}
      grams={sumBy(lines, getLineGrams)}
      weightLabel={t("kits.cardTotal")}
      categoryWeights={calculateCategoryWeights(lines)}
      onPress={() => router.push(`/kits/${kit.id}`)}
    />
  );
}
