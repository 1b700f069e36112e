import { expect } from "@playwright/test";
import { chooseOption, fillFields, openTab, pressButton, signInByEmail } from "../support/actions";
import { generateEmail, test } from "../support/fixtures";

async function addTent(page) {
  await pressButton(page, "Add item");
  await fillFields(page, { Product: "Tent", Weight: "1200" });
  await chooseOption(page, "Shelter");
  await pressButton(page, "Save");
  await page.getByRole("button", { name: "Tent 1.20 kg" }).waitFor();
}

test("acceptance 1: a 1,200 g tent shows as 2.65 lb in imperial", async ({ page, server }) => {
  await signInByEmail(page, server, generateEmail());
  await pressButton(page, "Continue");
  await addTent(page);

  await openTab(page, "Settings");
  await chooseOption(page, "Imperial");
  await openTab(page, "Closet");

  await expect(page.getByRole("button", { name: "Tent 2.65 lb" })).toBeVisible();
});

test("an item survives a reload while the server is unreachable", async ({ page, account }) => {
  await account.openApp(page);
  await page.route("**/api/**", (route) => route.abort());
  await addTent(page);

  await page.reload();

  await expect(page.getByRole("button", { name: "Tent 1.20 kg" })).toBeVisible();
});

test("an item appears on a second device that signs in", async ({
  page,
  secondPage,
  server,
  account,
}) => {
  await account.openApp(page);
  await addTent(page);
  await expect.poll(() => account.listRecords("gearItem")).toHaveLength(1);

  await signInByEmail(secondPage, server, account.user.email);

  await expect(secondPage.getByRole("button", { name: "Tent 1.20 kg" })).toBeVisible();
});
