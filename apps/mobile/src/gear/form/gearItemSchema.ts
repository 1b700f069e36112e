import {
  CATEGORIES,
  CENTS_PER_UNIT,
  formatNumber,
  GRAMS_PER_UNIT,
  isInRange,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  parseNumber,
  parseWeight,
  RANGES,
  roundTo,
  type UnitSystem,
} from "@tareline/core";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";
import {
  allowBlank,
  buildNumberSchema,
  buildOptionalTextSchema,
  buildTextSchema,
} from "@/components/forms/fieldSchemas";
import { i18n } from "@/i18n";
import type { RecordFields } from "@/store/records";
import { formatPriceAmount } from "../prices";

export type GearItemValues = RecordFields<"gearItem">;

export interface GearItemInputs
  extends Omit<GearItemValues, "weightGrams" | "priceCents" | "notes"> {
  /** In the unit of `WEIGHT_INPUT_UNITS`, unless the text names another. */
  weightGrams: string;
  /** In major units. */
  priceCents: string;
  notes: string;
}

export type GearItemFormState = UseFormReturn<GearItemInputs, unknown, GearItemValues>;

export const WEIGHT_INPUT_UNITS = { metric: "g", imperial: "oz" } as const;

function formatWeightInput(grams: number, unitSystem: UnitSystem): string {
  return String(roundTo(grams / GRAMS_PER_UNIT[WEIGHT_INPUT_UNITS[unitSystem]], 2));
}

export function toGearItemInputs(fields: GearItemValues, unitSystem: UnitSystem): GearItemInputs {
  return {
    ...fields,
    weightGrams: formatWeightInput(fields.weightGrams, unitSystem),
    priceCents: formatPriceAmount(fields.priceCents),
    notes: fields.notes ?? "",
  };
}

function buildWeightSchema(unitSystem: UnitSystem): z.ZodType<number, string> {
  const unit = WEIGHT_INPUT_UNITS[unitSystem];
  const maxGrams = RANGES.weightGrams.max;
  const maxAmount = formatNumber(Math.floor(maxGrams / GRAMS_PER_UNIT[unit]));
  return buildNumberSchema(
    (text) => {
      const grams = parseWeight(text, unit);
      // The maximum, displayed in ounces and converted back, exceeds itself by a fraction of a gram.
      return grams !== null && roundTo(grams, 1) <= maxGrams ? Math.min(grams, maxGrams) : null;
    },
    i18n.t("gear.errors.weight", { max: `${maxAmount} ${unit}` }),
  );
}

function parsePriceCents(text: string): number | null {
  const price = parseNumber(text);
  if (price === null) return null;
  const priceCents = roundTo(price * CENTS_PER_UNIT, 0);
  return isInRange(priceCents, RANGES.priceCents) ? priceCents : null;
}

export function buildGearItemSchema(
  unitSystem: UnitSystem,
): z.ZodType<GearItemValues, GearItemInputs> {
  const priceError = i18n.t("gear.errors.price", {
    max: formatNumber(RANGES.priceCents.max / CENTS_PER_UNIT),
  });
  return z
    .object({
      brand: buildTextSchema(MAX_NAME_LENGTH),
      product: buildTextSchema(MAX_NAME_LENGTH),
      weightGrams: buildWeightSchema(unitSystem),
      priceCents: allowBlank(buildNumberSchema(parsePriceCents, priceError)),
      currency: z.string().nullable(),
      category: z.enum(CATEGORIES),
      isWishlist: z.boolean(),
      isConsumableDefault: z.boolean(),
      catalogId: z.string().nullable(),
      notes: buildOptionalTextSchema(MAX_NOTES_LENGTH),
    })
    .refine((item) => item.brand !== "" || item.product !== "", {
      path: ["product"],
      error: i18n.t("gear.errors.name"),
      // By default zod skips this check while another field is invalid.
      when: () => true,
    });
}
