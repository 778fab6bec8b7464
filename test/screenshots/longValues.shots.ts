import { toPlaceParams } from "@/src/features/place/utils/placeParams";

import { captureScreen, captureWithText } from "./captureScreen";
import { test } from "../e2e/support/fixtures";
import { getPreviewOptions, pressStart, travelRoute } from "../e2e/support/navigation";
import { downloadRegion, getSelectorPath, MONACO_AREA } from "../e2e/support/offline";
import { pressButton } from "../e2e/support/pressButton";

const IMPERIAL = { units: "imperial" } as const;
const LONG_STREET_NAME = "Boulevard du Maréchal de Lattre de Tassigny";
const LONG_PLACE = {
  id: "way/1",
  name: "Musée d’Anthropologie Préhistorique et Jardin Exotique de Monaco",
  category: "museum",
  address: `56 bis ${LONG_STREET_NAME}, Roquebrune-Cap-Martin`,
  lat: 43.7392,
  lon: 7.4281,
};
const LONG_PLACE_QUERY = new URLSearchParams(toPlaceParams(LONG_PLACE));

// The preview's expo-localization reads the 12-hour setting, with its longer times, from here.
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    const { resolvedOptions } = Intl.DateTimeFormat.prototype;
    Intl.DateTimeFormat.prototype.resolvedOptions = function () {
      return { ...resolvedOptions.call(this), hourCycle: "h12" };
    };
  }),
);

/** Keeps the geometry of real routes, and gives them the names and figures of a long drive. */
function lengthenRoutes(page) {
  return page.evaluate((streetName) => {
    const { router } = wanderglyph.services;
    const { findRoutes } = router;
    const scaleFigures = ({ distanceM, durationS }) => ({
      distanceM: distanceM * 900,
      durationS: durationS * 250,
    });
    router.findRoutes = async (request) =>
      (await findRoutes(request)).map((route) => ({
        ...route,
        ...scaleFigures(route),
        steps: route.steps.map((step) => ({ ...step, ...scaleFigures(step), streetName })),
        streetNames: [{ pointIndex: 0, name: streetName }],
      }));
  }, LONG_STREET_NAME);
}

test("long names in search", async ({ page, openApp }) => {
  await openApp({ path: "/search", settings: IMPERIAL });
  await page.getByRole("searchbox").waitFor();
  await page.evaluate((place) => {
    const places = [place, { ...place, id: "way/2", lat: 31, lon: 30 }];
    wanderglyph.services.placeSearch.searchPlaces = async () => ({ places, order: "relevance" });
  }, LONG_PLACE);
  await page.getByRole("searchbox").fill("anthropologie préhistorique et jardin exotique");
  await captureWithText(page, "2 places", "long-search");

  await pressButton(page, "Show on map");
  await captureScreen(page, "long-search-map", { allowsTruncation: true });
});

test("long names on a trip", async ({ page, openApp }) => {
  await openApp({ path: `/place?${LONG_PLACE_QUERY}`, settings: IMPERIAL });
  await captureWithText(page, LONG_PLACE.name, "long-place");

  await lengthenRoutes(page);
  await pressButton(page, "Directions");
  await page.getByTestId("route-row").first().waitFor();
  await captureScreen(page, "long-route-preview", { allowsTruncation: true });

  await pressStart(page);
  await travelRoute(page, { speedMps: 8, distanceM: 90 });
  await captureScreen(page, "long-navigation", { allowsTruncation: true });

  await travelRoute(page, { speedMps: 8 });
  await captureWithText(page, "You have arrived", "long-arrival");
});

test("imperial figures in the widest font", async ({ page, openApp }) => {
  await openApp(getPreviewOptions("walk", { ...IMPERIAL, activeSkinId: "neon" }));
  await pressStart(page);
  await travelRoute(page, { speedMps: 1.5, distanceM: 120 });
  await captureScreen(page, "long-navigation-figures");
});

test("long region name", async ({ page, openApp }) => {
  await openApp({ path: getSelectorPath([3, 41, 12, 48]), settings: IMPERIAL });
  await captureWithText(page, "Too large", "long-region-selector");

  await pressButton(page, "Close");
  await downloadRegion(page, "Provence-Alpes-Côte d’Azur with Monaco 2", MONACO_AREA);
  await captureWithText(page, "is ready to use offline", "long-region-toast");
  await page.getByRole("alert").waitFor({ state: "hidden" });
  await captureScreen(page, "long-region");

  await pressButton(page, /^More options/);
  await pressButton(page, "Delete");
  await captureScreen(page, "long-region-delete");
});

test("long journey totals", async ({ page, openApp }) => {
  await openApp({ path: "/settings", settings: IMPERIAL });
  await page.getByText("Wanderglyph Pro").waitFor();
  await page.evaluate(async () => {
    const { journey, loadDemoJourney, router } = wanderglyph;
    await loadDemoJourney();
    const overview = await journey.getOverview();
    const totals = { exploredAreaKm2: 3210, distanceM: 1.9e8, currentStreak: 365 };
    overview.totals = { ...totals, longestStreak: 1204 };
    Object.assign(overview.days[0], { distanceM: 1.9e6, countryCodes: ["BA", "GB", "CF"] });
    Object.assign(overview.countries.at(-1), { code: "BA", name: "Bosnia and Herzegovina" });
    journey.getOverview = async () => overview;
    router.navigate("/journey");
  });
  await page.getByRole("alert").waitFor({ state: "hidden" });
  await captureWithText(page, "Streak calendar", "long-journey");

  await pressButton(page, "See all history");
  await captureScreen(page, "long-journey-history");

  await pressButton(page, /Bosnia/);
  await captureWithText(page, "Export GPX", "long-journey-day");
});
