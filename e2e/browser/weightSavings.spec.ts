import { expect } from "@playwright/test";
import { buildGearItem } from "@tareline/core/test";
import { pressButton } from "../support/actions";
import { test } from "../support/fixtures";
import { buildSampleTrip } from "../support/sampleTrip";

test("a swap lowers the base weight", async ({ page, account }) => {
  const { pack, records } = buildSampleTrip();
  const lightStove = buildGearItem({ product: "Micro stove", category: "cook", weightGrams: 25 });
  await account.pushRecords(...records, lightStove);
  await account.openApp(page, `/packs/${pack.id}`);
  await expect(page.getByLabel("Base weight, 2.87 kg, 2,867 g")).toBeVisible();

  await pressButton(page, "Shakedown");
  await pressButton(page, "Swap Stove for Micro stove");
  await pressButton(page, "Back");

  await expect(page.getByLabel("Base weight, 2.82 kg, 2,822 g")).toBeVisible();
});
