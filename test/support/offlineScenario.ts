import { createOfflineDevice } from "./offlineDevice";
import { listDisplayUrls, readEditions, startSyntheticHost } from "./syntheticMapData";
import { setUpTemporaryDirectories } from "./temporaryDirectory";

export const HOSTED_BOUNDS = [7.3, 43.7, 7.5, 43.76];
export const WEST = [7.31, 43.72, 7.38, 43.74];
export const EAST = [7.37, 43.72, 7.48, 43.74];

const createTemporaryDirectory = setUpTemporaryDirectories();

/** The map data host, the device and the running app of the current test. */
export const scenario = {};

export const isRoutingPath = (path) => path.startsWith("/routing/");
export const isStreetTilePath = (path) => path.startsWith("/tiles/14/");

export async function downloadRegion(bounds) {
  const id = await scenario.app.addRegion(bounds);
  await scenario.app.waitUntilIdle();
  return id;
}

export async function runUntilIdle(command) {
  await command;
  await scenario.app.waitUntilIdle();
}

export function restartApp(options) {
  scenario.app.killProcess();
  scenario.app = scenario.device.launchApp(options);
  return scenario.app.waitUntilIdle();
}

export function interceptRequests(matchesPath, respond) {
  scenario.host.interceptRequest = (path, response) =>
    matchesPath(path) && (respond(response), true);
}

export function clearInterceptor() {
  scenario.host.interceptRequest = () => false;
}

/** Leaves the `count`th matching request unanswered, and resolves when it arrives. */
export function holdRequest(matchesPath, count = 1) {
  let seenCount = 0;
  return new Promise((resolve) =>
    interceptRequests((path) => matchesPath(path) && ++seenCount === count, resolve),
  );
}

/** Adds a region, and resolves with its id once its download waits for a held request. */
export async function startHeldDownload(bounds, matchesPath, count = 1) {
  const heldRequest = holdRequest(matchesPath, count);
  const id = await scenario.app.addRegion(bounds);
  await heldRequest;
  return id;
}

/** Resolves with the distinct editions that a cold start in flight mode finds in `bounds`. */
export async function readOfflineEditions(bounds) {
  const [build] = await scenario.device.launchApp({ isOnline: false }).mapData.getBuilds();
  const decodeEdition = (bytes) => (bytes ? parseInt(new TextDecoder().decode(bytes)) : null);
  const streetUrls = listDisplayUrls(bounds).filter((url) => url.includes("/14/"));
  return {
    data: [...new Set(await readEditions(build, bounds))],
    display: [
      ...new Set(streetUrls.map((url) => decodeEdition(scenario.device.resources.get(url)))),
    ],
  };
}

export async function listStoredPaths(condition = "pin_count > 0") {
  const rows = await scenario.device.connection.queryRows(
    `SELECT path FROM map_data_files WHERE ${condition}`,
  );
  return rows.map(({ path }) => `/${path}`).sort();
}

async function startScenario(hostedBounds) {
  scenario.host = await startSyntheticHost(createTemporaryDirectory(), hostedBounds);
  scenario.device = await createOfflineDevice(scenario.host.url);
  scenario.app = scenario.device.launchApp();
}

function stopScenario() {
  scenario.app.killProcess();
  return scenario.host.close();
}

/** Replaces the current test's scenario with one whose host serves `hostedBounds`. */
export async function replaceScenario(hostedBounds) {
  await stopScenario();
  await startScenario(hostedBounds);
}

/** Call at the top level of a test file. Each test gets a new host, device and app. */
export function setUpScenario() {
  beforeEach(() => startScenario(HOSTED_BOUNDS));
  afterEach(stopScenario);
}
