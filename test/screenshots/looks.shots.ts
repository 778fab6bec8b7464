import type { Page } from "@playwright/test";

import { resolveLooks } from "@/tools/skins/build/resolveLooks";
import { BUNDLED_DEFINITIONS } from "@/tools/skins/definitions";

import { captureScreen } from "./captureScreen";
import { expect, test } from "../e2e/support/fixtures";
import { getCamera, getSpriteUrl } from "../e2e/support/map";
import { getPreviewOptions, pressStart, travelRoute } from "../e2e/support/navigation";

async function captureLook(page: Page, activeSkinId: string, activeLookId: string) {
  await page.evaluate((settings) => wanderglyph.services.settings.updateSettings(settings), {
    activeSkinId,
    activeLookId,
  });
  await expect.poll(() => getSpriteUrl(page)).toContain(activeLookId);
  await captureScreen(page, `look-${activeLookId}`);
}

for (const skin of BUNDLED_DEFINITIONS) {
  test(`looks of ${skin.id}`, async ({ page, openApp }) => {
    await openApp({ path: "/paywall", settings: { activeSkinId: skin.id } });
    await page.getByRole("button", { name: /^Buy lifetime/ }).click();
    await expect.poll(async () => (await getCamera(page)).zoom).toBeGreaterThan(15);

    for (const { metadata } of resolveLooks(skin)) await captureLook(page, skin.id, metadata.id);
  });

  test(`trip controls of ${skin.id}`, async ({ page, openApp }) => {
    await openApp(getPreviewOptions("cycle", { activeSkinId: skin.id }));
    await page.getByTestId("route-row").first().waitFor();
    await captureScreen(page, `skin-${skin.id}-route-preview`);

    await pressStart(page);
    await travelRoute(page, { speedMps: 5, distanceM: 300 });
    await captureScreen(page, `skin-${skin.id}-navigation`);
  });
}
