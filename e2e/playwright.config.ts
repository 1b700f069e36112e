import { defineConfig } from "@playwright/test";
import { findChromiumPath } from "./support/chromium";

export default defineConfig({
  outputDir: "../test-results",
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { executablePath: findChromiumPath() },
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "browser", testDir: "browser" },
    { name: "screenshots-390x844", testDir: "screenshots", use: { deviceScaleFactor: 2 } },
    {
      name: "screenshots-320x640",
      testDir: "screenshots",
      use: { deviceScaleFactor: 2, viewport: { width: 320, height: 640 } },
    },
  ],
});
