import { captureScreen } from "./captureScreen";
import { test } from "../e2e/support/fixtures";
import { getPreviewOptions, leaveRoute, pressStart, travelRoute } from "../e2e/support/navigation";

const SKETCH_SETTINGS = { activeSkinId: "sketch", activeLookId: "sketch-notebook" };

test("guidance and arrival", async ({ page, openApp }) => {
  await openApp(getPreviewOptions("drive"));
  await pressStart(page);
  await travelRoute(page, { speedMps: 8, distanceM: 90 });
  await captureScreen(page, "navigation");

  await page.getByRole("button", { name: "Show whole route" }).click();
  await captureScreen(page, "navigation-overview");

  await page.getByRole("button", { name: "Recentre" }).click();
  await page.getByRole("button", { name: "Change skin" }).click();
  await captureScreen(page, "navigation-skin-picker", { allowsTruncation: true });

  await page.getByRole("button", { name: "Close" }).click();
  await travelRoute(page, { speedMps: 8 });
  await page.getByTestId("arrival-sheet").waitFor();
  await captureScreen(page, "navigation-arrival");
});

test("following turn", async ({ page, openApp }) => {
  await openApp(getPreviewOptions("cycle", SKETCH_SETTINGS));
  await pressStart(page);
  await travelRoute(page, { speedMps: 5, distanceM: 850 });
  await captureScreen(page, "navigation-sketch");
});

test("background location", async ({ page, openApp }) => {
  await openApp(getPreviewOptions("walk", { hasAskedBackgroundLocation: false }));
  await pressStart(page);
  await page.getByRole("button", { name: "Not now" }).waitFor();
  await captureScreen(page, "navigation-background-location");
});

test("impaired guidance", async ({ page, openApp }) => {
  await openApp(getPreviewOptions("walk", { voice: false }));
  await page.getByTestId("route-row").first().waitFor();
  await page.evaluate(() => wanderglyph.location.setConditions({ hasSignal: false }));
  await pressStart(page);
  await captureScreen(page, "navigation-waiting-for-gps");

  await page.evaluate(() => wanderglyph.location.setConditions({ hasSignal: true }));
  await travelRoute(page, { speedMps: 1.5, distanceM: 120 });
  await page.evaluate(() => wanderglyph.location.setConditions({ hasSignal: false }));
  await page.getByText("Weak GPS signal").waitFor();
  await captureScreen(page, "navigation-weak-signal");

  await page.evaluate(() => {
    wanderglyph.location.setConditions({ hasSignal: true });
    wanderglyph.services.router.findRoutes = () =>
      new Promise((_, reject) => (globalThis.rejectReroute = reject));
  });
  await leaveRoute(page);
  await captureScreen(page, "navigation-rerouting");

  await page.evaluate(() => globalThis.rejectReroute(new Error("Offline")));
  await captureScreen(page, "navigation-no-connection");

  await page.evaluate(() => {
    wanderglyph.location.setConditions({ permission: "denied" });
    return wanderglyph.locationPipeline.refreshPermissions();
  });
  await captureScreen(page, "navigation-location-off");
});
