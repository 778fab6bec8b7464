import { MONACO_LANDMARKS } from "@/dev/fakes/monacoLandmarks";
import { toPlaceParams } from "@/src/features/place/utils/placeParams";

import { captureScreen, captureWithText } from "./captureScreen";
import { test } from "../e2e/support/fixtures";
import { waitForMapIdle } from "../e2e/support/map";
import { pressButton } from "../e2e/support/pressButton";

const CASINO = MONACO_LANDMARKS[0].place;
const CASINO_QUERY = new URLSearchParams(toPlaceParams(CASINO));

function replaceRoute(page, href) {
  return page.evaluate((href) => wanderglyph.router.replace(href), href);
}

test("search", async ({ page, openApp }) => {
  await openApp();
  await waitForMapIdle(page);
  await pressButton(page, "Where to?");
  const field = page.getByRole("searchbox");
  await captureWithText(page, "Find your next stop", "search-intro");

  await field.fill("casino");
  await pressButton(page, /^Casino de Monte Carlo/);
  await captureWithText(page, /^Picture:/, "place");
  await pressButton(page, "Save");
  await pressButton(page, "Close");
  await captureWithText(page, /first$/, "search-results");

  await pressButton(page, "Cash machine");
  await captureWithText(page, "Nearest first", "search-category");
  await pressButton(page, "Show on map");
  await captureScreen(page, "search-map");
  await pressButton(page, "Back");
  await pressButton(page, "Clear search");
  await captureWithText(page, "Saved places", "search-suggestions");

  await page.evaluate(() => wanderglyph.network.isFlightMode.setState(true));
  await field.fill("qqxxzz");
  await captureWithText(page, "No places found", "search-empty-offline");

  await page.evaluate(() => {
    wanderglyph.services.placeSearch.searchPlaces = () => Promise.reject(new Error("simulated"));
  });
  await field.fill("casino");
  await captureWithText(page, "Search unavailable", "search-error");

  await page.evaluate(() => {
    wanderglyph.services.placeSearch.searchPlaces = () => new Promise(() => {});
  });
  await pressButton(page, "Retry");
  await captureWithText(page, "Searching", "search-loading");
});

test("place sheet", async ({ page, openApp }) => {
  await openApp({ path: "/place?lat=43.7384&lon=7.4246" });
  await captureWithText(page, /^Near /, "place-dropped-pin");

  const params = toPlaceParams({
    ...CASINO,
    kbId: undefined,
    openingHours: "Mo-Fr 10:00-13:00,14:00-23:00; Sa,Su 14:00-04:00",
    phone: "+377 00 00 00 00",
    website: "https://www.example.org/casino",
  });
  await replaceRoute(page, `/place?${new URLSearchParams(params)}`);
  await captureWithText(page, "example.org", "place-contact");

  await replaceRoute(page, "/place?lat=north");
  await captureWithText(page, "This link", "place-invalid-link");
});

test("route preview", async ({ page, openApp }) => {
  await openApp({ path: `/route-preview?${CASINO_QUERY}` });
  await captureWithText(page, /arrive/, "route-preview-drive");
  await page.getByRole("radio", { name: "Cycle" }).click();
  // A click scrolls the row into view, which would displace a sheet that is still growing.
  await page.getByTestId("route-row").nth(1).waitFor();
  await waitForMapIdle(page);
  await page.getByTestId("route-row").last().click();
  await captureScreen(page, "route-preview-cycle");

  await page.evaluate(() => {
    wanderglyph.services.router.findRoutes = () => new Promise(() => {});
  });
  await page.getByRole("radio", { name: "Walk" }).click();
  await captureWithText(page, "Finding routes", "route-preview-loading");
});

test("route preview outside the map data", async ({ page, openApp }) => {
  await openApp({ path: "/route-preview?lat=43.9&lon=7.9" });
  await captureWithText(page, "Outside the mapped area", "route-preview-outside");
});

test("route preview without a connection", async ({ page, openApp }) => {
  await openApp({ path: `/route-preview?${CASINO_QUERY}`, devOptions: { startsOffline: true } });
  await captureWithText(page, "No connection", "route-preview-no-connection");
});

test("route preview without location", async ({ page, openApp }) => {
  const path = `/route-preview?${CASINO_QUERY}&originLat=43.7343&originLon=7.4196`;
  await openApp({ path, permission: "denied" });
  await captureWithText(page, /arrive/, "route-preview-denied");

  await pressButton(page, "Change starting point");
  await captureWithText(page, "Where will you set off?", "route-preview-choose-origin");
});
