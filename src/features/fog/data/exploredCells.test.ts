import fc from "fast-check";
import geohash from "ngeohash";

import { openNodeConnection } from "@/dev/node/openNodeConnection";
import { createDatabase } from "@/src/database/createDatabase";

import {
  decodeCellId,
  encodeCellId,
  getCellAreaKm2,
  getCellAt,
  getCellNeighborhood,
  GRID_COLUMN_COUNT,
  GRID_ROW_COUNT,
  MAX_LEVEL,
} from "./cellGrid";
import {
  getCellsAround,
  insertExploredCells,
  selectAreaExploredSince,
  selectExploredTotals,
} from "./exploredCellsTable";
import { selectExploredGrid } from "./exploredChunksTable";

const MONACO = { lat: 43.73429, lon: 7.41957 };

const positionArbitrary = fc.record({
  lat: fc.integer({ min: -89e6, max: 89e6 }).map((value) => (value + 0.3) / 1e6),
  lon: fc.integer({ min: -180e6, max: 180e6 - 1 }).map((value) => (value + 0.3) / 1e6),
});

async function createExploredDatabase(...batches) {
  const database = createDatabase(openNodeConnection);
  for (const cells of batches) {
    await database.runTransaction((transaction) => insertExploredCells(transaction, cells));
  }
  return database;
}

test("a position's cells are its geohash of precision 7 and that geohash's neighbors", () => {
  const property = fc.property(positionArbitrary, (position) => {
    const cellId = geohash.encode(position.lat, position.lon, 7);
    const cellIds = getCellNeighborhood(getCellAt(position)).map(encodeCellId);
    expect(cellIds.sort()).toEqual([cellId, ...geohash.neighbors(cellId)].sort());
  });
  fc.assert(property, { seed: 1 });
});

test("decodeCellId inverts encodeCellId", () => {
  const property = fc.property(positionArbitrary, (position) => {
    expect(decodeCellId(encodeCellId(getCellAt(position)))).toEqual(getCellAt(position));
  });
  fc.assert(property, { seed: 1 });
});

test("a cell at a pole has no neighbors beyond it", () => {
  expect(getCellNeighborhood(getCellAt({ lat: 90, lon: 180 }))).toHaveLength(6);
});

test("the areas of all cells add up to the surface of the Earth", () => {
  let columnAreaKm2 = 0;
  for (let y = 0; y < GRID_ROW_COUNT; y++) columnAreaKm2 += getCellAreaKm2({ x: 0, y });

  expect((columnAreaKm2 * GRID_COLUMN_COUNT) / 1e6).toBeCloseTo(510.07, 1);
});

test("a cell at 60° has half the area of a cell at the equator", () => {
  const getAreaAt = (lat) => getCellAreaKm2(getCellAt({ lat, lon: 0 }));

  expect(getAreaAt(60) / getAreaAt(0)).toBeCloseTo(0.5, 3);
});

test("cells that are explored again count once", async () => {
  const cells = getCellsAround([{ ...MONACO, ts: 1 }]);
  const database = await createExploredDatabase([...cells, ...cells], cells);

  const totals = await selectExploredTotals(database);

  expect(totals.cellCount).toBe(9);
  expect(totals.areaKm2).toBeCloseTo(9 * getCellAreaKm2(getCellAt(MONACO)), 6);
});

test("selectAreaExploredSince counts only cells first seen since that time", async () => {
  const [first, second] = getCellNeighborhood(getCellAt(MONACO));
  const database = await createExploredDatabase(
    [{ ...first, firstSeen: 10 }],
    [first, second].map((cell) => ({ ...cell, firstSeen: 20 })),
  );

  expect(await selectAreaExploredSince(database, 20)).toBe(getCellAreaKm2(second));
});

test("a window at any level shows exactly the cells that cover an explored cell", async () => {
  // The cells straddle 180° and the south pole's rows, where windows wrap and end.
  const cellArbitrary = fc.record({
    x: fc.integer({ min: -300, max: 300 }).map((x) => (x + GRID_COLUMN_COUNT) % GRID_COLUMN_COUNT),
    y: fc.nat(300),
    firstSeen: fc.constant(0),
  });
  const cells = fc.sample(cellArbitrary, { seed: 1, numRuns: 600 });
  const database = await createExploredDatabase(cells.slice(0, 300), cells.slice(300));
  const windowArbitrary = fc.record({
    level: fc.nat(MAX_LEVEL),
    x: fc.integer({ min: -70, max: 10 }),
    y: fc.integer({ min: -40, max: 10 }),
    width: fc.integer({ min: 1, max: 90 }),
    height: fc.integer({ min: 1, max: 90 }),
  });

  const property = fc.asyncProperty(windowArbitrary, async (window) => {
    const { level, x, y, width, height } = window;
    const columnCount = GRID_COLUMN_COUNT >> level;
    const exploredKeys = new Set(cells.map((cell) => `${cell.x >> level},${cell.y >> level}`));
    const expectedGrid = Array.from({ length: width * height }, (_, index) => {
      const column = (x + (index % width) + 2 * columnCount) % columnCount;
      return Number(exploredKeys.has(`${column},${y + Math.floor(index / width)}`));
    });
    expect((await selectExploredGrid(database, window)).join("")).toBe(expectedGrid.join(""));
  });
  await fc.assert(property, { seed: 1 });
});
