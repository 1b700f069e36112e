export function pressButton(page, name) {
  return page.getByRole("button", { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

export function chooseOption(page, name) {
  return page.getByRole("radio", { name, exact: true }).click();
}

export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByRole("textbox", { name: label }).fill(value);
  }
}

export async function requestSignInCode(page, email) {
  await page.goto("/");
  await fillFields(page, { "Email address": email });
  await pressButton(page, "Email me a code");
  await page.getByText("Check your email").waitFor();
}

export async function signInByEmail(page, server, email) {
  await requestSignInCode(page, email);
  await fillFields(page, { "Sign-in code": server.mailer.getLastCode(email) });
}
