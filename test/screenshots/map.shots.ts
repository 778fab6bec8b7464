import { captureScreen } from "./captureScreen";
import { expect, test } from "../e2e/support/fixtures";
import { getCamera } from "../e2e/support/map";
import { getOfflineChip, setFlightMode } from "../e2e/support/offline";
import { openSkinPicker, selectPickerOption } from "../e2e/support/skinPicker";

test("map and skin picker", async ({ page, openApp }) => {
  await openApp();
  await expect.poll(async () => (await getCamera(page)).zoom).toBeGreaterThan(15);
  await captureScreen(page, "map");

  await openSkinPicker(page);
  await selectPickerOption(page, "Sketch skin");
  await captureScreen(page, "skin-picker");
});

test("map with location denied", async ({ page, openApp }) => {
  await openApp({ permission: "denied" });
  await expect(page.getByText("Location is off")).toBeVisible();
  await captureScreen(page, "map-location-denied");

  await setFlightMode(page, true);
  await page.evaluate(() => wanderglyph.mainMap.moveCamera({ bearing: 30 }));
  await getOfflineChip(page).waitFor();
  await captureScreen(page, "map-all-controls");
});

test("skin download", async ({ page, openApp }) => {
  const card = page.getByRole("radio", { name: /^Patchwork skin/ });
  const heldRoutes = [];
  await page.route("**/skins/patchwork/**/*.ttf", (route) => void heldRoutes.push(route));
  await openApp();
  await openSkinPicker(page);
  await card.scrollIntoViewIfNeeded();
  await captureScreen(page, "skin-picker-not-downloaded");

  await card.click();
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
  await captureScreen(page, "skin-picker-downloading");

  await heldRoutes[0].abort();
  await expect(card).toHaveAccessibleName(/failed/);
  await captureScreen(page, "skin-picker-download-failed");
});
