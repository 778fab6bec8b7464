import type { Page } from "@playwright/test";

import { SAMPLE_POSITION } from "@/dev/location/createSimulatedLocation";
import type { LatLon } from "@/src/types/geo.types";
import { offsetPosition, toCoordinate } from "@/src/utils/geo/spherical";

import { expect, test } from "./support/fixtures";
import { getOverlayFeatures } from "./support/map";
import { pressButton } from "./support/pressButton";
import { getFogOpacityAt } from "../support/getFogOpacityAt";

async function getFogOpacity(page: Page, position: LatLon) {
  return getFogOpacityAt({ features: await getOverlayFeatures(page, "fog") }, position);
}

async function getExploredAreaKm2(page: Page) {
  return parseFloat(await page.getByText(/km² explored/).innerText());
}

test("acceptance 8: a 300 m walk clears the fog and increases the explored area", async ({
  page,
  openApp,
}) => {
  const path = [0, 150, 300].map((distanceM) => offsetPosition(SAMPLE_POSITION, 90, distanceM));
  await openApp({ settings: { fogEnabled: true } });
  await expect.poll(() => getFogOpacity(page, path[2])).toBeGreaterThan(0.5);
  const initialAreaKm2 = await getExploredAreaKm2(page);

  await page.evaluate(
    (line) => wanderglyph.location.travelLine(line, { speedMps: 2, timeScale: Infinity }),
    path.map(toCoordinate),
  );

  for (const position of path) await expect.poll(() => getFogOpacity(page, position)).toBe(0);
  await expect.poll(() => getExploredAreaKm2(page)).toBeGreaterThan(initialAreaKm2);
});

test("the Map's fog button removes the fog and turns the setting off", async ({
  page,
  openApp,
}) => {
  await openApp({ settings: { fogEnabled: true } });
  await expect.poll(() => getOverlayFeatures(page, "fog")).not.toEqual([]);

  await pressButton(page, "Fog of war");

  await expect.poll(() => getOverlayFeatures(page, "fog")).toEqual([]);
  expect(await page.evaluate(() => wanderglyph.services.settings.getState().fogEnabled)).toBe(
    false,
  );
});
