import { millisecondsInDay } from "date-fns/constants";

import {
  downloadRegion,
  EAST,
  HOSTED_BOUNDS,
  isRoutingPath,
  isStreetTilePath,
  listStoredPaths,
  readOfflineEditions,
  replaceScenario,
  restartApp,
  runUntilIdle,
  scenario,
  setUpScenario,
  startHeldDownload,
  WEST,
} from "@/test/support/offlineScenario";
import { listDisplayUrls } from "@/test/support/syntheticMapData";

setUpScenario();

describe("a finished download", () => {
  test("is ready after a cold start offline, with every tile and no request", async () => {
    const id = await downloadRegion(WEST);
    scenario.host.requestedPaths = [];
    await restartApp({ isOnline: false });

    expect(scenario.app.getState(id)).toEqual({ name: "ready" });
    expect(await readOfflineEditions(WEST)).toEqual({ data: [1], display: [1] });
    expect(scenario.host.requestedPaths).toEqual([]);
  });

  test("has the size that the index predicted", async () => {
    const { storedSize, totalSize } = scenario.app.getRegion(await downloadRegion(WEST));

    expect(storedSize).toBe(totalSize);
  });

  test("requests no display tile beyond the map data", async () => {
    const id = await downloadRegion([5, 42, 9, 45]);

    expect(scenario.app.getState(id)).toEqual({ name: "ready" });
    expect(scenario.host.requestedPaths.filter(isStreetTilePath)).toHaveLength(
      listDisplayUrls(HOSTED_BOUNDS).filter((url) => url.includes("/14/")).length,
    );
  });

  test("covers both sides of the antimeridian", async () => {
    const bounds = [179.97, -16.82, -179.97, -16.8];
    await replaceScenario([179.9, -16.9, -179.9, -16.7]);

    expect(scenario.app.getState(await downloadRegion(bounds))).toEqual({ name: "ready" });
    expect(await readOfflineEditions(bounds)).toEqual({ data: [1], display: [1] });
  });

  test("is outdated after 90 days, and keeps its tiles when the host has a newer build", async () => {
    const id = await downloadRegion(WEST);
    scenario.device.clock.advanceTime(91 * millisecondsInDay);
    scenario.host.publishBuild(2);
    await scenario.app.mapData.getBuilds();

    expect(scenario.app.getState(id)).toEqual({ name: "outdated" });
    expect(await readOfflineEditions(WEST)).toEqual({ data: [1], display: [1] });
  });

  test("fails on the next start when MapLibre has lost its pack", async () => {
    const id = await downloadRegion(WEST);
    await scenario.app.offlinePacks.deletePacks(id);
    await restartApp();

    expect(scenario.app.getState(id)).toEqual({ name: "failed", reason: "packLost" });
  });
});

describe("the queue", () => {
  test("downloads one region at a time", async () => {
    const ids = [await startHeldDownload(WEST, isRoutingPath), await scenario.app.addRegion(EAST)];

    expect(ids.map(scenario.app.getState)).toEqual([{ name: "downloading" }, { name: "queued" }]);
  });

  test("starts the next region when the user pauses the running region", async () => {
    const ids = [await startHeldDownload(WEST, isRoutingPath), await scenario.app.addRegion(EAST)];
    await runUntilIdle(scenario.app.controller.pauseRegion(ids[0]));

    expect(ids.map(scenario.app.getState)).toEqual([
      { name: "paused", reason: "user" },
      { name: "ready" },
    ]);
  });

  test("keeps a user's pause across a restart", async () => {
    const id = await startHeldDownload(WEST, isStreetTilePath);
    await scenario.app.controller.pauseRegion(id);
    await restartApp();

    const [pack] = await scenario.app.packManager.getPacks();
    expect(scenario.app.getState(id)).toEqual({ name: "paused", reason: "user" });
    expect(await pack.status()).toMatchObject({ state: "inactive" });
  });

  test.each([
    ["offline", "isOnline"],
    ["background", "isForeground"],
  ])("pauses with reason %s, and resumes by itself", async (reason, storeName) => {
    const id = await startHeldDownload(WEST, isStreetTilePath);

    await runUntilIdle(scenario.app[storeName].setState(false));
    expect(scenario.app.getState(id)).toEqual({ name: "paused", reason });

    await runUntilIdle(scenario.app[storeName].setState(true));
    expect(scenario.app.getState(id)).toEqual({ name: "ready" });
  });

  test.each([
    ["routing tiles", isRoutingPath],
    ["the pack", isStreetTilePath],
  ])("pauses with the reason when storage runs low during %s", async (_name, matchesPath) => {
    scenario.host.interceptRequest = (path) => {
      if (matchesPath(path)) scenario.device.storage.freeSpaceOverride.setState(499_000_000);
      return false;
    };

    expect(scenario.app.getState(await downloadRegion(WEST))).toEqual({
      name: "paused",
      reason: "lowStorage",
    });
  });

  test("resumes after process termination without requesting stored tiles again", async () => {
    const id = await startHeldDownload(WEST, isStreetTilePath, 7);
    scenario.app.killProcess();
    const storedPaths = [
      ...(await listStoredPaths()),
      ...[...scenario.device.resources.keys()]
        .map((url) => new URL(url).pathname)
        .filter(isStreetTilePath),
    ];
    scenario.host.requestedPaths = [];
    await restartApp();

    expect(scenario.app.getState(id)).toEqual({ name: "ready" });
    expect(storedPaths.filter(isRoutingPath)).not.toEqual([]);
    expect(scenario.host.requestedPaths.filter((path) => storedPaths.includes(path))).toEqual([]);
  });
});

describe("names and limits", () => {
  test("renameRegion stores the trimmed text as it is", async () => {
    const id = await downloadRegion(WEST);
    await scenario.app.controller.renameRegion(id, "  Côte d'Azur'); -- 🌴 ");
    await restartApp();

    expect(scenario.app.getRegion(id).name).toBe("Côte d'Azur'); -- 🌴");
  });

  test.each([" ", "x".repeat(41)])("addRegion rejects the name %j", async (name) => {
    await expect(scenario.app.addRegion(WEST, name)).rejects.toThrow("characters");
  });

  test("addRegion rejects an area over 200,000 km²", async () => {
    await expect(scenario.app.addRegion([0, 40, 10, 50])).rejects.toThrow("exceed 200000 km²");
  });
});
