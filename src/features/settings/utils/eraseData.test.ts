import { readFileSync } from "node:fs";
import path from "node:path";

import { fakeRouter } from "@/dev/fakes/fakeRouter";
import { MONACO_LANDMARKS } from "@/dev/fakes/monacoLandmarks";
import { SAMPLE_POSITION } from "@/dev/location/createSimulatedLocation";
import { openNodeConnection } from "@/dev/node/openNodeConnection";
import { createFileCache } from "@/src/api/storage/fileCache";
import { createDatabase } from "@/src/database/createDatabase";
import { encodeCellId, getCellAt } from "@/src/features/fog/data/cellGrid";
import { startRecorder } from "@/src/features/journey/recording/recorder";
import { getNavigationController } from "@/src/features/navigation/controller/navigationController";
import { insertRecentSearch } from "@/src/features/search/storage/recentSearchesTable";
import { createTestEnvironment } from "@/test/support/createTestEnvironment";
import { setUpTemporaryDirectories } from "@/test/support/temporaryDirectory";

import { eraseJourneyData } from "./eraseData";

const DESTINATION = MONACO_LANDMARKS[0].place;
const SEARCH_TEXT = "private clinic";
const CACHED_TILE_PATH = "routing/build/13/4264/2987.bin";
const createTemporaryDirectory = setUpTemporaryDirectories();

/** Leaves a search, a cached tile, a track, explored cells and a route in progress in a database file. */
async function recordTrip(fileName) {
  const filePath = path.join(createTemporaryDirectory(), fileName);
  const database = createDatabase(() => openNodeConnection(filePath));
  const { services, location } = createTestEnvironment({ services: { database } });
  const request = { origin: SAMPLE_POSITION, destination: DESTINATION, mode: "walk" };
  const [route] = await fakeRouter.findRoutes(request);

  startRecorder(services);
  await insertRecentSearch(database, SEARCH_TEXT);
  const cache = createFileCache({ database, clock: services.clock, maxSize: 1000 });
  await cache.writeFile("build", CACHED_TILE_PATH, Uint8Array.of(1));
  getNavigationController(services).startNavigation(route, DESTINATION);
  await new Promise((resolve) => setTimeout(resolve, 0));
  await location.travelLine(route.geometry, { speedMps: 5, distanceM: 300, timeScale: Infinity });
  return { services, filePath };
}

test("eraseJourneyData leaves no trace in the bytes of the database and its log", async () => {
  const { services, filePath } = await recordTrip("bytes.db");
  const traces = [
    SEARCH_TEXT,
    CACHED_TILE_PATH,
    DESTINATION.name,
    encodeCellId(getCellAt(SAMPLE_POSITION)),
  ];
  const readBytes = () =>
    Buffer.concat([filePath, `${filePath}-wal`].map((file) => readFileSync(file)));
  const findTraces = () => traces.filter((trace) => readBytes().includes(trace));
  expect(findTraces()).toEqual(traces);

  await eraseJourneyData(services);

  expect(findTraces()).toEqual([]);
});

test("eraseJourneyData empties every table that the trip filled", async () => {
  const { services } = await recordTrip("tables.db");

  await eraseJourneyData(services);

  const { queryRows } = services.database;
  for (const { name } of await queryRows("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
    expect({ name, rows: await queryRows(`SELECT * FROM ${name}`) }).toEqual({ name, rows: [] });
  }
});

test("eraseJourneyData clears the map's ambient cache", async () => {
  const { services } = createTestEnvironment();
  const clearAmbientCache = jest.spyOn(services.offlinePacks, "clearAmbientCache");

  await eraseJourneyData(services);

  expect(clearAmbientCache).toHaveBeenCalledTimes(1);
});
