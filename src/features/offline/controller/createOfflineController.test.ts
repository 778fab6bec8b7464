import { createOfflineDevice } from "@/test/support/offlineDevice";
import { listDisplayUrls, readEditions, startSyntheticHost } from "@/test/support/syntheticMapData";
import { setUpTemporaryDirectories } from "@/test/support/temporaryDirectory";

import { getUsedSize, isRegionUsable } from "../utils/regionRules";

const HOSTED_BOUNDS = [7.3, 43.7, 7.5, 43.76];
const WEST = [7.31, 43.72, 7.38, 43.74];
const EAST = [7.37, 43.72, 7.48, 43.74];
const DAY_MS = 86_400_000;

const createTemporaryDirectory = setUpTemporaryDirectories();
let host, device, app;

const isRoutingPath = (path) => path.startsWith("/routing/");
const isStreetTilePath = (path) => path.startsWith("/tiles/14/");

async function downloadRegion(bounds) {
  const id = await app.addRegion(bounds);
  await app.waitUntilIdle();
  return id;
}

async function runUntilIdle(command) {
  await command;
  await app.waitUntilIdle();
}

function restartApp(options) {
  app.kill();
  app = device.launchApp(options);
  return app.waitUntilIdle();
}

function answerRequests(matchesPath, respond) {
  host.interceptRequest = (path, response) => matchesPath(path) && (respond(response), true);
}

function serveNormally() {
  host.interceptRequest = () => false;
}

/** Leaves the `count`th matching request unanswered, and resolves when it arrives. */
function holdRequest(matchesPath, count = 1) {
  let seenCount = 0;
  return new Promise((resolve) =>
    answerRequests((path) => matchesPath(path) && ++seenCount === count, resolve),
  );
}

/** Resolves with the distinct editions that a cold start in flight mode finds in `bounds`. */
async function readOfflineEditions(bounds) {
  const [build] = await device.launchApp({ isOnline: false }).mapData.getBuilds();
  const decodeEdition = (bytes) => (bytes ? parseInt(new TextDecoder().decode(bytes)) : null);
  const streetUrls = listDisplayUrls(bounds).filter((url) => url.includes("/14/"));
  return {
    data: [...new Set(await readEditions(build, bounds))],
    display: [...new Set(streetUrls.map((url) => decodeEdition(device.resources.get(url))))],
  };
}

async function listStoredPaths(condition = "pin_count > 0") {
  const rows = await device.connection.queryRows(
    `SELECT path FROM map_data_files WHERE ${condition}`,
  );
  return rows.map(({ path }) => `/${path}`).sort();
}

beforeEach(async () => {
  host = await startSyntheticHost(createTemporaryDirectory(), HOSTED_BOUNDS);
  device = await createOfflineDevice(host.url);
  app = device.launchApp();
});

afterEach(() => {
  app.kill();
  return host.close();
});

describe("a finished download", () => {
  test("is ready after a cold start offline, with every tile and no request", async () => {
    const id = await downloadRegion(WEST);
    host.requestedPaths = [];
    await restartApp({ isOnline: false });

    expect(app.getState(id)).toEqual({ name: "ready" });
    expect(await readOfflineEditions(WEST)).toEqual({ data: [1], display: [1] });
    expect(host.requestedPaths).toEqual([]);
  });

  test("has the size that the index predicted", async () => {
    const { storedSize, totalSize } = app.getRegion(await downloadRegion(WEST));

    expect(storedSize).toBe(totalSize);
  });

  test("requests no display tile beyond the map data", async () => {
    const id = await downloadRegion([5, 42, 9, 45]);

    expect(app.getState(id)).toEqual({ name: "ready" });
    expect(host.requestedPaths.filter(isStreetTilePath)).toHaveLength(
      listDisplayUrls(HOSTED_BOUNDS).filter((url) => url.includes("/14/")).length,
    );
  });

  test("covers both sides of the antimeridian", async () => {
    const bounds = [179.97, -16.82, -179.97, -16.8];
    await host.close();
    host = await startSyntheticHost(createTemporaryDirectory(), [179.9, -16.9, -179.9, -16.7]);
    device = await createOfflineDevice(host.url);
    app = device.launchApp();

    expect(app.getState(await downloadRegion(bounds))).toEqual({ name: "ready" });
    expect(await readOfflineEditions(bounds)).toEqual({ data: [1], display: [1] });
  });

  test("is outdated after 90 days, and keeps its tiles when the host has moved on", async () => {
    const id = await downloadRegion(WEST);
    device.clock.advanceTime(91 * DAY_MS);
    host.publishBuild(2);
    await app.mapData.getBuilds();

    expect(app.getState(id)).toEqual({ name: "outdated" });
    expect(await readOfflineEditions(WEST)).toEqual({ data: [1], display: [1] });
  });

  test("fails on the next start when MapLibre has lost its pack", async () => {
    const id = await downloadRegion(WEST);
    await app.offlinePacks.deletePacks(id);
    await restartApp();

    expect(app.getState(id)).toEqual({ name: "failed", reason: "packLost" });
  });
});

describe("the queue", () => {
  test("downloads one region at a time", async () => {
    const heldRequest = holdRequest(isRoutingPath);
    const ids = [await app.addRegion(WEST), await app.addRegion(EAST)];
    await heldRequest;

    expect(ids.map(app.getState)).toEqual([{ name: "downloading" }, { name: "queued" }]);
  });

  test("moves on when the user pauses the running region", async () => {
    const heldRequest = holdRequest(isRoutingPath);
    const ids = [await app.addRegion(WEST), await app.addRegion(EAST)];
    await heldRequest;
    await runUntilIdle(app.controller.pauseRegion(ids[0]));

    expect(ids.map(app.getState)).toEqual([{ name: "paused", reason: "user" }, { name: "ready" }]);
  });

  test("keeps a user's pause across a restart", async () => {
    const heldRequest = holdRequest(isStreetTilePath);
    const id = await app.addRegion(WEST);
    await heldRequest;
    await app.controller.pauseRegion(id);
    await restartApp();

    expect(app.getState(id)).toEqual({ name: "paused", reason: "user" });
    expect(await (await app.packManager.getPacks())[0].status()).toMatchObject({
      state: "inactive",
    });
  });

  test.each([
    ["offline", "isOnline"],
    ["background", "isForeground"],
  ])("pauses with reason %s, and resumes by itself", async (reason, storeName) => {
    const heldRequest = holdRequest(isStreetTilePath);
    const id = await app.addRegion(WEST);
    await heldRequest;

    await runUntilIdle(app[storeName].setState(false));
    expect(app.getState(id)).toEqual({ name: "paused", reason });

    await runUntilIdle(app[storeName].setState(true));
    expect(app.getState(id)).toEqual({ name: "ready" });
  });

  test.each([
    ["routing tiles", isRoutingPath],
    ["the pack", isStreetTilePath],
  ])("pauses with the reason when storage runs low during %s", async (_name, matchesPath) => {
    host.interceptRequest = (path) => {
      if (matchesPath(path)) device.storage.freeSpaceOverride.setState(499_000_000);
      return false;
    };

    expect(app.getState(await downloadRegion(WEST))).toEqual({
      name: "paused",
      reason: "lowStorage",
    });
  });

  test("resumes after a kill without requesting stored tiles again", async () => {
    const heldRequest = holdRequest(isStreetTilePath, 7);
    const id = await app.addRegion(WEST);
    await heldRequest;
    app.kill();
    const storedPaths = [
      ...(await listStoredPaths()),
      ...[...device.resources.keys()].map((url) => new URL(url).pathname).filter(isStreetTilePath),
    ];
    host.requestedPaths = [];
    await restartApp();

    expect(app.getState(id)).toEqual({ name: "ready" });
    expect(storedPaths.filter(isRoutingPath)).not.toEqual([]);
    expect(host.requestedPaths.filter((path) => storedPaths.includes(path))).toEqual([]);
  });
});

describe("a failed download", () => {
  const answerWith = (status, body) => (response) => response.writeHead(status).end(body);
  const neverAnswer = () => undefined;
  const stallInBody = (response) => response.writeHead(200, { "Content-Length": 99 }).write("1");
  const isPackStylePath = (path) => path === "/style.json";

  test.each([
    ["a routing tile is refused", "unreachable", isRoutingPath, answerWith(500)],
    ["a routing tile is an HTML page", "corrupt", isRoutingPath, answerWith(200, "<html>")],
    [
      "a routing tile never arrives",
      "stalled",
      isRoutingPath,
      neverAnswer,
      { downloadTimeoutMs: 50 },
    ],
    [
      "a routing tile stops halfway",
      "stalled",
      isRoutingPath,
      stallInBody,
      { downloadTimeoutMs: 50 },
    ],
    ["the pack's style is missing", "corrupt", isPackStylePath, answerWith(404)],
    ["the pack's style is an HTML page", "corrupt", isPackStylePath, answerWith(200, "<html>")],
    ["the display tiles are missing", "corrupt", (path) => path.endsWith(".pbf"), answerWith(404)],
    [
      "the pack's tiles are refused",
      "unreachable",
      isStreetTilePath,
      answerWith(403),
      { timings: { packErrorTimeoutMs: 50, packStallTimeoutMs: 2_000 } },
    ],
    [
      "the pack stalls on its last tiles",
      "stalled",
      isStreetTilePath,
      neverAnswer,
      { timings: { packStallTimeoutMs: 50 } },
    ],
  ])(
    "when %s, reports %s and succeeds on retry",
    async (_name, reason, matchesPath, respond, options = {}) => {
      await restartApp(options);
      answerRequests(matchesPath, respond);
      const id = await downloadRegion(WEST);
      expect(app.getState(id)).toEqual({ name: "failed", reason });

      serveNormally();
      await restartApp();
      await runUntilIdle(app.controller.resumeRegion(id));
      expect(app.getState(id)).toEqual({ name: "ready" });
      expect(await readOfflineEditions(WEST)).toEqual({ data: [1], display: [1] });
    },
  );

  test("reports an area outside the map data", async () => {
    const id = await downloadRegion([2, 48, 2.1, 48.1]);

    expect(app.getState(id)).toEqual({ name: "failed", reason: "outsideMapData" });
  });

  test("reports a database that refuses writes", async () => {
    host.interceptRequest = (path) => {
      if (isRoutingPath(path)) void device.connection.executeScript("PRAGMA query_only = ON");
      return false;
    };

    expect(app.getState(await downloadRegion(WEST))).toEqual({ name: "failed", reason: "device" });
  });
});

describe("an update", () => {
  async function interruptUpdate(matchesPath) {
    const id = await downloadRegion(WEST);
    const oldPaths = await listStoredPaths();
    host.publishBuild(2);
    const heldRequest = holdRequest(matchesPath, 3);
    await app.controller.updateRegion(id);
    await heldRequest;
    await runUntilIdle(app.isOnline.setState(false));
    return { id, oldPaths };
  }

  test("replaces every tile, and frees the old build's", async () => {
    const id = await downloadRegion(WEST);
    const buildId = host.publishBuild(2);
    await runUntilIdle(app.controller.updateRegion(id));

    expect(await readOfflineEditions(WEST)).toEqual({ data: [2], display: [2] });
    expect(await listStoredPaths(`path LIKE 'routing/%' AND build_id <> '${buildId}'`)).toEqual([]);
  });

  test("repairs a stored tile that has become corrupt", async () => {
    const id = await downloadRegion(WEST);
    await device.connection.executeScript("UPDATE map_data_files SET bytes = zeroblob(size)");
    await runUntilIdle(app.controller.updateRegion(id));

    expect(await readOfflineEditions(WEST)).toEqual({ data: [1], display: [1] });
  });

  test("keeps the old tiles in use until the new ones are whole", async () => {
    const { id } = await interruptUpdate(isRoutingPath);

    expect(isRegionUsable(app.getRegion(id))).toBe(true);
    expect(await readOfflineEditions(WEST)).toEqual({ data: [1], display: [1] });
  });

  test.each([
    ["routing tiles", isRoutingPath],
    ["the pack", isStreetTilePath],
  ])("stays listed and resumes when the connection drops during %s", async (_name, matchesPath) => {
    const { id } = await interruptUpdate(matchesPath);
    expect(app.getState(id)).toEqual({ name: "paused", reason: "offline" });

    await runUntilIdle(app.isOnline.setState(true));
    expect(await readOfflineEditions(WEST)).toEqual({ data: [2], display: [2] });
  });

  test("leaves no file of the new build after a cancel", async () => {
    const { id, oldPaths } = await interruptUpdate(isRoutingPath);
    await app.controller.cancelUpdate(id);

    expect(app.getState(id)).toEqual({ name: "ready" });
    expect(await listStoredPaths()).toEqual(oldPaths);
    expect(await listStoredPaths("path LIKE 'routing/%'")).toEqual(oldPaths.filter(isRoutingPath));
  });

  test("cannot be cancelled once the old pack is gone", async () => {
    const { id } = await interruptUpdate(isStreetTilePath);
    await app.controller.cancelUpdate(id);

    expect(app.getState(id).name).toBe("paused");
    expect(getUsedSize(app.getRegion(id))).toBeLessThan(app.getRegion(id).totalSize);
  });
});

describe("deleteRegion", () => {
  test("frees exactly the tiles that no other region shares", async () => {
    await downloadRegion(WEST);
    const expectedPaths = await listStoredPaths("1");
    const expectedUrls = [...device.resources.keys()];
    await app.controller.deleteRegion(await downloadRegion(EAST));

    expect(await listStoredPaths()).toEqual(
      expectedPaths.filter((path) => !path.includes("/display/")),
    );
    expect(await listStoredPaths("1")).toEqual(expectedPaths);
    expect([...device.resources.keys()]).toEqual(expectedUrls);
  });

  test("leaves no tile of a download that was running", async () => {
    const heldRequest = holdRequest(isStreetTilePath, 3);
    const id = await app.addRegion(WEST);
    await heldRequest;
    await app.controller.deleteRegion(id);

    expect(app.controller.regions.getState()).toEqual([]);
    expect(await listStoredPaths("path NOT LIKE 'index/%'")).toEqual([]);
    expect(device.resources.size).toBe(0);
  });

  test("does not take tiles from a running download that shares them", async () => {
    const westId = await downloadRegion(WEST);
    const heldRequest = holdRequest(isStreetTilePath);
    await app.addRegion(EAST);
    await heldRequest;
    await runUntilIdle(app.controller.deleteRegion(westId));

    expect(listDisplayUrls(EAST).filter((url) => !device.resources.has(url))).toEqual([]);
  });

  test("is finished by the next start after a kill", async () => {
    const id = await downloadRegion(WEST);
    await new Promise((resolve) => {
      app.offlinePacks.deletePacks = () => new Promise(() => resolve());
      void app.controller.deleteRegion(id);
    });
    await restartApp();

    expect(app.controller.regions.getState()).toEqual([]);
    expect(device.resources.size).toBe(0);
  });
});

describe("names and limits", () => {
  test("renameRegion stores the trimmed text as it is", async () => {
    const id = await downloadRegion(WEST);
    await app.controller.renameRegion(id, "  Côte d'Azur'); -- 🌴 ");
    await restartApp();

    expect(app.getRegion(id).name).toBe("Côte d'Azur'); -- 🌴");
  });

  test.each([" ", "x".repeat(41)])("addRegion rejects the name %j", async (name) => {
    await expect(app.addRegion(WEST, name)).rejects.toThrow("characters");
  });

  test("addRegion rejects an area over 200,000 km²", async () => {
    await expect(app.addRegion([0, 40, 10, 50])).rejects.toThrow("exceed 200000 km²");
  });
});
