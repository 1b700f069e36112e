import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { buildTrip } from "@tareline/core/test";
import { fillFields, pressButton } from "../support/actions";
import { test } from "../support/fixtures";

test("acceptance 5: a lookup fills the empty fields and keeps the distance", async ({
  page,
  account,
}) => {
  const trip = buildTrip({ startDate: "2027-07-01", endDate: "2027-07-03" });
  await account.pushRecords(trip);
  await account.openApp(page, `/trips/${trip.id}`);
  await pressButton(page, "Choose a trail to look up");
  await fillFields(page, { Distance: "50", "Trail name": "rae la" });
  await pressButton(page, /^Rae Lakes Loop/);
  await pressButton(page, "Save");

  await pressButton(page, "Look up trail");

  for (const name of [
    "Gain, 2,300 m, Auto",
    "Terrain, Trail, Auto",
    "Temp, 7 to 23 °C, Auto",
    "Distance, 50 km",
  ]) {
    await expect(page.getByRole("group", { name, exact: true })).toBeVisible();
  }
  await expect
    .poll(() => account.listRecords("trip"))
    .toMatchObject([
      { distanceKm: 50, autoFilled: ["elevationGainM", "terrain", "tempMinC", "tempMaxC"] },
    ]);
});

test("an ambiguous trail name leads to its suggestions", async ({ page, account }) => {
  const trip = buildTrip({ trailName: "Annapurna" });
  await account.pushRecords(trip);
  await account.openApp(page, `/trips/${trip.id}`);

  await pressButton(page, "Look up trail");
  await pressButton(page, "Enter details");

  await expect(page.getByRole("button", { name: /^Annapurna Circuit/ })).toBeVisible();
});

test("About shows the credit that the data's documentation requires", async ({ page, account }) => {
  const markdown = await readFile(new URL("../../docs/data-sources.md", import.meta.url), "utf8");
  const [credit] = markdown.match(/Trail data © .+/);

  await account.openApp(page, "/about");

  await expect(page.getByText(credit)).toBeVisible();
});
