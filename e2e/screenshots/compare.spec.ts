import { grantEntitlement } from "@api/src/services/entitlements";
import { buildGearItem, buildPack, buildPackItem } from "@tareline/core/test";
import { test } from "../support/fixtures";
import { buildSampleTrip } from "../support/sampleTrip";
import { captureScreen, LONGEST_NAME } from "../support/screenshots";

const { trip, packItems, records } = buildSampleTrip();
const extraItems = [
  ["shelter", "Northfell", "Porch tarp", 480],
  ["cook", "Emberware", "Frying pan", 210],
  ["cook", "Emberware", "Mug", 70],
  ["electronics", "Tern", "E-reader", 160],
].map(([category, brand, product, weightGrams]) =>
  buildGearItem({ category, brand, product, weightGrams }),
);

/** Builds the records of a copy of the sample pack, with `addedItems` and `overridesByLineIndex`. */
function buildPackVariant(name, addedItems = [], overridesByLineIndex = {}) {
  const pack = buildPack(trip, { name });
  const copiedLines = packItems.map((packItem, index) => ({
    ...packItem,
    id: crypto.randomUUID(),
    packId: pack.id,
    ...overridesByLineIndex[index],
  }));
  return [pack, ...copiedLines, ...addedItems.map((gearItem) => buildPackItem(pack, gearItem))];
}

async function openComparison(page, account, ...packRecords) {
  await account.pushRecords(...records, ...extraItems, ...packRecords.flat());
  await account.openApp(page, `/trips/${trip.id}/compare`);
}

async function scrollToEnd(page) {
  await page.getByText("Total", { exact: true }).hover();
  await page.mouse.wheel(0, 3000);
}

test("two packs", async ({ page, account }) => {
  const overridesByLineIndex = { 1: { qty: 12 }, 8: { worn: false, wornQty: null } };
  await openComparison(
    page,
    account,
    buildPackVariant("Comfort", extraItems, overridesByLineIndex),
  );
  await captureScreen(page, "compare", "less base weight");
  await scrollToEnd(page);
  await captureScreen(page, "compare-differences", "Packed differently");
});

test("a tie and an empty pack", async ({ page, account }) => {
  await openComparison(
    page,
    account,
    buildPackVariant("Plan B"),
    buildPack(trip, { name: "Winter" }),
  );
  await captureScreen(page, "compare-tie", "Tied for lightest");
  await scrollToEnd(page);
  await captureScreen(page, "compare-identical", "Same gear");
});

test("many packs", async ({ page, account, server }) => {
  await grantEntitlement(server.db, account.user.email);
  const variants = ["Winter", "Comfort", "Family", LONGEST_NAME, "Windy"].map((name, index) =>
    buildPackVariant(name, extraItems.slice(index), { 1: { qty: 12 } }),
  );
  await openComparison(page, account, ...variants);
  await captureScreen(page, "compare-many", "all 6 packs");
  await scrollToEnd(page);
  await captureScreen(page, "compare-many-differences", "In some packs");
  await page.getByRole("checkbox", { name: "Windy" }).click();
  await captureScreen(page, "compare-one-selected", "Choose another pack");
});

test("one pack with gear", async ({ page, account }) => {
  await openComparison(page, account, buildPack(trip, { name: "Winter" }));
  await captureScreen(page, "compare-empty-pack", "No lightest pack yet");
});

test("one pack", async ({ page, account }) => {
  await openComparison(page, account);
  await captureScreen(page, "compare-one-pack", "Two packs make a comparison");
});
