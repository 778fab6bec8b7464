import { screen } from "expo-router/testing-library";

import { openNodeConnection } from "@/dev/node/openNodeConnection";
import { createDatabase } from "@/src/database/createDatabase";
import { createPlaceSearch } from "@/src/features/search/engine/createPlaceSearch";
import { BUNDLED_SKINS } from "@/src/features/skins/utils/bundledSkins";
import { boundaryGeocoder } from "@/src/services/boundaryGeocoder";

import { advanceTime } from "./support/advanceTime";
import { renderApp } from "./support/renderApp";

// Jest calls a module's factory when the module is first required.
const mockRecordLoad = jest.fn();
jest.mock("@rapideditor/country-coder", () => mockRecordLoad("country boundaries"));
jest.mock("country-flag-icons/string/1x1", () => mockRecordLoad("flags"));
jest.mock("@/assets/generated/worldCities.json", () => mockRecordLoad("city list"));
jest.mock("@/assets/generated/credits.json", () => mockRecordLoad("credits"));

const LOOKS = BUNDLED_SKINS.flatMap((skin) => skin.looks);
const SMALL_TABLES = [
  "earned_achievements", // At most ten rows.
  "json_each", // A statement's parameter.
  "navigation_session", // At most one row.
  "navigation_trip", // At most one row.
  "offline_regions", // One row per downloaded region.
];

async function launchApp(options) {
  await renderApp(options);
  await screen.findByTestId("fake-map");
  await advanceTime(1000);
}

afterEach(() => jest.restoreAllMocks());

test("start-up loads no country boundaries, flags, city list or credits", async () => {
  const placeSearch = createPlaceSearch({ mapData: { getBuilds: async () => [] } });

  await launchApp({
    // The first recorded point of a day needs the boundaries.
    settings: { recordJourney: false },
    services: { placeSearch, reverseGeocoder: boundaryGeocoder },
  });

  expect(mockRecordLoad).not.toHaveBeenCalled();
});

test.each(["loadStyle", "loadFonts"])("start-up calls %s of the active look only", async (name) => {
  for (const look of LOOKS) jest.spyOn(look, name);

  await launchApp();

  const loadedLooks = LOOKS.filter((look) => look[name].mock.calls.length > 0);
  expect(loadedLooks.map((look) => look.id)).toEqual(["coast-daytime"]);
});

test("start-up scans no table that grows with use", async () => {
  const connection = await openNodeConnection();
  const spies = ["queryRows", "executeStatement"].map((name) => jest.spyOn(connection, name));

  await launchApp({ services: { database: createDatabase(async () => connection) } });

  const steps = [];
  for (const [sql, parameters] of spies.flatMap((spy) => [...spy.mock.calls])) {
    steps.push(...(await connection.queryRows(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
  }
  const details = steps.map((step) => step.detail);
  expect(details).toContainEqual(expect.stringMatching(/^SEARCH explored_chunks/));
  const scannedTables = details.flatMap((detail) => /^SCAN (\w+)/.exec(detail)?.[1] ?? []);
  expect(scannedTables.filter((table) => !SMALL_TABLES.includes(table))).toEqual([]);
});
