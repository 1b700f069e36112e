import { buildGearItem } from "@tareline/core/test";
import { chooseOption, fillFields, pressButton, signInByEmail } from "../support/actions";
import { test } from "../support/fixtures";
import { buildSampleTrip } from "../support/sampleTrip";
import { captureScreen, LONGEST_NAME } from "../support/screenshots";

test("first pull", async ({ page, server, account }) => {
  const pendingRoutes = [];
  await page.route("**/api/sync*", (route) => pendingRoutes.push(route));
  await signInByEmail(page, server, account.user.email);
  await captureScreen(page, "closet-loading", "Closet");
  await pendingRoutes[0].abort();
  await captureScreen(page, "closet-error", "Can’t load your account");
});

test("empty closet", async ({ page, account }) => {
  await account.openApp(page);
  await captureScreen(page, "closet-empty", "No gear yet");
  await pressButton(page, "Add item");
  await fillFields(page, { Weight: "light" });
  await pressButton(page, "Save");
  await captureScreen(page, "item-invalid", "Enter a brand or a product");
  await pressButton(page, "Back");
  await captureScreen(page, "item-discard", "Discard your changes?");
});

test("full closet", async ({ page, account }) => {
  const wishlistItem = buildGearItem({
    product: LONGEST_NAME,
    isWishlist: true,
    priceCents: 84_900,
    currency: "EUR",
  });
  await account.pushRecords(...buildSampleTrip().records, wishlistItem);
  await account.openApp(page);
  await captureScreen(page, "closet", "Solo Mid tent");
  await pressButton(page, /^Solo Mid tent/);
  await captureScreen(page, "item", "Edit item");
  await pressButton(page, "Delete item");
  await captureScreen(page, "item-delete", "It will be removed");
  await page.goto("/");
  await chooseOption(page, "Wishlist");
  await captureScreen(page, "closet-wishlist", LONGEST_NAME);
  await page.getByRole("searchbox").fill("kayak");
  await captureScreen(page, "closet-no-results", "No matching gear");
  await page.getByRole("searchbox").fill("stove");
  await captureScreen(page, "closet-other-matches", "1 match under Owned");
});
