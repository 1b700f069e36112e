import { fileURLToPath } from "node:url";

const OUTPUT_DIRECTORY = fileURLToPath(new URL("../../screenshots", import.meta.url));

/** Covers the search debounce and the list layout that follows a state change. */
const RENDER_DELAY_MS = 400;

/** An 80-character name, the longest that the app accepts. */
export const LONGEST_NAME =
  "Four-season expedition tunnel tent with extended vestibule and snow skirts, 2027";

/** Waits for `expectedText`, then writes `screenshots/<width>x<height>/<name>.png`. */
export async function captureScreen(page, name, expectedText) {
  await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(RENDER_DELAY_MS);
  const { width, height } = page.viewportSize();
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${width}x${height}/${name}.png` });
}
