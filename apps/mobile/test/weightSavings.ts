import { buildGearItem } from "@tareline/core/test";
import { findLighterAlternatives } from "@/weightSavings/findLighterAlternatives";

/** Builds an item without a catalog product, so that its type and specs come from its text. */
export function buildTextItem(product, weightGrams, overrides = {}) {
  return buildGearItem({ brand: "", product, weightGrams, category: "other", ...overrides });
}

export function buildLinkedItem({ id, brand, product, category, weightGrams }, overrides = {}) {
  return buildGearItem({ catalogId: id, brand, product, category, weightGrams, ...overrides });
}

export function findSuggestions(lines, { spareItems = [], products = [], hikerSex } = {}) {
  const gearItems = [...lines.map((line) => line.gearItem), ...spareItems];
  return findLighterAlternatives({ lines, gearItems, products, hikerSex });
}
