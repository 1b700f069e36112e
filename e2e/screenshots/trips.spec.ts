import { MS_PER_DAY } from "@tareline/core";
import { buildGearItem, buildPackItem } from "@tareline/core/test";
import { fillFields, pressButton } from "../support/actions";
import { test } from "../support/fixtures";
import { buildSampleTrip } from "../support/sampleTrip";
import { captureScreen, LONGEST_NAME } from "../support/screenshots";

function getRelativeDate(dayOffset) {
  return new Date(Date.now() + dayOffset * MS_PER_DAY).toISOString().slice(0, 10);
}

test("first trip", async ({ page, account }) => {
  await account.pushRecords(...buildSampleTrip().gearItems);
  await account.openApp(page, "/trips");
  await captureScreen(page, "trips-empty", "No trips yet");
  await pressButton(page, "New trip");
  await fillFields(page, { "Trip name": LONGEST_NAME });
  await pressButton(page, "Save");
  await captureScreen(page, "trip-empty", "No packs yet");
  await pressButton(page, "Add pack");
  await captureScreen(page, "pack-new", "New pack");
  await pressButton(page, "Create pack");
  await captureScreen(page, "pack-empty", "Nothing packed yet");
  await pressButton(page, "Add gear");
  await page.getByRole("checkbox", { name: "Stakes" }).click();
  await captureScreen(page, "pack-add-gear", "Add 1 item");
});

test("planned trips", async ({ page, account }) => {
  const trail = {
    trailName: "Rae Lakes Loop",
    distanceKm: 66,
    elevationGainM: 2300,
    terrain: "trail",
    tempMinC: 5,
    tempMaxC: 21,
  };
  await account.pushRecords(
    ...buildSampleTrip({
      ...trail,
      autoFilled: ["elevationGainM", "terrain", "tempMinC", "tempMaxC"],
      startDate: getRelativeDate(12),
      endDate: getRelativeDate(15),
    }).records,
    ...buildSampleTrip({
      name: "Coast weekend",
      startDate: getRelativeDate(-60),
      endDate: getRelativeDate(-59),
    }).records,
  );
  await account.openApp(page, "/trips");
  await captureScreen(page, "trips", "Past trips");
  await pressButton(page, /Sierra loop/);
  await captureScreen(page, "trip", "Rae Lakes Loop");
  await pressButton(page, "Edit trip");
  await captureScreen(page, "trip-form", "Trail name");
  await pressButton(page, /^Dates/);
  await captureScreen(page, "trip-calendar", "Tap the first day");
});

test("pack editor", async ({ page, account }) => {
  const { pack, records } = buildSampleTrip();
  const longItem = buildGearItem({
    product: LONGEST_NAME,
    category: "other",
    weightGrams: 12,
    isWishlist: true,
  });
  await account.pushRecords(...records, longItem, buildPackItem(pack, longItem, { qty: 99 }));
  await account.openApp(page, `/packs/${pack.id}`);
  await captureScreen(page, "pack", "Base weight");
  await page.getByText("Base weight").hover();
  await page.mouse.wheel(0, 3000);
  await page.getByText("×99").scrollIntoViewIfNeeded();
  await captureScreen(page, "pack-scrolled", LONGEST_NAME);
  await pressButton(page, "Quantity 2, Wool socks");
  await captureScreen(page, "pack-line", "On your body");
  await pressButton(page, "Remove");
  await captureScreen(page, "pack-undo", "Undo");
  await pressButton(page, "Undo");
  await pressButton(page, "More actions");
  await captureScreen(page, "pack-menu", "Duplicate");
});
