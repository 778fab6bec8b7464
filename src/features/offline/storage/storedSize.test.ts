import {
  downloadRegion,
  EAST,
  HOSTED_BOUNDS,
  isRoutingPath,
  restartApp,
  scenario,
  setUpScenario,
  startHeldDownload,
  WEST,
} from "@/test/support/offlineScenario";

import { eraseMapDataCache } from "./mapDataTables";
import { getStoredSize, measureOverlapSizes } from "./storedSize";

setUpScenario();

async function measureStoredSize() {
  const { controller, database, mapData } = scenario.app;
  const regions = controller.regions.getState();
  const overlapSizes = await measureOverlapSizes({ database, mapDataHost: mapData }, regions);
  return getStoredSize(regions, overlapSizes);
}

/** Sums the pinned files and the display tiles that the device holds. */
async function readSizeOnDevice() {
  const { connection, resources } = scenario.device;
  const [{ pinnedSize }] = await connection.queryRows(
    "SELECT total(size) AS pinnedSize FROM map_data_files WHERE pin_count > 0",
  );
  const tiles = [...resources].filter(([url]) => url.endsWith(".pbf"));
  return tiles.reduce((sum, [, bytes]) => sum + bytes.length, pinnedSize);
}

test.each([
  ["two regions that overlap", [WEST, EAST]],
  ["the same area twice", [WEST, WEST]],
  ["two regions inside a third", [WEST, HOSTED_BOUNDS, EAST]],
  ["a region that reaches beyond the map data", [[5, 42, 7.4, 45], EAST]],
])("the stored size of %s counts each file once", async (_name, boundsList) => {
  for (const bounds of boundsList) await downloadRegion(bounds);

  expect(await measureStoredSize()).toBe(await readSizeOnDevice());
});

test("regions of different builds share only their display tiles", async () => {
  await downloadRegion(WEST);
  scenario.host.publishBuild(2);
  await downloadRegion(EAST);

  expect(await measureStoredSize()).toBe(await readSizeOnDevice());
});

test("the stored size needs neither the host nor the cache", async () => {
  await downloadRegion(WEST);
  await downloadRegion(EAST);
  await eraseMapDataCache(scenario.app.database);
  await restartApp({ isOnline: false });

  expect(await measureStoredSize()).toBe(await readSizeOnDevice());
});

test("a running download does not lower the stored size", async () => {
  const { storedSize } = scenario.app.getRegion(await downloadRegion(WEST));

  await startHeldDownload(EAST, isRoutingPath);

  expect(await measureStoredSize()).toBe(storedSize);
});

test("a region whose index is unreadable counts in full", async () => {
  const ids = [await downloadRegion(WEST), await downloadRegion(EAST)];
  await scenario.device.connection.executeScript(
    "DELETE FROM map_data_pins WHERE path LIKE '%/display/%'",
  );
  await restartApp({ isOnline: false });

  const [west, east] = ids.map(scenario.app.getRegion);
  expect(await measureStoredSize()).toBe(west.storedSize + east.storedSize);
});
