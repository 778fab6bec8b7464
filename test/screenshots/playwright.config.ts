import { defineConfig } from "@playwright/test";

import e2eConfig from "../../playwright.config";
import type { DeviceOptions } from "../e2e/support/fixtures";

const LARGE_PHONE = { width: 402, height: 874 };
const SMALL_PHONE = { width: 320, height: 568 };

export default defineConfig<DeviceOptions>({
  ...e2eConfig,
  testDir: ".",
  testMatch: "*.shots.ts",
  globalSetup: "../e2e/support/globalSetup.ts",
  use: { ...e2eConfig.use, deviceScaleFactor: 2, fontScale: 1, actionTimeout: 60_000 },
  projects: [
    { name: "light", use: { viewport: LARGE_PHONE, colorScheme: "light" } },
    { name: "dark", use: { viewport: LARGE_PHONE, colorScheme: "dark" } },
    { name: "small", use: { viewport: SMALL_PHONE, colorScheme: "light" } },
    { name: "small-dark", use: { viewport: SMALL_PHONE, colorScheme: "dark" } },
    { name: "large-text", use: { viewport: LARGE_PHONE, colorScheme: "light", fontScale: 2 } },
    { name: "small-large-text", use: { viewport: SMALL_PHONE, colorScheme: "dark", fontScale: 2 } },
  ],
});
