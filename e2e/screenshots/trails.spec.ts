import { buildTrip } from "@tareline/core/test";
import { fillFields, pressButton } from "../support/actions";
import { test } from "../support/fixtures";
import { buildSampleTrip } from "../support/sampleTrip";
import { captureScreen, LONGEST_NAME } from "../support/screenshots";

test("trail suggestions and lookup", async ({ page, account }) => {
  const { trip, records } = buildSampleTrip();
  await account.pushRecords(...records);
  await account.openApp(page, `/trips/${trip.id}`);
  await captureScreen(page, "trail-unnamed", "No trail named yet");
  await pressButton(page, "Choose a trail to look up");
  await fillFields(page, { "Trail name": "Behind my house" });
  await captureScreen(page, "trail-no-suggestions", "No matching trails");
  await fillFields(page, { "Trail name": "lakes" });
  await captureScreen(page, "trail-suggestions", "Rae Lakes Loop");
  await pressButton(page, /^Rae Lakes Loop/);
  await pressButton(page, "Save");
  await pressButton(page, "Look up trail");
  await captureScreen(page, "trail-matched", "Matched Rae Lakes Loop");
  await page.route("**/api/trail?*", () => {});
  await pressButton(page, "Look up trail");
  await captureScreen(page, "trail-loading", "Look up trail");
});

for (const [name, trailName, expectedText] of [
  ["trail-long", "PCT", "Not known for this trail"],
  ["trail-rough-estimate", "Annapurna Base Camp", "rough estimates"],
  ["trail-not-found", LONGEST_NAME, "Trail not found"],
]) {
  test(name, async ({ page, account }) => {
    const trip = buildTrip({ trailName });
    await account.pushRecords(trip);
    await account.openApp(page, `/trips/${trip.id}`);
    await pressButton(page, "Look up trail");
    await page.getByText(expectedText).scrollIntoViewIfNeeded();
    await captureScreen(page, name, expectedText);
  });
}

test("trail lookup offline", async ({ page, context, account }) => {
  const trip = buildTrip({ trailName: "Rae Lakes Loop" });
  await account.pushRecords(trip);
  await account.openApp(page, `/trips/${trip.id}`);
  await page.getByText("Look up trail").waitFor();
  await page.evaluate(() => document.fonts.ready);
  await context.setOffline(true);
  await pressButton(page, "Look up trail");
  await captureScreen(page, "trail-offline", "Trail lookup needs a connection");
});

test("about", async ({ page, account }) => {
  await account.openApp(page, "/about");
  await captureScreen(page, "about", "Version");
  await page.getByText("Distance and gain are published").scrollIntoViewIfNeeded();
  await captureScreen(page, "about-sources", "OpenStreetMap contributors");
});
