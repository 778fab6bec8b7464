import { rmSync } from "node:fs";

import { openNodeConnection } from "@/dev/node/openNodeConnection";
import { startMapDataServer } from "@/dev/server/startMapDataServer";
import { createDatabase } from "@/src/database/createDatabase";
import { createStore } from "@/src/utils/store";
import { setUpTemporaryDirectories } from "@/test/support/temporaryDirectory";
import { createMapDataWriter } from "@/tools/data/createMapDataWriter";

import { createMapDataSource } from "./createMapDataSource";

const TILE_SIZE = 1000;
const HOUR_MS = 3_600_000;
const [TILE_A, TILE_B, TILE_C, ABSENT_TILE] = [0, 1, 2, 3].map((offset) => ({
  layer: "routing",
  zoom: 12,
  x: 2130 + offset,
  y: 1493,
}));

const createTemporaryDirectory = setUpTemporaryDirectories();
const createTileBytes = (value) => new Uint8Array(TILE_SIZE).fill(value);

let directory, server, database, isOnline, now, requestedPaths, interceptRequest;

function publishBuild(value) {
  rmSync(directory, { recursive: true });
  const writer = createMapDataWriter(directory);
  for (const tile of [TILE_A, TILE_B, TILE_C]) writer.writeDataTile(tile, createTileBytes(value));
  return writer.finishBuild().buildId;
}

function createSource(overrides = {}) {
  return createMapDataSource({
    mapDataUrl: server.url,
    database,
    deviceStatus: { isOnline },
    clock: { getTime: () => now },
    ...overrides,
  });
}

async function readTile(source, tile, signal) {
  const [build] = await source.getBuilds();
  return build.readTile(tile, signal);
}

async function getBuildIds(source) {
  return (await source.getBuilds()).map((build) => build.buildId);
}

/** Handles the requests whose path contains `pathPart`, and leaves the others to the server. */
function interceptPath(pathPart, respond) {
  interceptRequest = (request, response, next) =>
    request.url.includes(pathPart) ? respond(response) : next();
}

/** Resolves with a source that has a manifest and a failed host check. No request is answered. */
async function createSourceWithUnresponsiveHost() {
  const source = createSource();
  await readTile(source, TILE_A);
  interceptPath("style.json", (response) => response.destroy());
  await source.checkHost();
  interceptPath("/", () => undefined);
  return source;
}

beforeEach(async () => {
  directory = createTemporaryDirectory();
  database = createDatabase(openNodeConnection);
  isOnline = createStore(true);
  now = 0;
  requestedPaths = [];
  interceptRequest = (_request, _response, next) => next();
  server = await startMapDataServer({
    directory,
    port: 0,
    middleware(request, response, next) {
      requestedPaths.push(request.url);
      interceptRequest(request, response, next);
    },
  });
  publishBuild(1);
});

afterEach(() => server.close());

describe("readTile", () => {
  test("resolves with the hosted bytes", async () => {
    expect(await readTile(createSource(), TILE_A)).toEqual(createTileBytes(1));
  });

  test("resolves with null, without a request, for a tile that the index lacks", async () => {
    const source = createSource();
    await readTile(source, TILE_A);
    requestedPaths = [];

    expect(await readTile(source, ABSENT_TILE)).toBeNull();
    expect(requestedPaths).toEqual([]);
  });

  test("shares the manifest and index requests between concurrent readers", async () => {
    const source = createSource();
    await Promise.all([readTile(source, TILE_A), readTile(source, TILE_B)]);

    expect(requestedPaths.filter((path) => !path.startsWith("/routing/"))).toHaveLength(2);
  });

  test.each([
    ["an HTML page with status 200", "corrupt", (response) => response.end("<html>Log in</html>")],
    ["other bytes of the same size", "corrupt", (response) => response.end(createTileBytes(9))],
    ["status 404", "unreachable", (response) => response.writeHead(404).end()],
    ["status 500", "unreachable", (response) => response.writeHead(500).end()],
    ["a dropped connection", "unreachable", (response) => response.destroy()],
  ])("rejects %s as %s", async (_name, code, respond) => {
    interceptPath(`${TILE_A.y}.bin`, respond);

    await expect(readTile(createSource(), TILE_A)).rejects.toMatchObject({ code });
  });

  test("requests an index shard again after a failure", async () => {
    const source = createSource();
    interceptPath("/index/", (response) => response.writeHead(500).end());
    await expect(readTile(source, TILE_A)).rejects.toMatchObject({ code: "unreachable" });
    interceptRequest = (_request, _response, next) => next();

    expect(await readTile(source, TILE_A)).toEqual(createTileBytes(1));
  });

  test("times out after 2 s while the host is unavailable", async () => {
    const source = await createSourceWithUnresponsiveHost();
    await expect(readTile(source, TILE_B)).rejects.toThrow("timeout of 2000ms exceeded");
  });

  test("requests the manifest again after a timeout, which detects a recovered host", async () => {
    const source = await createSourceWithUnresponsiveHost();
    await readTile(source, TILE_B).catch(() => undefined);
    interceptRequest = (_request, _response, next) => next();

    await source.getBuilds();
    expect(source.isHostAvailable.getState()).toBe(true);
  });

  test("rejects when the signal aborts during the request", async () => {
    const controller = new AbortController();
    interceptPath(`${TILE_A.y}.bin`, () => controller.abort());

    await expect(readTile(createSource(), TILE_A, controller.signal)).rejects.toMatchObject({
      name: "CanceledError",
    });
  });
});

describe("the cache", () => {
  test("serves a cold start offline without a request", async () => {
    await readTile(createSource(), TILE_A);
    isOnline.setState(false);
    requestedPaths = [];

    expect(await readTile(createSource(), TILE_A)).toEqual(createTileBytes(1));
    expect(requestedPaths).toEqual([]);
  });

  test("evicts the least recently used tile past maxCacheSize", async () => {
    const source = createSource({ maxCacheSize: 2.5 * TILE_SIZE });
    for (const tile of [TILE_A, TILE_B, TILE_A, TILE_C]) {
      now += 60_000;
      await readTile(source, tile);
    }
    isOnline.setState(false);

    await expect(readTile(source, TILE_A)).resolves.not.toBeNull();
    await expect(readTile(source, TILE_B)).rejects.toMatchObject({ code: "unreachable" });
  });

  test("replaces a stored file that fails its checksum", async () => {
    await readTile(createSource(), TILE_A);
    await database.executeStatement("UPDATE map_data_files SET bytes = zeroblob(size)");
    await readTile(createSource(), TILE_A);
    isOnline.setState(false);

    expect(await readTile(createSource(), TILE_A)).toEqual(createTileBytes(1));
  });

  test("does not fail a read when the database refuses writes", async () => {
    await database.executeScript("PRAGMA query_only = ON");

    expect(await readTile(createSource(), TILE_A)).toEqual(createTileBytes(1));
  });
});

describe("getBuilds", () => {
  test("rejects as unreachable when offline with nothing stored", async () => {
    isOnline.setState(false);

    await expect(createSource().getBuilds()).rejects.toMatchObject({ code: "unreachable" });
  });

  test.each([
    ["corrupt", "<html>Log in</html>"],
    ["corrupt", '{"format":"wanderglyph-map-data","version":1}'],
    ["unsupportedVersion", '{"format":"wanderglyph-map-data","version":2}'],
  ])("rejects as %s for the manifest %s", async (code, body) => {
    interceptPath("manifest.json", (response) => response.end(body));

    await expect(createSource().getBuilds()).rejects.toMatchObject({ code });
  });

  test.each([
    ["answers with an HTML page", (response) => response.end("<html>Log in</html>")],
    ["never answers", () => undefined],
  ])("resolves with the stored build when the host %s", async (_name, respond) => {
    const expectedIds = await getBuildIds(createSource());
    interceptPath("manifest.json", respond);

    expect(await getBuildIds(createSource())).toEqual(expectedIds);
  });

  test("lists a new build before an older one that has stored tiles", async () => {
    const source = createSource();
    await readTile(source, TILE_A);
    const [oldBuildId] = await getBuildIds(source);
    const newBuildId = publishBuild(2);
    now += HOUR_MS;

    expect(await getBuildIds(source)).toEqual([newBuildId, oldBuildId]);
  });

  test("deletes an older build that has no stored file", async () => {
    await createSource().getBuilds();
    const newBuildId = publishBuild(2);

    expect(await getBuildIds(createSource())).toEqual([newBuildId]);
  });

  test("keeps the tiles of two builds apart", async () => {
    await readTile(createSource(), TILE_A);
    publishBuild(2);
    const [newBuild, oldBuild] = await createSource().getBuilds();

    expect(await newBuild.readTile(TILE_A)).toEqual(createTileBytes(2));
    expect(await oldBuild.readTile(TILE_A)).toEqual(createTileBytes(1));
    await expect(oldBuild.readTile(TILE_B)).rejects.toMatchObject({ code: "unreachable" });
  });

  test("finds the new build as soon as a file of the replaced one is gone", async () => {
    const source = createSource();
    await source.getBuilds();
    publishBuild(2);
    await expect(readTile(source, TILE_A)).rejects.toMatchObject({ code: "unreachable" });

    expect(await readTile(source, TILE_A)).toEqual(createTileBytes(2));
  });
});
