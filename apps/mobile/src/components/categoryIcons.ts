import type { Category } from "@tareline/core";
import type { IconName } from "./Icon";

export const CATEGORY_ICONS: Record<Category, IconName> = {
  shelter: "tent",
  sleep: "bed-outline",
  pack: "bag-personal-outline",
  cook: "pot-steam-outline",
  water: "water-outline",
  clothing: "tshirt-crew-outline",
  electronics: "flash-outline",
  hygiene: "toothbrush",
  first_aid: "medical-bag",
  food: "food-apple-outline",
  other: "shape-outline",
};
