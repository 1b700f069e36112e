import { buildGearItem } from "@tareline/core/test";
import { buildCatalogProduct } from "@test/catalog";
import { openTestAccount } from "@test/testAccount";
import { selectGearItems } from "@/gear/gearSelectors";
import { addProduct } from "./catalogGear";

const TENT = buildCatalogProduct({ priceCents: 54_900, currency: "USD" });

/** Adds `TENT` to `list` in an account that has `records`, and returns the resulting gear. */
async function addTent(list, records = []) {
  const { store } = await openTestAccount(records);
  store.dispatch(addProduct(TENT, list));
  return selectGearItems(store.getState());
}

beforeEach(() => jest.useFakeTimers());

it("copies the product's fields and id", async () => {
  expect(await addTent("closet")).toMatchObject([
    {
      brand: "Tern",
      product: "Cirrus 2",
      category: "shelter",
      weightGrams: 900,
      priceCents: 54_900,
      currency: "USD",
      catalogId: TENT.id,
      isWishlist: false,
    },
  ]);
});

it.each(["closet", "wishlist"])("does not add an owned product to the %s", async (list) => {
  const ownedItem = buildGearItem({ catalogId: TENT.id });

  expect(await addTent(list, [ownedItem])).toEqual([ownedItem]);
});

it("moves a wishlist item to the closet with the user's edits", async () => {
  const wishlistItem = buildGearItem({ catalogId: TENT.id, isWishlist: true, notes: "Green" });

  expect(await addTent("closet", [wishlistItem])).toMatchObject([
    { id: wishlistItem.id, isWishlist: false, notes: "Green" },
  ]);
});

it("matches an imported item by its name", async () => {
  const importedItem = buildGearItem({ brand: "", product: "tern cirrus2" });

  expect(await addTent("closet", [importedItem])).toEqual([importedItem]);
});

it("adds a product again after its item was deleted", async () => {
  const deletedItem = buildGearItem({ catalogId: TENT.id, deleted: true });

  expect(await addTent("closet", [deletedItem])).toHaveLength(1);
});
