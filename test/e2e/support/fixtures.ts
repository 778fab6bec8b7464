import { test as base, expect, type Page } from "@playwright/test";

import type { DevOptions } from "@/dev/devOptions";
import type { SimulatedPermission } from "@/dev/location/createSimulatedLocation";
import type { Settings } from "@/src/services/types/settings.types";
import type { LatLon } from "@/src/types/geo.types";

import { emulateFontScale } from "./emulateFontScale";

export { expect };

export interface OpenAppOptions {
  path?: string;
  /** Stored before the first load only. By default the one-time prompts are done and fog is off. */
  settings?: Partial<Settings>;
  permission?: SimulatedPermission;
  position?: LatLon;
  devOptions?: Partial<DevOptions>;
}

export interface DeviceOptions {
  /** The system font scale: 2 is 200%. Null leaves the browser's own text layout. */
  fontScale: number | null;
}

const LARGE_PHONE_INSETS = { top: 62, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0 };

async function emulateSafeAreaInsets(page: Page) {
  const isSmallPhone = (page.viewportSize()?.height ?? 0) < 700;
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", {
    insets: isSmallPhone ? SMALL_PHONE_INSETS : LARGE_PHONE_INSETS,
  });
}

async function loadApp(page: Page, options: OpenAppOptions) {
  const { path = "/", permission = "granted", position } = options;
  const settings = {
    hasCompletedOnboarding: true,
    hasAskedBackgroundLocation: true,
    fogEnabled: false,
    ...options.settings,
  };
  const devOptions = {
    mapDataUrl: process.env.E2E_MAP_DATA_URL,
    isPanelVisible: false,
    ...options.devOptions,
  };

  await page.addInitScript(
    ({ devOptions, storedItems }) => {
      globalThis.wanderglyphDevOptions = devOptions;
      for (const [key, value] of Object.entries(storedItems)) {
        if (localStorage.getItem(key) === null) localStorage.setItem(key, JSON.stringify(value));
      }
    },
    {
      devOptions,
      storedItems: { "settings.v1": settings, "dev.location": { permission, position } },
    },
  );
  await page.goto(`${process.env.E2E_PREVIEW_URL}${path}`);
}

export const test = base.extend<
  DeviceOptions & { openApp: (options?: OpenAppOptions) => Promise<void> }
>({
  fontScale: [null, { option: true }],

  /** Fails the test when the page throws an uncaught error. */
  async openApp({ page, fontScale }, provideFixture) {
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    await emulateSafeAreaInsets(page);
    if (fontScale !== null) await emulateFontScale(page, fontScale);

    await provideFixture((options = {}) => loadApp(page, options));

    expect(pageErrors).toEqual([]);
  },
});
