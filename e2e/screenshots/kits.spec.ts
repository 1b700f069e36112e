import { buildGearItem, buildKit, buildKitItem } from "@tareline/core/test";
import { chooseOption, fillFields, pressButton } from "../support/actions";
import { test } from "../support/fixtures";
import { buildSampleTrip } from "../support/sampleTrip";
import { captureScreen, LONGEST_NAME } from "../support/screenshots";

test("first kit", async ({ page, account }) => {
  const { pack, records } = buildSampleTrip();
  const gearItems = [
    ["cook", "Titanium pot 750", 103],
    ["cook", "Long spork", 12],
    ["water", "Soft flask", 34],
    ["shelter", "Groundsheet", 95],
  ].map(([category, product, weightGrams]) => buildGearItem({ category, product, weightGrams }));
  await account.pushRecords(...records, ...gearItems);
  await account.openApp(page, `/packs/${pack.id}`);
  await pressButton(page, "Add gear");
  await chooseOption(page, "Kits");
  await captureScreen(page, "kit-picker-empty", "No kits yet");
  await pressButton(page, "Manage kits");
  await captureScreen(page, "kits-empty", "New kit");
  await pressButton(page, "New kit");
  await fillFields(page, { Name: "Cook kit" });
  await captureScreen(page, "kit-new", "Create kit");
  await pressButton(page, "Create kit");
  await captureScreen(page, "kit-empty", "This kit is empty");
  await pressButton(page, "Add gear");
  for (const name of ["Long spork", "Stove", "Titanium pot", "Soft flask"]) {
    await page.getByRole("searchbox").fill(name);
    await page.getByRole("checkbox", { name: "Groundsheet" }).waitFor({ state: "hidden" });
    await page.getByRole("checkbox", { name }).click();
  }
  await pressButton(page, "Clear search");
  await captureScreen(page, "kit-add-gear", "Groundsheet");
  await pressButton(page, "Add 4 items");
  await pressButton(page, "Increase quantity of Long spork");
  await captureScreen(page, "kit", "Total weight");
  await pressButton(page, "Back");
  await captureScreen(page, "kits", "free kit used");
  await pressButton(page, "Back");
  await pressButton(page, "Add gear");
  await page.getByRole("checkbox", { name: "Groundsheet" }).click();
  await captureScreen(page, "kit-picker-closet", "Add 1 item");
  await chooseOption(page, "Kits");
  await page.getByRole("checkbox", { name: "Cook kit" }).click();
  await captureScreen(page, "kit-picker", "already in this pack");
  await pressButton(page, "Add 1 kit, 1 item");
  await captureScreen(page, "kit-inserted", "Raised 1 quantity");
});

test("kit with long names", async ({ page, account }) => {
  const kit = buildKit({ name: LONGEST_NAME });
  const gearItem = buildGearItem({ product: LONGEST_NAME, isWishlist: true });
  await account.pushRecords(kit, gearItem, buildKitItem(kit, gearItem, { qty: 99 }));
  await account.openApp(page, `/kits/${kit.id}`);
  await captureScreen(page, "kit-long-names", "Total weight");
  await pressButton(page, /^Four-season/);
  await captureScreen(page, "kit-line-menu", "Remove from kit");
  await pressButton(page, "Remove from kit");
  await pressButton(page, "Undo");
  await pressButton(page, "More actions");
  await pressButton(page, "Delete kit");
  await captureScreen(page, "kit-delete", "The gear stays in your closet");
});
