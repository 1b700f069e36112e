import { CATEGORIES, CATEGORY_COLORS } from "@tareline/core";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CATEGORY_ICONS } from "@/components/categoryIcons";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { FieldRow } from "@/components/forms/FieldRow";
import { FormBody } from "@/components/forms/FormBody";
import { SwitchField } from "@/components/forms/SwitchField";
import { TextField } from "@/components/forms/TextField";
import { useRecordForm } from "@/components/forms/useRecordForm";
import { MenuRow } from "@/components/lists/MenuRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { useFormUnitSystem } from "@/store/hooks";
import {
  buildGearItemSchema,
  type GearItemInputs,
  type GearItemValues,
  WEIGHT_INPUT_UNITS,
} from "./gearItemSchema";
import { PriceField } from "./PriceField";
import { ProductField } from "./ProductField";
import { useCatalogFill } from "./useCatalogFill";

interface GearItemFormProps {
  defaultValues: GearItemInputs;
  onSave(values: GearItemValues, changedValues: Partial<GearItemValues>): void;
}

export function GearItemForm({
  defaultValues,
  onSave,
  children,
}: PropsWithChildren<GearItemFormProps>): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useFormUnitSystem();
  const { startFill, getFieldOverrides } = useCatalogFill(defaultValues, unitSystem);
  const { form, submitForm } = useRecordForm({
    schema: buildGearItemSchema(unitSystem),
    defaultValues,
    onSave: saveValues,
  });

  function saveValues(values: GearItemValues, changedValues: Partial<GearItemValues>): void {
    const overrides = getFieldOverrides(form.getValues());
    onSave({ ...values, ...overrides }, { ...changedValues, ...overrides });
  }

  const categoryOptions = CATEGORIES.map((category) => ({
    value: category,
    label: t(`common.categories.${category}`),
    icon: CATEGORY_ICONS[category],
    iconColor: CATEGORY_COLORS[category],
  }));

  return (
    <FormBody onSubmit={submitForm}>
      <RowGroup>
        <MenuRow
          icon="text-search"
          iconColor="accent"
          title={t("catalog.picker.title")}
          hasChevron
          onPress={() => startFill(form)}
        />
      </RowGroup>
      <TextField
        form={form}
        name="brand"
        nextName="product"
        label={t("gear.fields.brand")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ProductField form={form} />
      <FieldRow>
        <TextField
          form={form}
          name="weightGrams"
          nextName="priceCents"
          label={t("gear.fields.weight")}
          unit={WEIGHT_INPUT_UNITS[unitSystem]}
          inputMode="decimal"
          selectTextOnFocus
        />
        <PriceField form={form} />
      </FieldRow>
      <ChoiceField
        form={form}
        name="category"
        label={t("gear.fields.category")}
        options={categoryOptions}
      />
      <RowGroup>
        <SwitchField form={form} name="isWishlist" title={t("gear.wishlist")} />
        <SwitchField form={form} name="isConsumableDefault" title={t("gear.fields.consumable")} />
      </RowGroup>
      <TextField form={form} name="notes" label={t("gear.fields.notes")} multiline />
      {children}
    </FormBody>
  );
}
