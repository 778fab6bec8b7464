import path from "node:path";

import { captureScreen } from "./captureScreen";
import { expect, test } from "../e2e/support/fixtures";

const HELP = { path: "/widget-help", position: { lat: 43.7347, lon: 7.4217 } };

const waitForWidget = (page, name) =>
  expect(page.getByTestId("widget-medium")).toHaveAccessibleName(name, { timeout: 60_000 });

test("widget help", async ({ page, openApp }) => {
  await openApp(HELP);
  await waitForWidget(page, /Coast/);
  await captureScreen(page, "widget-help");
  // The sources of the previews in Android's widget picker.
  for (const size of ["small", "medium"]) {
    await page.getByTestId(`widget-${size}`).screenshot({
      path: path.join(
        process.env.SCREENSHOT_DIRECTORY ?? "",
        `widget-${size}.${test.info().project.name}.png`,
      ),
    });
  }

  await page.getByText("Drawn on your phone").scrollIntoViewIfNeeded();
  await captureScreen(page, "widget-help-steps");
});

for (const skinId of ["neon", "voxel"]) {
  test(`widget in the ${skinId} skin`, async ({ page, openApp }) => {
    await openApp({ ...HELP, settings: { activeSkinId: skinId } });
    await waitForWidget(page, /^Map of/);
    await captureScreen(page, `widget-${skinId}`);
  });
}

test("widget with fog", async ({ page, openApp }) => {
  await openApp({ ...HELP, settings: { fogEnabled: true } });
  await waitForWidget(page, /^Map of/);
  await captureScreen(page, "widget-fog");
});

test("widget with location denied", async ({ page, openApp }) => {
  await openApp({ ...HELP, permission: "denied" });
  await waitForWidget(page, /^Location is off/);
  await captureScreen(page, "widget-location-off");
});

test("widget without tiles", async ({ page, openApp }) => {
  await openApp({ ...HELP, devOptions: { startsOffline: true } });
  await page.getByText("Couldn’t draw the map").waitFor();
  await captureScreen(page, "widget-no-position");
});

test("widget while drawing", async ({ page, openApp }) => {
  await openApp({ path: "/settings" });
  await page.getByRole("heading", { name: "Settings" }).waitFor();
  await page.evaluate(() => {
    wanderglyph.services.homeWidget.renderSnapshot = () => new Promise(() => undefined);
    wanderglyph.router.push("/widget-help");
  });
  await page.getByText("Drawing your map…").waitFor();
  await captureScreen(page, "widget-drawing");
});
