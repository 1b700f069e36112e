import { randomUUID } from "node:crypto";
import { chooseOption, openTab, pressButton } from "../support/actions";
import { test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";

function searchCatalog(page, query) {
  return page.getByRole("searchbox", { name: "Search the catalog" }).fill(query);
}

test("catalog unavailable", async ({ page, account }) => {
  const pendingRoutes = [];
  await page.route("**/api/catalog?*", (route) => pendingRoutes.push(route), { times: 1 });
  await account.openApp(page, "/research");
  await captureScreen(page, "research-loading", "Lightest first");
  await pendingRoutes[0].fulfill({ status: 500, json: { error: { code: "internal_error" } } });
  await captureScreen(page, "research-error", "Can’t load the catalog");
  await page.context().setOffline(true);
  await pressButton(page, "Try again");
  await captureScreen(page, "research-offline", "Research needs a connection");
});

test("research", async ({ page, account }) => {
  await account.openApp(page, "/research");
  await captureScreen(page, "research", "All types");
  await pressButton(page, "Type, All types");
  await captureScreen(page, "research-types", "Three-person tent");
  await chooseOption(page, /^Three-person tent/);
  await page
    .getByRole("button", { name: /^Add .* to closet$/ })
    .nth(1)
    .click();
  await captureScreen(page, "research-type", "In closet");
  await searchCatalog(page, "neoair");
  await captureScreen(page, "research-search", "All categories");
  await searchCatalog(page, "kayak");
  await captureScreen(page, "research-no-results", "No matching products");
});

test("product", async ({ page, account }) => {
  await account.openApp(page, "/research");
  await searchCatalog(page, "x-mid pro 2");
  await page
    .getByRole("button", { name: /^X-Mid Pro 2/ })
    .first()
    .click();
  await captureScreen(page, "product", "lighter than median");
  await pressButton(page, "Add to wishlist");
  await captureScreen(page, "product-wishlist", "to your wishlist");
  await pressButton(page, "Add to closet");
  await page.getByRole("link").scrollIntoViewIfNeeded();
  await captureScreen(page, "product-owned", "to your closet");
  await page.goto(`/products/${randomUUID()}`);
  await captureScreen(page, "product-not-found", "Product not found");
});

test("cached catalog in imperial", async ({ page, account }) => {
  await account.openApp(page, "/settings");
  await chooseOption(page, "Imperial");
  await openTab(page, "Research");
  await page.getByText("% lighter").first().waitFor();
  await page.context().setOffline(true);
  await searchCatalog(page, "nemo sleeping bag");
  await captureScreen(page, "research-search-offline", "Saved on this phone");
  await page
    .getByRole("button", { name: /heavier/ })
    .first()
    .click();
  await captureScreen(page, "product-offline", "The weight chart needs a connection");
  await page.context().setOffline(false);
  await page.getByRole("img", { name: /^Weights in this category/ }).waitFor();
  await captureScreen(page, "product-heavier", "heavier than median");
});

test("fill from catalog", async ({ page, account }) => {
  await account.openApp(page, "/items/new");
  await pressButton(page, "Fill from catalog");
  await captureScreen(page, "catalog-picker-empty", "Find your gear");
  await searchCatalog(page, "big agnes");
  await captureScreen(page, "catalog-picker", "All categories");
  await page
    .getByRole("button", { name: /Verified/ })
    .first()
    .click();
  await captureScreen(page, "item-filled", "New item");
});
