import { expect, test } from "./support/fixtures";
import {
  countRenderedFeatures,
  getMapHandle,
  getOverlayFeatures,
  waitForMapIdle,
} from "./support/map";
import {
  getPreviewOptions,
  leaveRoute,
  pressStart,
  recordSessionStates,
} from "./support/navigation";
import {
  downloadRegion,
  dragCorner,
  getOfflineChip,
  getRegionCard,
  getSelectorPath,
  MONACO_AREA,
  setFlightMode,
} from "./support/offline";
import { pressButton } from "./support/pressButton";
import { previewRouteTo } from "./support/search";

/** Aborts every request to the map data host, and returns the list that collects their URLs. */
async function blockMapData(page) {
  const requestedUrls = [];
  await page.context().route(`${process.env.E2E_MAP_DATA_URL}/**`, (route) => {
    requestedUrls.push(route.request().url());
    return route.abort();
  });
  return requestedUrls;
}

async function moveCamera(page, center) {
  const map = await getMapHandle(page);
  await map.evaluate((map, center) => void map.jumpTo({ center, zoom: 16 }), center);
  await waitForMapIdle(page);
}

test("acceptance 6: in flight mode, tiles render inside a ready region with no Offline chip", async ({
  page,
  openApp,
}) => {
  await openApp({ path: "/offline" });
  await downloadRegion(page, "Monaco", MONACO_AREA);
  const requestedUrls = await blockMapData(page);

  await page.addInitScript(() => void (wanderglyphDevOptions.startsOffline = true));
  await page.goto(process.env.E2E_PREVIEW_URL);
  await expect.poll(() => countRenderedFeatures(page, "basemap")).toBeGreaterThan(100);
  await moveCamera(page, [7.434, 43.747]);

  expect(await countRenderedFeatures(page, "basemap")).toBeGreaterThan(100);
  await expect(getOfflineChip(page)).toBeHidden();
  await moveCamera(page, [7.26, 43.7]);
  await expect(getOfflineChip(page)).toBeVisible();
  expect(requestedUrls).toEqual([]);
});

test("acceptance 7: an area over 200,000 km² disables Download with the size message", async ({
  page,
  openApp,
}) => {
  await openApp({ path: getSelectorPath([3, 41, 12, 48]) });
  const downloadButton = page.getByRole("button", { name: "Download", exact: true });

  await expect(page.getByText("Too large: the limit is 200,000 km²")).toBeVisible();
  await expect(downloadButton).toBeDisabled();

  await dragCorner(page, "Top left corner", { x: 110, y: 150 });
  await dragCorner(page, "Bottom right corner", { x: -110, y: -110 });
  await expect(downloadButton).toBeEnabled();
});

test("with the map data blocked, a reloaded app searches, routes and reroutes in a region", async ({
  page,
  openApp,
}) => {
  await openApp({ path: "/offline", settings: getPreviewOptions("walk").settings });
  await downloadRegion(page, "Monaco", MONACO_AREA);
  await blockMapData(page);

  await page.goto(`${process.env.E2E_PREVIEW_URL}/search`);
  await previewRouteTo(page, "Casino de Monte Carlo");
  await pressStart(page);
  const states = await recordSessionStates(page);
  const routeFeatures = await getOverlayFeatures(page, "route");
  await leaveRoute(page);

  await expect.poll(() => states.jsonValue()).toEqual(["navigating", "rerouting", "navigating"]);
  await expect.poll(() => getOverlayFeatures(page, "route")).not.toEqual(routeFeatures);
});

test("the chip appears when the map data host refuses", async ({ page, openApp }) => {
  await blockMapData(page);
  await openApp();

  await expect(getOfflineChip(page)).toBeVisible();
});

test("the chip proposes the view, which downloads once the connection is back", async ({
  page,
  openApp,
}) => {
  await openApp();
  await expect.poll(() => countRenderedFeatures(page, "basemap")).toBeGreaterThan(100);
  await expect(getOfflineChip(page)).toBeHidden();
  await setFlightMode(page, true);

  await getOfflineChip(page).click();
  await pressButton(page, "Download this area");
  await pressButton(page, "Download when online");
  await expect(getRegionCard(page, "My region")).toContainText("Resumes when you’re online");
  await setFlightMode(page, false);
  await expect(getRegionCard(page, "My region")).toContainText("Ready");

  await setFlightMode(page, true);
  await page.getByRole("tab", { name: "Map" }).click();
  await expect(page.getByRole("button", { name: "Change skin" })).toBeVisible();
  await expect(getOfflineChip(page)).toBeHidden();
});

test("a double click on Download adds one region with the suggested name", async ({
  page,
  openApp,
}) => {
  await openApp({ path: getSelectorPath(MONACO_AREA) });
  await expect(page.getByRole("textbox", { name: "Region name" })).toHaveValue("Monaco");

  await page.getByRole("button", { name: "Download", exact: true }).dblclick();

  await expect(page.getByTestId("region-card")).toHaveText([/Monaco.*Ready/]);
});

test("Rename changes the name of a region", async ({ page, openApp }) => {
  await openApp();
  await downloadRegion(page, "Monaco", MONACO_AREA);

  await pressButton(page, "More options for Monaco");
  await pressButton(page, "Rename");
  await page.getByRole("textbox", { name: "Region name" }).fill("Riviera");
  await pressButton(page, "Save");

  await expect(getRegionCard(page, "Riviera")).toBeVisible();
});

test("Delete removes a region after a confirmation", async ({ page, openApp }) => {
  await openApp();
  await downloadRegion(page, "Riviera", MONACO_AREA);

  await pressButton(page, "More options for Riviera");
  await pressButton(page, "Delete");
  await expect(page.getByText("Delete Riviera?")).toBeVisible();
  // The two Delete buttons overlap, and `useDoubleTapGuard` ignores a second tap within 350 ms.
  await page.waitForTimeout(400);
  await pressButton(page, "Delete");
  await expect(page.getByText("No offline maps yet")).toBeVisible();
});
