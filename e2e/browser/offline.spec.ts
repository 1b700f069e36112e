import { expect } from "@playwright/test";
import { buildGearItem } from "@tareline/core/test";
import { fillFields, pressButton } from "../support/actions";
import { test } from "../support/fixtures";

test("acceptance 11: an offline edit reaches a second device within a minute", async ({
  page,
  context,
  secondPage,
  account,
}) => {
  await account.pushRecords(buildGearItem({ product: "Ridge tent" }));
  await account.openApp(page);
  await account.openApp(secondPage);
  await context.setOffline(true);
  await page.getByText("Offline — changes will sync").waitFor();
  await pressButton(page, /^Ridge tent/);
  await fillFields(page, { Product: "Ridge tarp" });
  await pressButton(page, "Save");

  await context.setOffline(false);

  await expect(secondPage.getByText("Ridge tarp")).toBeVisible({ timeout: 60_000 });
});
