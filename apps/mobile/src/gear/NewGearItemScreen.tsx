import { CATEGORIES } from "@tareline/core";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { navigateBack } from "@/lib/navigateBack";
import { useAppDispatch } from "@/store/hooks";
import { createRecord } from "@/store/recordActions";
import { GearItemForm } from "./form/GearItemForm";
import type { GearItemInputs, GearItemValues } from "./form/gearItemSchema";

export function NewGearItemScreen({
  onCreated,
}: {
  onCreated?(gearItemId: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const params = useLocalSearchParams<{ isWishlist?: string; category?: string }>();

  const defaultValues: GearItemInputs = {
    brand: "",
    product: "",
    weightGrams: "",
    priceCents: "",
    currency: null,
    category: CATEGORIES.find((category) => category === params.category) ?? "other",
    isWishlist: params.isWishlist === "true",
    isConsumableDefault: false,
    catalogId: null,
    notes: "",
  };

  function createGearItem(values: GearItemValues): void {
    const gearItemId = dispatch(createRecord({ type: "gearItem", ...values }));
    onCreated?.(gearItemId);
    navigateBack();
  }

  return (
    <Screen>
      <TopBar title={t("gear.newItem")} />
      <GearItemForm defaultValues={defaultValues} onSave={createGearItem} />
    </Screen>
  );
}
