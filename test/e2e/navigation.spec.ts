import { expect, test } from "./support/fixtures";
import { countRenderedFeatures, getOverlayFeatures, getSpriteUrl } from "./support/map";
import {
  getPreviewOptions,
  getSpokenTexts,
  leaveRoute,
  pressStart,
  recordSessionStates,
  travelRoute,
} from "./support/navigation";
import { pressButton } from "./support/pressButton";
import { previewRouteTo } from "./support/search";
import { switchSkin } from "./support/skinPicker";

test("acceptance 2: switching to the sketch skin on foot keeps the route, banner and ETA", async ({
  page,
  openApp,
}) => {
  await openApp(getPreviewOptions("walk"));
  await pressStart(page);
  const states = await recordSessionStates(page);
  const routeFeatures = await getOverlayFeatures(page, "route");
  const bannerText = await page.getByTestId("maneuver-banner").textContent();
  const timeLeftText = await page.getByLabel(/min left$/).textContent();

  await switchSkin(page, "Sketch");

  await expect.poll(() => getSpriteUrl(page)).toContain("sketch");
  await expect.poll(() => countRenderedFeatures(page, "route")).toBeGreaterThan(0);
  expect(await getOverlayFeatures(page, "route")).toEqual(routeFeatures);
  await expect(page.getByTestId("maneuver-banner")).toHaveText(bannerText);
  await expect(page.getByLabel(/min left$/)).toHaveText(timeLeftText);
  await expect(page.getByLabel(/^\d+:\d\d.* arrival$/)).toBeVisible();
  expect(await states.jsonValue()).toEqual(["navigating"]);
});

test("acceptance 4: Start on a cycle route from a result announces the first maneuver", async ({
  page,
  openApp,
}) => {
  await openApp({ path: "/search" });
  await previewRouteTo(page, "Casino de Monte Carlo");
  await page.getByRole("radio", { name: /^Cycle/ }).click();
  await expect(page.getByTestId("route-row").first()).toContainText(/\d k?m · arrive \d+:\d\d/);

  await pressStart(page);

  const { request, steps } = await page.evaluate(
    () => wanderglyph.navigation.trip.getState().route,
  );
  const [spokenText] = await getSpokenTexts(page);
  expect(request.mode).toBe("cycle");
  expect(spokenText.toLowerCase()).toContain(steps[1].instruction.toLowerCase());
});

test("acceptance 5: three fixes more than 40 m off the line reroute", async ({ page, openApp }) => {
  await openApp(getPreviewOptions("walk"));
  await pressStart(page);
  const states = await recordSessionStates(page);
  const routeFeatures = await getOverlayFeatures(page, "route");

  await leaveRoute(page);

  await expect.poll(() => states.jsonValue()).toEqual(["navigating", "rerouting", "navigating"]);
  await expect.poll(() => getOverlayFeatures(page, "route")).not.toEqual(routeFeatures);
  await expect.poll(() => countRenderedFeatures(page, "route")).toBeGreaterThan(0);
});

test("a drive that is resumed offline after a reload reaches its trip summary", async ({
  page,
  openApp,
}) => {
  await openApp(getPreviewOptions("drive"));
  await pressStart(page);
  // Database calls run in order, so the trip is stored when this one resolves.
  await page.evaluate(() => wanderglyph.services.database.waitUntilOpen());

  await openApp({ devOptions: { startsOffline: true } });
  await expect(page.getByTestId("maneuver-banner")).toBeVisible();
  await travelRoute(page, { speedMps: 12 });

  await expect(page.getByTestId("arrival-sheet")).toContainText("Drove from Rue Suffren Reymond");
  await pressButton(page, "Done");
  await expect(page.getByRole("tab", { name: "Map" })).toBeVisible();
  expect(await getOverlayFeatures(page, "route")).toEqual([]);
});
