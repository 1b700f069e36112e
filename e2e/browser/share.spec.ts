import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import axe from "axe-core";
import { pressButton } from "../support/actions";
import { test } from "../support/fixtures";
import { buildSampleTrip } from "../support/sampleTrip";
import { downloadCard, readShareUrl, stopSharing } from "../support/share";

/** Shares the sample pack from its editor, and returns the link. */
async function shareSamplePack(page, account) {
  const { pack, records } = buildSampleTrip();
  await account.pushRecords(...records);
  await account.openApp(page, `/packs/${pack.id}`);
  await pressButton(page, "Share");
  return readShareUrl(page);
}

/** Reads the dimensions from the IHDR chunk of the PNG at `path`. */
async function readPngSize(path) {
  const bytes = await readFile(path);
  return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20) };
}

test("acceptance 8: a signed-out browser shows a shared list without edit controls", async ({
  page,
  secondPage,
  account,
}) => {
  await secondPage.goto(await shareSamplePack(page, account));

  await expect(secondPage.getByRole("heading", { name: "Sierra loop" })).toBeVisible();
  await expect(secondPage.getByRole("listitem").filter({ hasText: "Solo Mid tent" })).toContainText(
    "720 g",
  );
  await expect(secondPage.getByRole("region", { name: "Weights" })).toContainText("2.87 kg");
  await expect(
    secondPage.locator("button, input, select, textarea, form, [contenteditable]"),
  ).toHaveCount(0);
});

test("the public page has no accessibility violation", async ({ page, secondPage, account }) => {
  await secondPage.goto(await shareSamplePack(page, account));

  await secondPage.evaluate(axe.source);
  const { violations } = await secondPage.evaluate(() => window.axe.run());

  expect(violations).toEqual([]);
});

test("Stop sharing makes the link unavailable", async ({ page, secondPage, account }) => {
  const url = await shareSamplePack(page, account);

  await stopSharing(page);
  await pressButton(page, "Close");

  await secondPage.goto(url);
  await expect(secondPage.getByRole("heading", { name: "List not available" })).toBeVisible();
  expect(await account.listRecords("pack")).toMatchObject([{ shareSlug: null }]);
});

for (const deviceScaleFactor of [1, 2.625, 3]) {
  test.describe(`at pixel ratio ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test("the summary card is a PNG of 1080 × 1920", async ({ page, account }) => {
      await shareSamplePack(page, account);
      await pressButton(page, /^Summary card/);

      const download = await downloadCard(page, "Share");

      expect(await readPngSize(await download.path())).toEqual({ width: 1080, height: 1920 });
    });
  });
}
