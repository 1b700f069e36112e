import { expect } from "@playwright/test";

/** Runs in the page: calls `methodName` of the IndexedDB store that backs the preview's storage. */
function queryStore({ methodName, key }) {
  return new Promise((resolve) => {
    indexedDB.open("keyval-store").onsuccess = ({ target }) => {
      const request = target.result.transaction("keyval").objectStore("keyval")[methodName](key);
      request.onsuccess = () => resolve(request.result);
    };
  });
}

/** Waits until the preview has stored a sync cursor, which it writes after the records. */
export async function waitForStoredCursor(page) {
  await expect
    .poll(() => page.evaluate(queryStore, { methodName: "getAllKeys" }))
    .toContainEqual(expect.stringMatching(/checkpoint$/));
}

async function readQueryCache(page) {
  const text = await page.evaluate(queryStore, { methodName: "get", key: "queryCache" });
  return JSON.parse(text ?? "{}");
}

/** Waits until the preview has stored both the products and the category statistics. */
export async function waitForStoredCatalog(page) {
  await expect.poll(() => readQueryCache(page)).toHaveProperty("clientState.queries.length", 2);
}
