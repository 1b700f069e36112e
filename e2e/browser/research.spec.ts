import { buildSeedProduct } from "@api/tests/support/referenceData";
import { expect } from "@playwright/test";
import { chooseOption, fillFields, openTab, pressButton } from "../support/actions";
import { test } from "../support/fixtures";
import { waitForStoredCatalog } from "../support/previewStorage";

test.use({
  referenceData: {
    products: [
      buildSeedProduct({ brand: "Tern", product: "Cirrus 2", weightGrams: 900 }),
      buildSeedProduct({ product: "Ridge 2", weightGrams: 1200 }),
      buildSeedProduct({ product: "Basin 2", weightGrams: 1500 }),
      buildSeedProduct({ product: "Halo", category: "sleep", productType: "quilt" }),
    ],
    trails: [],
  },
});

test("acceptance 12: a 900 g product is 300 g (25%) lighter than a 1,200 g median", async ({
  page,
  account,
}) => {
  await account.openApp(page);
  await openTab(page, "Research");

  await pressButton(page, /^Cirrus 2/);

  await expect(page.getByText("300 g (25%) lighter than median", { exact: true })).toBeVisible();
});

test("an unvisited category opens after a restart without a connection", async ({
  page,
  account,
}) => {
  await account.openApp(page, "/research");
  await waitForStoredCatalog(page);
  await page.route("**/api/**", (route) => route.abort());
  await page.reload();

  await chooseOption(page, "Sleep");

  await expect(page.getByRole("button", { name: /^Halo/ })).toBeVisible();
});

test("Research loads by itself when the connection returns", async ({ page, context, account }) => {
  await account.openApp(page);
  await context.setOffline(true);
  await openTab(page, "Research");
  await page.getByText("Research needs a connection").waitFor();

  await context.setOffline(false);

  await expect(page.getByRole("button", { name: /^Cirrus 2/ })).toBeVisible();
});

test("a misspelled name is filled from the catalog", async ({ page, account }) => {
  await account.openApp(page);
  await pressButton(page, "Add item");
  await fillFields(page, { Product: "cirus" });

  await pressButton(page, "Fill from catalog");
  await pressButton(page, /^Cirrus 2/);
  await pressButton(page, "Save");

  await expect
    .poll(() => account.listRecords("gearItem"))
    .toMatchObject([
      { brand: "Tern", product: "Cirrus 2", weightGrams: 900, catalogId: expect.any(String) },
    ]);
});
