import { copyFileSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { Database } from "node-sqlite3-wasm";

import { getTileAt } from "@/src/utils/geo/tiles";
import { setUpTemporaryDirectories } from "@/test/support/temporaryDirectory";

import { readMbtiles } from "./readMbtiles";

const SAMPLE_PATH = "dev/sample/monaco.mbtiles";

const createTemporaryDirectory = setUpTemporaryDirectories();
const readAllTiles = (filePath) =>
  readMbtiles(filePath, createTemporaryDirectory(), async ({ tiles }) => [...tiles]);
const readBounds = (filePath) =>
  readMbtiles(filePath, createTemporaryDirectory(), async ({ bounds }) => bounds);

function editSampleCopy(sql) {
  const filePath = path.join(createTemporaryDirectory(), "edited.mbtiles");
  copyFileSync(SAMPLE_PATH, filePath);
  const database = new Database(filePath);
  database.exec(sql);
  database.close();
  return filePath;
}

test("yields uncompressed tiles in the XYZ scheme", async () => {
  const { x, y } = getTileAt({ lat: 43.7392, lon: 7.428 }, 14);
  const { bytes } = (await readAllTiles(SAMPLE_PATH)).find(
    ({ tile }) => tile.x === x && tile.y === y,
  );

  expect(Buffer.from(bytes).includes("Casino")).toBe(true);
});

test("skips tiles above zoom 14", async () => {
  const filePath = editSampleCopy("INSERT INTO tiles VALUES (15, 0, 0, x'1a00')");

  expect(await readAllTiles(filePath)).toHaveLength(29);
});

test("reads a file in WAL mode", async () => {
  const filePath = editSampleCopy("PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL");

  expect(await readAllTiles(filePath)).toHaveLength(29);
});

test.each([
  ["raster tiles", "UPDATE metadata SET value = 'png' WHERE name = 'format'", 'format is "png"'],
  ["another schema", "UPDATE metadata SET value = '{}' WHERE name = 'json'", "OpenMapTiles schema"],
  ["no street-level tiles", "DELETE FROM tiles WHERE zoom_level = 14", "no tile at zoom 14"],
  ["a truncated tile", "UPDATE tiles SET tile_data = substr(tile_data, 1, 15)", "unexpected end"],
])("refuses a file with %s", async (_name, sql, expectedMessage) => {
  await expect(readAllTiles(editSampleCopy(sql))).rejects.toThrow(expectedMessage);
});

test("refuses a truncated file", async () => {
  const filePath = path.join(createTemporaryDirectory(), "truncated.mbtiles");
  writeFileSync(filePath, readFileSync(SAMPLE_PATH).subarray(0, 100_000));

  await expect(readAllTiles(filePath)).rejects.toThrow(
    "truncated.mbtiles: database disk image is malformed",
  );
});

test("refuses a missing file", async () => {
  await expect(readAllTiles("missing.mbtiles")).rejects.toThrow("missing.mbtiles does not exist");
});

test("reads the bounds from the metadata", async () => {
  expect(await readBounds(SAMPLE_PATH)).toEqual([7.4, 43.715, 7.455, 43.76]);
});

test("reports missing bounds as null", async () => {
  expect(await readBounds(editSampleCopy("DELETE FROM metadata WHERE name = 'bounds'"))).toBeNull();
});
