import { captureScreen } from "./captureScreen";
import { expect, test } from "../e2e/support/fixtures";
import { getCamera } from "../e2e/support/map";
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
});
