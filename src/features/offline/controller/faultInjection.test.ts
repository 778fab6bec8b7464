import fc from "fast-check";

import { createOfflineDevice } from "@/test/support/offlineDevice";
import { listDisplayUrls, readEditions, startSyntheticHost } from "@/test/support/syntheticMapData";
import { setUpTemporaryDirectories } from "@/test/support/temporaryDirectory";

const RUN_COUNT = 200;
const SEED = 20_270_110;
const HOSTED_BOUNDS = [7.33, 43.71, 7.45, 43.75];
const NEIGHBOR_BOUNDS = [7.34, 43.725, 7.36, 43.735];
const REGION_BOUNDS = [7.355, 43.725, 7.42, 43.735];

const createTemporaryDirectory = setUpTemporaryDirectories();

const RESPONSE_FAULTS = {
  droppedConnection: (response) => response.destroy(),
  truncatedBody: (response) =>
    response.writeHead(200, { "Content-Length": 1000 }).write("1:", () => response.destroy()),
  shortBody: (response) => response.end("1:"),
  status404: (response) => response.writeHead(404).end(),
  status429: (response) => response.writeHead(429).end(),
  status500: (response) => response.writeHead(500).end(),
  htmlPage: (response) => response.end("<!doctype html><title>Sign in to the network</title>"),
};

const faultArbitrary = fc.constantFrom(...Object.keys(RESPONSE_FAULTS), "kill");
const runArbitrary = fc.record({
  /** The fault of the run's first, second, … request; null serves the request. */
  faults: fc.array(
    fc.oneof({ weight: 4, arbitrary: fc.constant(null) }, { weight: 1, arbitrary: faultArbitrary }),
    { minLength: 30, maxLength: 30 },
  ),
  isUpdate: fc.constantFrom(false, false, false, true),
});

/** Resolves with what is wrong with a region that claims to be ready, as seen in flight mode. */
async function findDefects(device, regionId, bounds) {
  const { mapData, packManager } = device.launchApp({ isOnline: false });
  const [build] = await mapData.getBuilds();
  const packs = (await packManager.getPacks()).filter(
    ({ metadata }) => metadata.regionId === regionId,
  );
  const statuses = await Promise.all(packs.map((pack) => pack.status()));

  return [
    packs.length === 0 && "no pack",
    statuses.some(({ state }) => state !== "complete") && "an unfinished pack",
    listDisplayUrls(bounds).some((url) => !device.resources.has(url)) && "a missing display tile",
    (await readEditions(build, bounds)).includes(null) && "a missing or corrupt data tile",
  ].filter(Boolean);
}

test(`in ${RUN_COUNT} faulty downloads, no ready region has a defect and its neighbor is unchanged`, async () => {
  const host = await startSyntheticHost(createTemporaryDirectory(), HOSTED_BOUNDS);
  const device = await createOfflineDevice(host.url);
  let app = device.launchApp();
  const neighborId = await app.addRegion(NEIGHBOR_BOUNDS);
  await app.waitUntilIdle();
  const neighborResources = new Map(device.resources);
  const seenEvents = new Set();

  function injectFaults(faults) {
    const remainingFaults = [...faults];
    host.interceptRequest = (_path, response) => {
      const fault = remainingFaults.shift();
      if (!fault) return false;
      seenEvents.add(fault);
      if (fault === "kill") {
        app.killProcess();
        app = device.launchApp();
      }
      (RESPONSE_FAULTS[fault] ?? RESPONSE_FAULTS.droppedConnection)(response);
      return true;
    };
  }

  /** Resolves when the latest launch of the app has loaded and has no running download. */
  async function waitUntilSettled() {
    for (;;) {
      const { controller } = app;
      const isLoaded = await Promise.race([
        controller.loadRegions().then(() => true),
        new Promise((resolve) => setTimeout(resolve, 1, false)),
      ]);
      if (
        isLoaded &&
        controller === app.controller &&
        !controller.activity.getState().activeRegionId
      )
        return;
      await new Promise((resolve) => setTimeout(resolve, 1));
    }
  }

  try {
    for (const [runIndex, run] of fc
      .sample(runArbitrary, { seed: SEED, numRuns: RUN_COUNT })
      .entries()) {
      injectFaults(run.isUpdate ? [] : run.faults);
      const regionId = await app.addRegion(REGION_BOUNDS);
      await waitUntilSettled();
      if (run.isUpdate) {
        injectFaults(run.faults);
        await app.controller.updateRegion(regionId);
        await waitUntilSettled();
      }
      injectFaults([]);

      const { name: stateName } = app.getState(regionId);
      seenEvents.add(stateName);
      const defects =
        stateName === "ready" ? await findDefects(device, regionId, REGION_BOUNDS) : [];
      await app.controller.deleteRegion(regionId);

      expect({
        runIndex,
        defects,
        neighborState: app.getState(neighborId).name,
        neighborDefects: await findDefects(device, neighborId, NEIGHBOR_BOUNDS),
        resources: device.resources,
      }).toEqual({
        runIndex,
        defects: [],
        neighborState: "ready",
        neighborDefects: [],
        resources: neighborResources,
      });
    }
  } finally {
    app.killProcess();
    await host.close();
  }

  expect(seenEvents).toEqual(new Set([...Object.keys(RESPONSE_FAULTS), "kill", "ready", "failed"]));
}, 180_000);
