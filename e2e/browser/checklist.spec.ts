import { expect } from "@playwright/test";
import { pressButton } from "../support/actions";
import { test } from "../support/fixtures";
import { buildSampleTrip } from "../support/sampleTrip";

/** Opens the checklist of a pack of ten items and ticks three. Returns the pack. */
async function checkThreeItems(page, account) {
  const { pack, records } = buildSampleTrip();
  await account.pushRecords(...records);
  await account.openApp(page, `/packs/${pack.id}`);
  await pressButton(page, "Checklist");
  for (const name of ["Solo Mid tent", "Stakes", "Pillow"]) {
    await page.getByRole("checkbox", { name }).click();
  }
  return pack;
}

test("acceptance 6: three ticks show 3/10, and Reset returns 0/10", async ({ page, account }) => {
  const counter = page.getByText(/^\d+\/10 packed$/).filter({ visible: true });

  await checkThreeItems(page, account);
  await expect(counter).toHaveText("3/10 packed");

  await pressButton(page, "Reset");
  await expect(counter).toHaveText("0/10 packed");
});

test("a second device shows the packing progress", async ({ page, secondPage, account }) => {
  const pack = await checkThreeItems(page, account);
  await expect
    .poll(async () => (await account.listRecords("packItem")).filter((line) => line.packed))
    .toHaveLength(3);

  await account.openApp(secondPage, `/packs/${pack.id}`);

  await expect(secondPage.getByRole("button", { name: "3/10 packed" })).toBeVisible();
});
