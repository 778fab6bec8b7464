import {
  downloadRegion,
  EAST,
  isStreetTilePath,
  listStoredPaths,
  readOfflineEditions,
  runUntilIdle,
  scenario,
  setUpScenario,
  startHeldDownload,
  WEST,
} from "@/test/support/offlineScenario";
import { listDisplayUrls, readEditions } from "@/test/support/syntheticMapData";

import { eraseMapDataCache } from "../storage/mapDataTables";

setUpScenario();

/** Fills both caches with `bounds`, as viewing, searching and routing there do. */
async function visitArea(bounds) {
  const [build] = await scenario.app.mapData.getBuilds();
  await readEditions(build, bounds);
  const { resources } = scenario.device;
  for (const url of listDisplayUrls(bounds)) {
    if (!resources.has(url)) resources.set(url, new TextEncoder().encode("1:cached"));
  }
  await scenario.app.database.waitUntilOpen();
}

describe("eraseMapDataCache", () => {
  test("deletes exactly the files that no region pins", async () => {
    await downloadRegion(WEST);
    const pinnedPaths = await listStoredPaths();
    await visitArea(EAST);
    expect(await listStoredPaths("1")).not.toEqual(pinnedPaths);

    await eraseMapDataCache(scenario.app.database);

    expect(await listStoredPaths("1")).toEqual(pinnedPaths);
  });

  test("erases which of a region's files were read", async () => {
    await downloadRegion(WEST);
    await visitArea(WEST);
    expect(await listStoredPaths("last_used_at > 0")).not.toEqual([]);

    await eraseMapDataCache(scenario.app.database);

    expect(await listStoredPaths("last_used_at > 0")).toEqual([]);
  });
});

describe("clearAmbientCache", () => {
  test("deletes exactly the display tiles that no region holds", async () => {
    await downloadRegion(WEST);
    const packUrls = [...scenario.device.resources.keys()];
    await visitArea(EAST);

    await scenario.app.controller.clearAmbientCache();

    expect([...scenario.device.resources.keys()]).toEqual(packUrls);
  });

  test("leaves whole a running download that has reused cached tiles", async () => {
    await visitArea(WEST);
    await startHeldDownload(EAST, isStreetTilePath);

    await runUntilIdle(scenario.app.controller.clearAmbientCache());

    expect(await readOfflineEditions(EAST)).toEqual({ data: [1], display: [1] });
  });
});
