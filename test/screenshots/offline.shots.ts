import { captureScreen } from "./captureScreen";
import { expect, test } from "../e2e/support/fixtures";
import { countRenderedFeatures } from "../e2e/support/map";
import {
  addRegion,
  downloadRegion,
  dragCorner,
  getOfflineChip,
  getRegionCard,
  getSelectorPath,
  MONACO_AREA,
  setFlightMode,
} from "../e2e/support/offline";

const DAY_MS = 86_400_000;

function setFreeSpace(page, freeSpace) {
  return page.evaluate((value) => wanderglyph.storage.freeSpaceOverride.setState(value), freeSpace);
}

function waitForToastsToEnd(page) {
  return expect(page.getByText(/is ready to use offline/)).toHaveCount(0, { timeout: 20_000 });
}

test("offline regions", async ({ page, openApp }) => {
  await openApp({ path: "/offline" });
  await page.getByText("No offline maps yet").waitFor();
  await captureScreen(page, "offline-empty");

  await downloadRegion(page, "Monaco-Ville", [7.421, 43.728, 7.429, 43.734]);
  await page.evaluate((durationMs) => wanderglyph.clock.advanceTime(durationMs), 100 * DAY_MS);
  await downloadRegion(page, "Port Hercule", [7.42, 43.732, 7.43, 43.738]);

  // The selector's request succeeds, and the download's do not.
  await page.route("**/manifest.json", (route) => route.abort());
  await page.route("**/manifest.json", (route) => route.continue(), { times: 1 });
  await addRegion(page, "Larvotto", [7.43, 43.742, 7.455, 43.76]);
  await expect(getRegionCard(page, "Larvotto")).toContainText("failed");
  await page.unroute("**/manifest.json");
  await page.route("**/tiles/14/*/*.pbf", () => undefined);
  await addRegion(page, "Côte d’Azur", [7.39, 43.71, 7.46, 43.76]);
  await page.getByRole("button", { name: "Pause Côte d’Azur" }).click();
  await addRegion(page, "Monaco", [7.405, 43.716, 7.445, 43.755]);
  await waitForToastsToEnd(page);
  await captureScreen(page, "offline");

  await page.getByRole("button", { name: "Resume Côte d’Azur" }).click();
  await captureScreen(page, "offline-queued");
  await setFreeSpace(page, 320_000_000);
  await page.getByRole("button", { name: "Pause Côte d’Azur" }).click();
  await page.getByRole("button", { name: "Pause Monaco", exact: true }).click();
  await page.getByRole("button", { name: "Resume Monaco", exact: true }).click();
  await expect(getRegionCard(page, "Monaco")).toContainText("Under 500 MB");
  await setFlightMode(page, true);
  await page.getByRole("button", { name: "Resume Côte d’Azur" }).click();
  await page.getByText("320 MB").waitFor();
  await captureScreen(page, "offline-paused");

  await page.getByRole("button", { name: "More options for Monaco-Ville" }).click();
  await captureScreen(page, "offline-menu");
  await page.getByRole("button", { name: "Rename" }).click();
  await captureScreen(page, "offline-rename");
  await page.getByRole("button", { name: "Cancel" }).click();
  await page.getByRole("button", { name: "More options for Monaco-Ville" }).click();
  await page.getByRole("button", { name: "Delete" }).click();

  await captureScreen(page, "offline-delete");
});

test("region selector", async ({ page, openApp }) => {
  await openApp({ path: getSelectorPath(MONACO_AREA) });
  const nameField = page.getByRole("textbox", { name: "Region name" });
  await expect(nameField).toHaveValue("Monaco");
  await captureScreen(page, "region-selector");

  await dragCorner(page, "Top left corner", { x: 50, y: 60 });
  await nameField.fill("");
  await setFreeSpace(page, 320_000_000);
  await page.getByText("No room").waitFor();
  await captureScreen(page, "region-selector-no-room");
});

for (const [name, area, message] of [
  ["region-selector-too-large", [3, 41, 12, 48], "Too large"],
  ["region-selector-outside", [-4, 50, -1, 52], "no map data"],
]) {
  test(name, async ({ page, openApp }) => {
    await openApp({ path: getSelectorPath(area) });
    await page.getByText(message).waitFor();
    await captureScreen(page, name);
  });
}

test("region selector without its host", async ({ page, openApp }) => {
  await page.route("**/manifest.json", (route) => route.abort());
  await openApp({ path: getSelectorPath(MONACO_AREA) });
  await page.getByText("Map source unreachable").waitFor();
  await captureScreen(page, "region-selector-unreachable");
});

test("offline chip", async ({ page, openApp }) => {
  await openApp();
  await expect.poll(() => countRenderedFeatures(page, "basemap")).toBeGreaterThan(100);
  await setFlightMode(page, true);
  await getOfflineChip(page).waitFor();
  await captureScreen(page, "map-offline-chip");
  await getOfflineChip(page).click();
  await captureScreen(page, "offline-proposal");
  await page.getByRole("button", { name: "Download this area", exact: true }).click();
  await page.getByText("Download when online").waitFor();
  await captureScreen(page, "region-selector-offline");
});
