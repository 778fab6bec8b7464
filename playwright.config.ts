import { defineConfig } from "@playwright/test";

import { getChromiumLaunchOptions } from "./tools/shared/chromium";

export default defineConfig({
  testDir: "test/e2e",
  globalSetup: "./test/e2e/support/globalSetup.ts",
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // Software WebGL uses several cores per page.
  workers: "50%",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    viewport: { width: 402, height: 874 },
    locale: "en-IE",
    timezoneId: "Europe/Monaco",
    reducedMotion: "reduce",
    screenshot: "only-on-failure",
    launchOptions: getChromiumLaunchOptions(),
  },
});
