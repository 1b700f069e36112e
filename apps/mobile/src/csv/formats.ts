export const CLOSET_HEADERS = [
  "brand",
  "product",
  "category",
  "weight_g",
  "price",
  "currency",
  "wishlist",
  "consumable",
];

export const LIGHTERPACK_HEADERS = [
  "Item Name",
  "Category",
  "desc",
  "qty",
  "weight",
  "unit",
  "url",
  "price",
  "worn",
  "consumable",
];

/**
 * Matches the cells that export prefixes with an apostrophe, so that a spreadsheet keeps them as
 * text. Cells that already look escaped match too, which makes `unescapeFormula` an exact inverse.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell[0] === "'" && FORMULA_PATTERN.test(cell) ? cell.slice(1).trimStart() : cell;
}
