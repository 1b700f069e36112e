import { weakMapMemoize } from "@reduxjs/toolkit";
import type { Category } from "@tareline/core";
import type { CatalogProduct, GearItem, ProductSpecs } from "@/api/schema.generated";
import { classifyProduct } from "@/gear/classifyProduct";
import type { ProductType } from "@/gear/productKeywords";
import type { NumericSpec, SpecReading } from "./rules/types";

/** A gear item or catalog product, in the form that the like-for-like rules read. */
export interface ComparableGear {
  record: GearItem | CatalogProduct;
  productType: string;
  /** Null for an item whose catalog product is absent or not loaded. */
  catalogSpecs: ProductSpecs | null;
  /** The specs of the catalog product that a typed-in item appears to be. */
  likelySpecs?: ProductSpecs | null;
  /** The brand, the product and the first line of the notes. */
  text: string;
  /** The cache of the specs that `readSpec` has parsed from `text`. */
  parsedSpecs?: Partial<Record<NumericSpec, SpecReading | null>>;
}

const TENT_TYPES = new Set(["tent_1p", "tent_2p", "tent_3p", "tent_4p"]);

/** Text that narrows a general type, as the notes do in "Stove" with "Jetboil Flash". */
const SUBTYPES: Partial<Record<ProductType, [pattern: RegExp, subtype: ProductType][]>> = {
  tent: [[/floorless|duomid|ultamid/i, "floorless_shelter"]],
  sleeping_bag: [[/quilt/i, "quilt"]],
  sleeping_pad: [[/foam|ccf|z.?lite|switchback/i, "foam_pad"]],
  stove: [
    [/system|jetboil|windburner|reactor/i, "stove_system"],
    [/alcohol|spirit|trangia/i, "stove_alcohol"],
    [/liquid|white gas|whisperlite/i, "stove_liquid_fuel"],
    [/wood|esbit|solid fuel/i, "stove_solid_fuel"],
  ],
  water_filter: [
    [/gravity/i, "gravity_filter"],
    [/purifier|grayl|steripen/i, "water_purifier"],
  ],
};

/** Categories under which hikers also file other gear, such as a water filter under `cook`. */
const GENERAL_CATEGORIES = new Set<Category>(["pack", "cook", "other"]);

function getItemText({ brand, product, notes }: GearItem): string {
  const summary = notes?.split("\n", 1)[0] ?? "";
  return `${brand} ${product}, ${summary.startsWith("http") ? "" : summary}`;
}

function inferProductType(item: GearItem): ProductType | null {
  // The brand is a fallback, because it can contain a keyword of another type: "Hammock Gear".
  const match =
    classifyProduct(item.product) ?? classifyProduct(`${item.brand} ${item.product}`, item.notes);
  if (!match?.productType) return null;
  // The item's own category can contradict its keyword: a "Lens cap" in electronics is no hat.
  const isPlausible =
    match.category === item.category ||
    match.category === "other" ||
    GENERAL_CATEGORIES.has(item.category);
  return isPlausible ? match.productType : null;
}

const parseItemText = weakMapMemoize((item: GearItem): ComparableGear | null => {
  const productType = inferProductType(item);
  if (!productType) return null;
  const text = getItemText(item);
  const subtype = SUBTYPES[productType]?.find(([pattern]) => pattern.test(text))?.[1];
  return { record: item, productType: subtype ?? productType, catalogSpecs: null, text };
});

function getProductFamily({ productType }: CatalogProduct): string {
  return TENT_TYPES.has(productType) ? "tent" : productType;
}

export function toComparableProduct(product: CatalogProduct): ComparableGear {
  return {
    record: product,
    productType: getProductFamily(product),
    catalogSpecs: product.specs,
    text: `${product.brand} ${product.product}`,
  };
}

/** Converts `item` through its catalog `product` or else its text. Null if its type is unclear. */
export function toComparableItem(item: GearItem, product?: CatalogProduct): ComparableGear | null {
  if (!product) return parseItemText(item);
  // `weightBasis` describes the catalog's figure, and not one that the user has entered instead.
  const catalogSpecs =
    product.specs.weightBasis && item.weightGrams !== product.weightGrams
      ? { ...product.specs, weightBasis: undefined }
      : product.specs;
  return {
    record: item,
    productType: getProductFamily(product),
    catalogSpecs,
    text: getItemText(item),
  };
}
