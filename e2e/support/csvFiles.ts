import { fileURLToPath } from "node:url";
import { pressButton } from "./actions";

const FIXTURE_DIRECTORY_URL = new URL("../../apps/mobile/test/fixtures/import/", import.meta.url);

export function getFixturePath(fileName) {
  return fileURLToPath(new URL(fileName, FIXTURE_DIRECTORY_URL));
}

export function buildCsvFile(lines, name = "gear.csv") {
  return { name, mimeType: "text/csv", buffer: Buffer.from(lines.join("\n")) };
}

/** Picks `file` on the import screen: a path, or the result of `buildCsvFile`. */
export async function pickFile(page, file) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, /^Choose (a|another) file$/);
  await (await fileChooser).setFiles(file);
}
