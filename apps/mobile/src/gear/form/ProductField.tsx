import type { Category } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "@/components/forms/TextField";
import { classifyProduct } from "../classifyProduct";
import type { GearItemFormState } from "./gearItemSchema";

function suggestCategory(product: string): Category {
  return classifyProduct(product)?.category ?? "other";
}

/** While an item is first named, its category follows the name, unless the user chooses another. */
export function ProductField({ form }: { form: GearItemFormState }): ReactNode {
  const { t } = useTranslation();

  function changeProduct(text: string): void {
    const { product, category } = form.getValues();
    const { defaultValues } = form.formState;
    const isUncategorized = defaultValues?.product === "" && defaultValues.category === "other";
    if (isUncategorized && category === suggestCategory(product)) {
      form.setValue("category", suggestCategory(text), { shouldDirty: true });
    }
    form.setValue("product", text, { shouldDirty: true });
  }

  return (
    <TextField
      form={form}
      name="product"
      nextName="weightGrams"
      label={t("gear.fields.product")}
      autoCorrect={false}
      onChangeText={changeProduct}
    />
  );
}
