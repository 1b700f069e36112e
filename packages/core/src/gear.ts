import { CATEGORIES, type Category } from "./enums";

interface GearNames {
  brand: string;
  product: string;
}

/** Returns the display title of `gear`: its product, or its brand where the product is empty. */
export function getGearTitle(gear: GearNames): string {
  return gear.product || gear.brand;
}

export interface CategoryGroup<Item> {
  category: Category;
  items: Item[];
}

/** Groups `items` in the order of `CATEGORIES`, preserving their order within each group. */
export function groupByCategory<Item extends { category: Category }>(
  items: readonly Item[],
): CategoryGroup<Item>[] {
  const groups = new Map<Category, CategoryGroup<Item>>(
    CATEGORIES.map((category) => [category, { category, items: [] }]),
  );
  for (const item of items) groups.get(item.category)?.items.push(item);
  return [...groups.values()].filter((group) => group.items.length > 0);
}

/** English category names, for the app's string table and the server-rendered pages. */
export const CATEGORY_LABELS: Record<Category, string> = {
  shelter: "Shelter",
  sleep: "Sleep",
  pack: "Pack",
  cook: "Cook",
  water: "Water",
  clothing: "Clothing",
  electronics: "Electronics",
  hygiene: "Hygiene",
  first_aid: "First aid",
  food: "Food",
  other: "Other",
};
