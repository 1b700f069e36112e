import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { foldText } from "@tareline/core";
import type { CatalogProduct, GearItem } from "@/api/schema.generated";
import { deleteGearItem } from "@/gear/gearActions";
import { createRecord, updateRecord } from "@/store/recordActions";
import {
  createTableSelector,
  listUndeletedRecords,
  selectVisibleRecord,
} from "@/store/recordSelectors";
import type { RecordFields } from "@/store/records";
import type { AppThunk, RootState } from "@/store/store";

export type GearList = "closet" | "wishlist";

/** Returns the fields of an owned item that is a copy of `product`. */
export function toGearItemFields(product: CatalogProduct): RecordFields<"gearItem"> {
  return {
    brand: product.brand,
    product: product.product,
    category: product.category,
    weightGrams: product.weightGrams,
    priceCents: product.priceCents,
    currency: product.currency,
    catalogId: product.id,
    isConsumableDefault: product.category === "food",
    isWishlist: false,
    notes: null,
  };
}

const getNameKey = weakMapMemoize(({ brand, product }: GearItem | CatalogProduct): string =>
  foldText(brand + product).replace(/\s/g, ""),
);

/** Indexes the user's gear by catalog id, and by name, since typed and imported gear has no id. */
const selectGearIndex = createSelector([createTableSelector("gearItem")], (table) => {
  const gearIndex = new Map<string, GearItem>();
  for (const gearItem of listUndeletedRecords(table)) {
    const key = gearItem.catalogId ?? getNameKey(gearItem);
    if (!gearItem.isWishlist || !gearIndex.has(key)) gearIndex.set(key, gearItem);
  }
  return gearIndex;
});

/** Selects the user's item for `product`. An owned item takes precedence over a wishlist item. */
export function selectProductGearItem(
  state: RootState,
  product: CatalogProduct,
): GearItem | undefined {
  const gearIndex = selectGearIndex(state);
  const matches = [product.id, getNameKey(product)].flatMap((key) => gearIndex.get(key) ?? []);
  return matches.find((gearItem) => !gearItem.isWishlist) ?? matches[0];
}

interface AddProductResult {
  gearItemId: string;
  outcome: "added" | "moved" | "unchanged";
}

/** Adds `product` unless the user has it. Adding a wishlist product to the closet moves it there. */
export function addProduct(product: CatalogProduct, list: GearList): AppThunk<AddProductResult> {
  return (dispatch, getState) => {
    const gearItem = selectProductGearItem(getState(), product);
    if (!gearItem) {
      const fields = { ...toGearItemFields(product), isWishlist: list === "wishlist" };
      const gearItemId = dispatch(createRecord({ type: "gearItem", ...fields }));
      return { gearItemId, outcome: "added" };
    }
    if (gearItem.isWishlist && list === "closet") {
      dispatch(updateRecord("gearItem", gearItem.id, { isWishlist: false }));
      return { gearItemId: gearItem.id, outcome: "moved" };
    }
    return { gearItemId: gearItem.id, outcome: "unchanged" };
  };
}

export function undoAddProduct({ gearItemId, outcome }: AddProductResult): AppThunk {
  return (dispatch, getState) => {
    const gearItem = selectVisibleRecord(getState(), "gearItem", gearItemId);
    if (!gearItem) return;
    if (outcome === "added") dispatch(deleteGearItem(gearItem));
    if (outcome === "moved") dispatch(updateRecord("gearItem", gearItemId, { isWishlist: true }));
  };
}
