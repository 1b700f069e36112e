import { formatNumber, formatWeight, type UnitSystem } from "@tareline/core";
import type { CatalogProduct, ProductSpecs } from "@/api/schema.generated";
import { formatPrice } from "@/gear/prices";
import { i18n } from "@/i18n";
import { getProductTypeLabel } from "../productTypes";
import { formatTemperatureRating } from "../temperatureRating";

const FLUID_OUNCES_PER_LITER = 33.814;

/** Larger volumes, such as those of packs, are stated in liters in both unit systems. */
const MAX_FLUID_VOLUME_L = 4;

interface SpecRow {
  label: string;
  value: string;
}

/** Returns the row of a spec, or null if the product has no `value` for it. */
function buildSpecRow<Value>(
  name: keyof ProductSpecs | "productType" | "price",
  value: Value | null | undefined,
  formatValue: (value: Value) => string,
): SpecRow | null {
  if (value === undefined || value === null) return null;
  return { label: i18n.t(`catalog.specs.${name}`), value: formatValue(value) };
}

function formatVolume(liters: number, unitSystem: UnitSystem): string {
  if (unitSystem === "metric" || liters > MAX_FLUID_VOLUME_L) {
    return i18n.t("catalog.specValues.liters", { value: liters });
  }
  const fluidOunces = formatNumber(liters * FLUID_OUNCES_PER_LITER);
  return i18n.t("catalog.specValues.fluidOunces", { value: liters, fluidOunces });
}

/** Specs whose unit is the same in both unit systems. */
const FIXED_UNIT_SPECS = [
  "dropMm",
  "lumens",
  "capacityMah",
  "outputW",
  "flowRateLpm",
  "caloriesKcal",
] as const;

/** Returns the known specs of `product`, in display order. */
export function listSpecRows(product: CatalogProduct, unitSystem: UnitSystem): SpecRow[] {
  const { specs } = product;
  return [
    buildSpecRow("productType", product.productType, getProductTypeLabel),
    buildSpecRow("weightBasis", specs.weightBasis, (basis) =>
      i18n.t(`catalog.weightBasis.${basis}`),
    ),
    buildSpecRow("capacityPersons", specs.capacityPersons, String),
    buildSpecRow("freestanding", specs.freestanding, (isFreestanding) =>
      i18n.t(isFreestanding ? "catalog.specValues.yes" : "catalog.specValues.no"),
    ),
    buildSpecRow("volumeL", specs.volumeL, (liters) => formatVolume(liters, unitSystem)),
    buildSpecRow("rValue", specs.rValue, String),
    buildSpecRow("temperatureRatingC", specs.temperatureRatingC, (celsius) =>
      formatTemperatureRating(celsius, unitSystem),
    ),
    buildSpecRow("fill", specs.fill, (fill) => i18n.t(`catalog.specValues.${fill}`)),
    buildSpecRow("fillPower", specs.fillPower, String),
    buildSpecRow("fit", specs.fit, (fit) => i18n.t(`catalog.specValues.${fit}`)),
    buildSpecRow("fuelG", specs.fuelG, (grams) => formatWeight(grams, unitSystem)),
    ...FIXED_UNIT_SPECS.map((name) =>
      buildSpecRow(name, specs[name], (value) => i18n.t(`catalog.specValues.${name}`, { value })),
    ),
    buildSpecRow("servings", specs.servings, String),
    buildSpecRow("price", product.priceCents, (cents) => formatPrice(cents, product.currency)),
  ].filter((row) => row !== null);
}
