import type { UnitSystem } from "@tareline/core";
import { useState } from "react";
import { toGearItemFields } from "@/catalog/catalogGear";
import { openProductPicker } from "@/catalog/search/productPicker";
import { useInitialValue } from "@/lib/useInitialValue";
import { getFullName } from "../gearText";
import { applyFill, isDifferentProduct } from "./catalogFill";
import {
  type GearItemFormState,
  type GearItemInputs,
  type GearItemValues,
  toGearItemInputs,
} from "./gearItemSchema";

interface CatalogFill {
  /** Opens the product picker, and fills `form` with the selection. */
  startFill(form: GearItemFormState): void;
  /** Returns the fields to save in place of those parsed from `inputs`. */
  getFieldOverrides(inputs: GearItemInputs): Partial<GearItemValues>;
}

export function useCatalogFill(defaultValues: GearItemInputs, unitSystem: UnitSystem): CatalogFill {
  const initialInputs = useInitialValue(defaultValues);
  const [lastFill, setLastFill] = useState<GearItemValues | null>(null);

  function startFill(form: GearItemFormState): void {
    const inputs = form.getValues();
    openProductPicker(getFullName(inputs), (product) => {
      const fill = toGearItemFields(product);
      form.setValues(applyFill({ inputs, fill, previousFill: lastFill, unitSystem }), {
        shouldDirty: true,
      });
      setLastFill(fill);
    });
  }

  function getFieldOverrides(inputs: GearItemInputs): Partial<GearItemValues> {
    const linkedInputs = lastFill ? toGearItemInputs(lastFill, unitSystem) : initialInputs;
    const overrides: Partial<GearItemValues> = {};
    // The field shows rounded ounces, which do not convert back to the product's exact grams.
    if (lastFill && inputs.weightGrams === linkedInputs.weightGrams) {
      overrides.weightGrams = lastFill.weightGrams;
    }
    if (inputs.catalogId && isDifferentProduct(inputs, linkedInputs)) overrides.catalogId = null;
    return overrides;
  }

  return { startFill, getFieldOverrides };
}
