import { MONACO_LANDMARKS } from "@/dev/fakes/monacoLandmarks";
import { toPlaceParams } from "@/src/features/place/utils/placeParams";

import { captureScreen } from "./captureScreen";
import { test } from "../e2e/support/fixtures";

const CASINO_PATH = `/route-preview?${new URLSearchParams(toPlaceParams(MONACO_LANDMARKS[0].place))}`;

test("route preview errors", async ({ page, openApp }) => {
  await openApp({ path: CASINO_PATH });
  await page.getByTestId("route-row").first().waitFor();
  // The page exposes no classes, so the simulated errors are copies of a real RouteError.
  await page.evaluate(async () => {
    const { router } = wanderglyph.services;
    const request = { origin: { lat: 0, lon: 0 }, destination: { lat: 50, lon: 0 }, mode: "walk" };
    globalThis.routeError = await router.findRoutes(request).catch((error) => error);
    router.findRoutes = () => Promise.reject(globalThis.routeError);
  });

  const errors = [
    ["noRoadNearby", "No road nearby", "no-road"],
    ["noRoute", "No route found", "no-route"],
    ["tooFar", "too far to go this way", "too-far"],
    ["timeout", "This is taking too long", "timeout"],
    ["invalidMapData", "The road data", "invalid-data"],
  ];
  for (const [index, [code, title, name]] of errors.entries()) {
    await page.evaluate((code) => (globalThis.routeError.code = code), code);
    await page.getByRole("radio", { name: index % 2 === 0 ? "Walk" : "Cycle" }).click();
    await page.getByText(title).waitFor();
    await captureScreen(page, `route-preview-${name}`);
  }
});

test("route preview before the first fix", async ({ page, openApp }) => {
  await openApp();
  await page.evaluate((path) => {
    wanderglyph.location.setConditions({ hasSignal: false });
    wanderglyph.locationPipeline.lastFix.setState(null);
    wanderglyph.router.push(path);
  }, CASINO_PATH);
  await page.getByText("Finding your position").waitFor();
  await captureScreen(page, "route-preview-waiting");
});
