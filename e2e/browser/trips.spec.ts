import { expect } from "@playwright/test";
import { buildGearItem, buildTrip } from "@tareline/core/test";
import { fillFields, openTab, pressButton } from "../support/actions";
import { test } from "../support/fixtures";

test("acceptance 2: a pack shows its total, worn and base weight", async ({ page, account }) => {
  await account.pushRecords(
    buildGearItem({ product: "Tent", category: "shelter", weightGrams: 1000 }),
    buildGearItem({ product: "Jacket", category: "clothing", weightGrams: 500 }),
    buildGearItem({ product: "Meals", category: "food", weightGrams: 800 }),
  );
  await account.openApp(page);
  await openTab(page, "Trips");
  await pressButton(page, "New trip");
  await fillFields(page, { "Trip name": "Sierra loop" });
  await pressButton(page, "Save");
  await pressButton(page, "Add pack");
  await pressButton(page, "Create pack");
  await pressButton(page, "Add gear");
  for (const name of ["Tent", "Jacket", "Meals"]) {
    await page.getByRole("checkbox", { name }).click();
  }
  await pressButton(page, "Add 3 items");

  await page.getByRole("checkbox", { name: "Worn: Jacket" }).click();
  await page.getByRole("checkbox", { name: "Consumable: Meals" }).click();

  await expect(page.getByRole("group", { name: "Total" })).toContainText("2,300 g");
  await expect(page.getByRole("group", { name: "Worn" })).toContainText("500 g");
  await expect(page.getByRole("group", { name: "Base weight" })).toContainText("1,000 g");
});

for (const timezoneId of ["America/Los_Angeles", "Pacific/Auckland"]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("a trip that starts on 2027-07-01 shows that day", async ({ page, account }) => {
      await account.pushRecords(buildTrip({ startDate: "2027-07-01", endDate: "2027-07-03" }));

      await account.openApp(page, "/trips");

      await expect(page.getByText("Jul 1 – 3")).toBeVisible();
    });

    test("the calendar stores the days that were tapped", async ({ page, account }) => {
      const trip = buildTrip({ startDate: "2027-07-01", endDate: "2027-07-03" });
      await account.pushRecords(trip);
      await account.openApp(page, `/trips/${trip.id}/edit`);

      await pressButton(page, /^Dates/);
      await page.getByText("14", { exact: true }).click();
      await page.getByText("17", { exact: true }).click();
      await pressButton(page, "Done");
      await pressButton(page, "Save");

      await expect
        .poll(() => account.listRecords("trip"))
        .toMatchObject([{ startDate: "2027-07-14", endDate: "2027-07-17" }]);
    });
  });
}
