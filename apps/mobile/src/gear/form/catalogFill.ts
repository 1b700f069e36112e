import { foldText, type UnitSystem } from "@tareline/core";
import { type GearItemInputs, type GearItemValues, toGearItemInputs } from "./gearItemSchema";

interface FillOptions {
  inputs: GearItemInputs;
  /** The fields of the selected product. */
  fill: GearItemValues;
  /** The fields of the product that this form was filled from before. */
  previousFill: GearItemValues | null;
  unitSystem: UnitSystem;
}

/** Returns the form's inputs after a fill. The user's own price, switches and notes remain. */
export function applyFill({ inputs, fill, previousFill, unitSystem }: FillOptions): GearItemInputs {
  const filledInputs = toGearItemInputs(fill, unitSystem);
  const previousInputs = previousFill && toGearItemInputs(previousFill, unitSystem);
  const hasOwnPrice =
    inputs.priceCents.trim() !== "" && inputs.priceCents !== previousInputs?.priceCents;
  const { priceCents, currency } = hasOwnPrice ? inputs : filledInputs;
  const isMarkedConsumable = inputs.isConsumableDefault && !previousFill?.isConsumableDefault;
  return {
    ...filledInputs,
    priceCents,
    currency,
    isConsumableDefault: isMarkedConsumable || fill.isConsumableDefault,
    isWishlist: inputs.isWishlist,
    notes: inputs.notes,
  };
}

/** Returns whether `text` replaces `previousText`, as opposed to extending or shortening it. */
function isRewritten(text: string, previousText: string): boolean {
  const current = foldText(text).trim();
  const previous = foldText(previousText).trim();
  if (current === "" || previous === "") return current !== previous;
  return !current.includes(previous) && !previous.includes(current);
}

/**
 * Returns whether `inputs` describe another product than `linkedInputs`. A new name alone can be
 * a nickname, and a new weight alone can come from the user's scale, so neither is sufficient.
 */
export function isDifferentProduct(inputs: GearItemInputs, linkedInputs: GearItemInputs): boolean {
  return (
    isRewritten(inputs.product, linkedInputs.product) &&
    (isRewritten(inputs.brand, linkedInputs.brand) ||
      inputs.category !== linkedInputs.category ||
      inputs.weightGrams !== linkedInputs.weightGrams)
  );
}
