import { GRAMS_PER_UNIT, type UnitSystem } from "@tareline/core";
import { formatTemperatureRating } from "@/catalog/temperatureRating";
import { formatPrice } from "@/gear/prices";
import { i18n } from "@/i18n";
import { joinDetails } from "@/lib/joinDetails";
import type { ComparableGear } from "./comparableGear";
import type { Suggestion } from "./findLighterAlternatives";
import { isNumericSpec, parseSpec, readSpec } from "./rules/readSpec";
import { RULES_BY_TYPE } from "./rules/rulesByType";
import type { NumericSpec } from "./rules/types";

/** Returns "$260 · $0.87 per gram saved" for all units of the line. */
export function formatSuggestionCost(
  { line, alternative, savedGrams }: Suggestion,
  unitSystem: UnitSystem,
): string {
  const { priceCents, currency } = alternative.record;
  if (!priceCents) return i18n.t("weightSavings.noPrice");
  const totalCents = priceCents * line.qty;
  const savedUnits = savedGrams / GRAMS_PER_UNIT[unitSystem === "metric" ? "g" : "oz"];
  const centsPerUnit = Math.max(1, Math.round(totalCents / savedUnits));
  return joinDetails(
    formatPrice(totalCents, currency),
    i18n.t(`weightSavings.pricePerUnit.${unitSystem}`, {
      price: formatPrice(centsPerUnit, currency),
    }),
  );
}

function formatStatedSpec(
  gear: ComparableGear,
  spec: NumericSpec,
  unitSystem: UnitSystem,
): string | null {
  const reading = readSpec(gear, spec);
  if (!reading || reading.isInferred) return null;
  const { value } = reading;
  if (spec !== "temperatureRatingC") return i18n.t(`weightSavings.specValues.${spec}`, { value });
  // The catalog rounds to whole °C, so an agreeing figure in the product's name takes priority.
  const exactValue = parseSpec(gear.text, spec)?.value ?? value;
  return formatTemperatureRating(Math.round(exactValue) === value ? exactValue : value, unitSystem);
}

/** Compares the main spec of both sides, as in "Both sleep 2". Null unless both state it. */
export function formatSpecComparison(
  { current, alternative }: Suggestion,
  unitSystem: UnitSystem,
): string | null {
  const spec = RULES_BY_TYPE.get(current.productType)
    ?.map((rule) => rule.criterion)
    .find(isNumericSpec);
  if (!spec) return null;
  const currentValue = formatStatedSpec(current, spec, unitSystem);
  const value = formatStatedSpec(alternative, spec, unitSystem);
  if (!currentValue || !value) return null;
  const context = spec === "capacityPersons" ? spec : undefined;
  return value === currentValue
    ? i18n.t("weightSavings.equalSpec", { value, context })
    : i18n.t("weightSavings.differentSpec", { value, currentValue, context });
}
