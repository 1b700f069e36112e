import { router } from "expo-router";
import type { CatalogProduct } from "@/api/schema.generated";
import { navigateBack } from "@/lib/navigateBack";

type SelectionCallback = (product: CatalogProduct) => void;

/** Route parameters cannot carry a function, and at most one picker is open at a time. */
let pendingCallback: SelectionCallback | null = null;

/** Opens the picker over the current screen, which stays mounted and receives the selection. */
export function openProductPicker(initialQuery: string, onSelect: SelectionCallback): void {
  pendingCallback = onSelect;
  router.push({ pathname: "/fill-from-catalog", params: { initialQuery } });
}

export function submitProductSelection(product: CatalogProduct): void {
  pendingCallback?.(product);
  pendingCallback = null;
  navigateBack();
}
