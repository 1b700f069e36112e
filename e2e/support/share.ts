import { pressButton } from "./actions";

/** Returns the link on the open Share sheet, once it appears. */
export function readShareUrl(page) {
  return page.getByText(/\/public\/\w{10}$/).innerText();
}

export async function stopSharing(page) {
  await pressButton(page, "Stop sharing");
  await pressButton(page.getByRole("dialog").filter({ hasText: "for everyone" }), "Stop sharing");
  await page.getByText("Sharing stopped").waitFor();
}

/** Presses `buttonName` on the Summary card screen, and returns the preview's download of the PNG. */
export async function downloadCard(page, buttonName) {
  const download = page.waitForEvent("download");
  await pressButton(page, buttonName);
  return download;
}
