import type { CatalogProduct } from "../../schemas/catalog";

/** Spellings that brands use interchangeably. */
const SPELLING_VARIANTS = [
  ["light", "lite"],
  ["night", "nite"],
  ["hoodie", "hoody"],
  ["bivvy", "bivy"],
] as const;

type SearchFields = Pick<CatalogProduct, "brand" | "product" | "productType" | "specs">;

/** Returns the phrases by which hikers search for a product: its names, type and main specs. */
export function listSearchPhrases({ brand, product, productType, specs }: SearchFields): string[] {
  const name = `${brand} ${product}`.toLowerCase();
  const phrases = [
    brand,
    product,
    productType,
    ...productType.split("_").map((word) => `${word}s`),
    ...SPELLING_VARIANTS.flatMap(([first, second]) => [
      name.replaceAll(first, second),
      name.replaceAll(second, first),
    ]),
  ];
  if (brand.includes(" ")) phrases.push(getInitials(brand));
  if (specs.capacityPersons) phrases.push(`${specs.capacityPersons} person`);
  if (specs.volumeL) phrases.push(`${specs.volumeL} L`);
  if (specs.capacityMah) phrases.push(`${specs.capacityMah} mAh`);
  if (specs.fill) phrases.push(specs.fill);
  if (product.includes("°")) phrases.push("degrees");
  return [...new Set(phrases)];
}

/** "Hyperlite Mountain Gear" is "HMG". */
function getInitials(brand: string): string {
  return brand
    .split(" ")
    .map((word) => word.charAt(0))
    .join("");
}
