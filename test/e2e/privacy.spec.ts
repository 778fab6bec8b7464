import type { Request } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { leaveRoute, pressStart, travelRoute } from "./support/navigation";
import { pressButton } from "./support/pressButton";
import { previewRouteTo } from "./support/search";

/** Each pattern leaves no room for a coordinate, search text or identifier. */
const MAP_DATA_PATH_PATTERNS = [
  /^\/(manifest|style|skins\/catalog)\.json$/,
  /^\/tiles\/coverage\.geojson$/,
  /^\/tiles\/(\d|1[0-4])\/\d+\/\d+\.pbf$/,
  /^\/(routing|places)\/[0-9a-f]{16}\/(\d|1[0-3])\/\d+\/\d+\.bin$/,
  /^\/index\/[0-9a-f]{16}\/(display|routing|places)\/\d\/\d+\/\d+\.bin$/,
  /^\/skins\/[a-z]+\/\d+\/[\w./-]+\.jpg$/,
];
/** What a phone reads from its own bundle, and the preview from its server. */
const BUNDLED_PATH_PATTERN = /^\/($|_expo\/|assets\/|maplibre\/|skins\/)/;

function isRequestAllowed(request: Request): boolean {
  const { origin, pathname, search, protocol } = new URL(request.url());
  if (protocol === "blob:" || protocol === "data:") return true;
  if (origin === process.env.E2E_PREVIEW_URL) return BUNDLED_PATH_PATTERN.test(pathname);
  return (
    origin === process.env.E2E_MAP_DATA_URL &&
    request.method() === "GET" &&
    search === "" &&
    MAP_DATA_PATH_PATTERNS.some((pattern) => pattern.test(pathname)) &&
    !Object.keys(request.headers()).some((name) => /^(authorization|cookie|x-)/.test(name))
  );
}

test("a whole trip requests only static files from the map data origin", async ({
  page,
  context,
  openApp,
}) => {
  const requests: Request[] = [];
  context.on("request", (request) => requests.push(request));
  await openApp({ settings: { fogEnabled: true } });

  await pressButton(page, "Where to?");
  await previewRouteTo(page, "Casino de Monte Carlo");
  await pressStart(page);
  const firstRouteId = await page.evaluate(() => wanderglyph.navigation.trip.getState().route.id);
  await leaveRoute(page);
  await page.waitForFunction(
    (routeId) => wanderglyph.navigation.trip.getState().route.id !== routeId,
    firstRouteId,
  );
  await travelRoute(page, { speedMps: 12 });
  await expect(page.getByTestId("arrival-sheet")).toBeVisible();

  const urls = requests.map((request) => request.url());
  for (const directory of ["tiles", "routing", "places"]) {
    expect(urls).toContainEqual(
      expect.stringContaining(`${process.env.E2E_MAP_DATA_URL}/${directory}/`),
    );
  }
  expect(
    requests.filter((request) => !isRequestAllowed(request)).map((request) => request.url()),
  ).toEqual([]);
});
