import { foldText } from "@tareline/core";
import { v5 as uuidv5 } from "uuid";
import type { catalogProducts, trails } from "../../db/schema/referenceData";
import { buildSearchVector } from "../../lib/searchTerms";
import { listSearchPhrases } from "../catalog/searchPhrases";
import { buildLookupKeys, parseTrailName } from "../trails/nameMatching";

/** Gear items store product ids, so this value and `getProductKey` must never change. */
const ID_NAMESPACE = "6d1f0c52-8b7e-4a39-9c44-3e5a7d21f0b6";

type ProductRow = typeof catalogProducts.$inferSelect;
type TrailRow = typeof trails.$inferSelect;

export type SeedProduct = Omit<ProductRow, "id" | "searchVector">;
export type SeedTrail = Omit<
  TrailRow,
  "id" | "sortIndex" | "nameKeys" | "lookupKeys" | "searchVector"
>;

/** Keeps punctuation, which alone distinguishes "Lone Peak 9" from "Lone Peak 9+". */
export function getProductKey({ brand, product }: SeedProduct): string {
  return foldText(`${brand} / ${product}`);
}

export function getTrailNameKeys(trail: SeedTrail): string[] {
  return [trail.name, ...trail.aliases].map((name) => parseTrailName(name).key);
}

export function buildProductRow(product: SeedProduct): ProductRow {
  return {
    ...product,
    id: uuidv5(getProductKey(product), ID_NAMESPACE),
    searchVector: buildSearchVector(listSearchPhrases(product)),
  };
}

export function buildTrailRow(trail: SeedTrail, sortIndex: number): TrailRow {
  const names = [trail.name, ...trail.aliases];
  return {
    ...trail,
    id: uuidv5(parseTrailName(trail.name).key, ID_NAMESPACE),
    sortIndex,
    nameKeys: getTrailNameKeys(trail),
    lookupKeys: [...new Set(names.flatMap(buildLookupKeys))],
    searchVector: buildSearchVector(names),
  };
}
