import { fillFields, pressButton, requestSignInCode } from "../support/actions";
import { generateEmail, test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";

test("sign-in", async ({ page, server }) => {
  const email = generateEmail();
  await page.goto("/");
  await captureScreen(page, "sign-in", "Email me a code");
  await pressButton(page, "Email me a code");
  await captureScreen(page, "sign-in-invalid", "Enter an email address");
  await requestSignInCode(page, email);
  const code = server.mailer.getLastCode(email);
  await fillFields(page, { "Sign-in code": code === "123456" ? "654321" : "123456" });
  await captureScreen(page, "sign-in-code-wrong", "That code is wrong");
  await fillFields(page, { "Sign-in code": code });
  await captureScreen(page, "first-run", "Choose your units");
});

test("unknown link", async ({ page, account }) => {
  await account.openApp(page, "/unknown");
  await captureScreen(page, "not-found", "Page not found");
});

test("deleted account", async ({ page, account }) => {
  await account.openApp(page, "/settings");
  await pressButton(page, "Delete account");
  await pressButton(page, "Delete everything");
  await captureScreen(page, "sign-in-account-deleted", "Your account has been deleted");
});
