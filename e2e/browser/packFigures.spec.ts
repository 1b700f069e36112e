import { expect } from "@playwright/test";
import { buildPack } from "@tareline/core/test";
import { pressButton } from "../support/actions";
import { test } from "../support/fixtures";
import { buildSampleTrip } from "../support/sampleTrip";
import { readShareUrl } from "../support/share";

/** Each figure of the sample pack, as a pattern for its label followed by its weight. */
const EXPECTED_FIGURES = [
  ["Base( weight)?", "2.87 kg"],
  ["Total", "5.92 kg"],
  ["Worn", "655 g"],
  ["Food", "2.40 kg"],
  ["Sleep", "1.09 kg"],
  ["Pack", "860 g"],
  ["Shelter", "792 g"],
  ["Clothing", "710 g"],
  ["Cook", "70 g"],
];

/** The editor and the page have their unit switch between the base weight and its label. */
const SEPARATOR_PATTERN = "\\s*(kg\\s*lb\\s*)?";

async function expectFiguresInText(locator) {
  for (const [label, weight] of EXPECTED_FIGURES) {
    const weightPattern = weight.replace(" ", "\\s*");
    await expect(locator).toContainText(new RegExp(label + SEPARATOR_PATTERN + weightPattern));
  }
}

test("the editor, the public page, the card and Compare show the same figures", async ({
  page,
  secondPage,
  account,
}) => {
  const { trip, pack, records } = buildSampleTrip();
  await account.pushRecords(...records, buildPack(trip, { name: "Comfort" }));

  await account.openApp(page, `/packs/${pack.id}`);
  await pressButton(page, "Show all 6 categories");
  await expectFiguresInText(page.locator("body"));

  await pressButton(page, "Share");
  await secondPage.goto(await readShareUrl(page));
  await expectFiguresInText(secondPage.getByRole("region", { name: "Weights" }));

  await pressButton(page, /^Summary card/);
  await expectFiguresInText(page.getByRole("figure"));

  await page.goto(`/trips/${trip.id}/compare`);
  for (const [label, weight] of EXPECTED_FIGURES) {
    await expect(page.getByLabel(new RegExp(`^${pack.name}, ${label}, ${weight}`))).toBeVisible();
  }
});
