import { SAMPLE_POSITION } from "@/dev/location/createSimulatedLocation";
import { getDistanceM } from "@/src/utils/geo/spherical";

import { expect, test } from "./support/fixtures";
import {
  countRenderedFeatures,
  getCamera,
  getMapHandle,
  getOverlayFeatures,
  getSpriteUrl,
  longPressMap,
  projectPosition,
  waitForMapIdle,
} from "./support/map";
import { pressButton } from "./support/pressButton";

const ATTRIBUTION = "© OpenMapTiles © OpenStreetMap";

async function getCameraDistanceM(page) {
  return getDistanceM((await getCamera(page)).center, SAMPLE_POSITION);
}

async function waitForStreetView(page) {
  await expect.poll(() => getCameraDistanceM(page)).toBeLessThan(5);
  await waitForMapIdle(page);
}

/** Returns a named place icon that no control covers. */
async function findPlaceIcon(page) {
  const handle = await getMapHandle(page);
  return handle.evaluate((map) => {
    const uncoveredArea = [
      [40, 200],
      [300, 650],
    ];
    const { geometry, properties } = map
      .queryRenderedFeatures(uncoveredArea, { layers: ["places-major", "places-minor"] })
      .find((feature) => feature.properties["name:latin"]);
    const [lon, lat] = geometry.coordinates;
    return { lat, lon, name: properties["name:latin"] };
  });
}

test("acceptance 1: a fresh install shows the position in the default skin, with no sign-in", async ({
  page,
  openApp,
}) => {
  await openApp({ permission: "undetermined", settings: { hasCompletedOnboarding: false } });

  await pressButton(page, "Use my location");
  await waitForStreetView(page);

  expect(await getSpriteUrl(page)).toContain("/coast/");
  expect(await countRenderedFeatures(page, "puck")).toBeGreaterThan(0);
  expect(await countRenderedFeatures(page, "basemap")).toBeGreaterThan(100);
  await expect(page.getByText(ATTRIBUTION)).toBeInViewport();
  await expect(page.getByText(/sign in|log in|password/i)).toHaveCount(0);
});

test("acceptance 11: with location denied, the world and a banner show, search works and Start is disabled", async ({
  page,
  openApp,
}) => {
  await openApp({ permission: "denied" });
  await expect(page.getByText("Location is off")).toBeVisible();
  await expect(page.getByRole("button", { name: "Open location settings" })).toBeVisible();
  await waitForMapIdle(page);

  expect((await getCamera(page)).zoom).toBeLessThan(3);
  expect(await countRenderedFeatures(page, "world")).toBeGreaterThan(0);
  expect(await getOverlayFeatures(page, "puck")).toEqual([]);

  await pressButton(page, "Where to?");
  await page.getByRole("searchbox").fill("Casino de Monte-Carlo");
  await page
    .getByRole("button", { name: /Casino de Monte.Carlo/i })
    .first()
    .click();
  await pressButton(page, "Directions");

  await expect(page.getByText("Turn on location to start navigation.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Start", exact: true })).toBeDisabled();
});

test("a long press drops a pin under the finger and opens the Place Sheet", async ({
  page,
  openApp,
}) => {
  await openApp();
  await waitForStreetView(page);
  const position = { lat: SAMPLE_POSITION.lat + 0.001, lon: SAMPLE_POSITION.lon };

  await longPressMap(page, await projectPosition(page, position));

  await expect(page.getByRole("button", { name: "Directions" })).toBeVisible();
  const [pin] = await getOverlayFeatures(page, "pin");
  const [lon, lat] = pin.geometry.coordinates;
  expect(getDistanceM({ lat, lon }, position)).toBeLessThan(3);
});

test("a press on a place icon opens that place", async ({ page, openApp }) => {
  await openApp();
  await waitForStreetView(page);
  const place = await findPlaceIcon(page);
  const { x, y } = await projectPosition(page, place);

  await page.mouse.click(x, y);

  await expect(page.getByRole("heading", { name: place.name })).toBeVisible();
});

test("Recentre returns to the user after a pan", async ({ page, openApp }) => {
  await openApp();
  await waitForStreetView(page);
  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.mouse.move(200, 500, { steps: 3 });
  await page.mouse.up();
  await expect.poll(() => getCameraDistanceM(page)).toBeGreaterThan(100);

  await pressButton(page, "Recentre");

  await expect.poll(() => getCameraDistanceM(page)).toBeLessThan(5);
});
