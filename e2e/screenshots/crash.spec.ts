import { pressButton } from "../support/actions";
import { test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";

/** Makes the next listing of the preview's storage keys throw. */
function failNextKeyListing() {
  const { getAllKeys } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.getAllKeys = () => {
    IDBObjectStore.prototype.getAllKeys = getAllKeys;
    throw new Error("Storage is unreadable");
  };
}

test("crash recovery", async ({ page, account }) => {
  await account.openApp(page);
  await page.addInitScript(failNextKeyListing);
  await page.reload();
  await captureScreen(page, "crash", "Something went wrong");
  await pressButton(page, "Try again");
  await page.getByText("No gear yet").waitFor();
});
