import type { Page } from "@playwright/test";

import { captureScreen } from "./captureScreen";
import { test } from "../e2e/support/fixtures";
import { getPreviewOptions, pressStart } from "../e2e/support/navigation";

const CASINO = { lat: 43.7392, lon: 7.4281 };

async function walkToCasino(page: Page) {
  await page.getByText(/explored/).waitFor();
  await page.evaluate(async (destination) => {
    const { location, services } = wanderglyph;
    const origin = location.state.getState().position;
    const [route] = await services.router.findRoutes({ origin, destination, mode: "walk" });
    await location.travelLine(route.geometry, { speedMps: 5, timeScale: Infinity });
  }, CASINO);
}

async function captureAtZoom(page: Page, zoom: number) {
  await page.evaluate((zoom) => wanderglyph.mainMap.moveCamera({ zoom }), zoom);
  await page.waitForTimeout(500);
  await captureScreen(page, `fog-zoom-${zoom}`);
}

test("fog after a walk", async ({ page, openApp }) => {
  await openApp({ settings: { fogEnabled: true } });
  await page.getByText(/explored/).waitFor();
  await captureScreen(page, "fog-first-fix");

  await walkToCasino(page);
  for (const zoom of [16, 14, 12]) await captureAtZoom(page, zoom);
});

test("fog over a long journey", async ({ page, openApp }) => {
  await openApp({ settings: { fogEnabled: true } });
  await page.getByText(/explored/).waitFor();
  await page.evaluate(() => wanderglyph.loadDemoJourney());

  for (const zoom of [13, 8, 3]) await captureAtZoom(page, zoom);
});

test("thin fog", async ({ page, openApp }) => {
  await openApp(getPreviewOptions("walk", { fogEnabled: true }));
  await page.getByTestId("route-row").first().waitFor();
  await captureScreen(page, "fog-route-preview");

  await pressStart(page);
  await captureScreen(page, "fog-navigation");
});
