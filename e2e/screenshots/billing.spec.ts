import { buildKit } from "@tareline/core/test";
import { pressButton } from "../support/actions";
import { test } from "../support/fixtures";
import { buildSampleTrip } from "../support/sampleTrip";
import { captureScreen } from "../support/screenshots";

function setBillingMode(page, mode) {
  return page.evaluate((value) => fakeBilling.setMode(value), mode);
}

test("purchase", async ({ page, account }) => {
  await account.pushRecords(...buildSampleTrip().records, buildKit());
  await account.openApp(page, "/settings");
  await captureScreen(page, "settings-free", "Free plan");
  await pressButton(page, "Upgrade");
  await captureScreen(page, "upgrade", "$19.99");
  await pressButton(page, "Restore purchase");
  await captureScreen(page, "upgrade-nothing-to-restore", "No purchase to restore");
  await setBillingMode(page, "cancel");
  await pressButton(page, "Subscribe");
  await captureScreen(page, "upgrade-cancelled", "Purchase cancelled");
  await setBillingMode(page, "fail");
  await pressButton(page, "Subscribe");
  await captureScreen(page, "upgrade-failed", "couldn’t complete");
  await setBillingMode(page, "succeed");
  await page.route("**/entitlement/receipts", (route) => route.abort(), { times: 1 });
  await pressButton(page, "Subscribe");
  await captureScreen(page, "upgrade-activation-pending", "Activate Pro");
  await pressButton(page, "Activate Pro");
  await captureScreen(page, "settings-pro", "Details");
  await page.goto("/upgrade");
  await captureScreen(page, "upgrade-already-pro", "You have Pro");
});

test("unavailable offers", async ({ page, account }) => {
  await account.openApp(page, "/settings");
  await page.getByText("Free plan").waitFor();
  await setBillingMode(page, "unreachable");
  await pressButton(page, "Upgrade");
  await captureScreen(page, "upgrade-offers-failed", "Couldn’t load prices");
  await setBillingMode(page, "noOffers");
  await page.evaluate(() => fakeBilling.setDelay(4000));
  await pressButton(page, "Try again");
  await captureScreen(page, "upgrade-loading", "Loading prices");
  await captureScreen(page, "upgrade-no-offers", "aren’t available yet");
  await page.context().setOffline(true);
  await captureScreen(page, "upgrade-offline", "needs a connection");
});
