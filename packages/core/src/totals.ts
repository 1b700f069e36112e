import { CATEGORIES, type Category } from "./enums";

/** The fields of a pack item and of its gear item that determine a pack's weights. */
export interface WeightLine {
  category: Category;
  weightGrams: number;
  qty: number;
  worn: boolean;
  wornQty: number | null;
  consumable: boolean;
}

export interface PackTotals {
  totalGrams: number;
  /** Total weight minus worn and consumable weight. */
  baseGrams: number;
  wornGrams: number;
  consumableGrams: number;
  /** Total weight minus worn weight. */
  packGrams: number;
}

export interface CategoryWeight {
  category: Category;
  grams: number;
}

export function getLineGrams(line: Pick<WeightLine, "weightGrams" | "qty">): number {
  return line.weightGrams * line.qty;
}

/** Returns how many units of `line` are worn: all `qty` units unless `wornQty` names fewer. */
export function getWornQuantity(line: Pick<WeightLine, "qty" | "worn" | "wornQty">): number {
  return line.worn ? Math.min(line.wornQty ?? line.qty, line.qty) : 0;
}

/** Sums the weights of `lines`. A line with both `worn` and `consumable` set counts as worn. */
export function calculatePackTotals(lines: readonly WeightLine[]): PackTotals {
  let baseGrams = 0;
  let wornGrams = 0;
  let consumableGrams = 0;
  for (const line of lines) {
    if (line.consumable && !line.worn) {
      consumableGrams += getLineGrams(line);
    } else {
      const wornQuantity = getWornQuantity(line);
      wornGrams += line.weightGrams * wornQuantity;
      baseGrams += line.weightGrams * (line.qty - wornQuantity);
    }
  }
  const packGrams = baseGrams + consumableGrams;
  return { totalGrams: packGrams + wornGrams, baseGrams, wornGrams, consumableGrams, packGrams };
}

/** Returns the total weight of each category that occurs in `lines`, heaviest first. */
export function calculateCategoryWeights(
  lines: readonly Pick<WeightLine, "category" | "weightGrams" | "qty">[],
): CategoryWeight[] {
  const gramsByCategory = new Map<Category, number>();
  for (const line of lines) {
    gramsByCategory.set(
      line.category,
      (gramsByCategory.get(line.category) ?? 0) + getLineGrams(line),
    );
  }
  return [...gramsByCategory]
    .map(([category, grams]) => ({ category, grams }))
    .sort(
      (left, right) =>
        right.grams - left.grams ||
        CATEGORIES.indexOf(left.category) - CATEGORIES.indexOf(right.category),
    );
}
