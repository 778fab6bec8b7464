import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { validateStyleMin } from "@maplibre/maplibre-gl-style-spec";

import { openMapDataDirectory } from "@/dev/node/openMapDataDirectory";
import { getDataTilePath } from "@/src/api/formats/paths";
import { setUpTemporaryDirectories } from "@/test/support/temporaryDirectory";

import { createMapDataWriter } from "./createMapDataWriter";

const TILES = [
  { layer: "routing", zoom: 12, x: 2132, y: 1493 },
  { layer: "routing", zoom: 12, x: 2131, y: 1493 },
  { layer: "routing", zoom: 12, x: 100, y: 200 },
  { layer: "places", zoom: 0, x: 0, y: 0 },
  { layer: "details", zoom: 0, x: 0, y: 0 },
];

const createTemporaryDirectory = setUpTemporaryDirectories();
const encodeTile = (tile, salt = "") => new TextEncoder().encode(JSON.stringify(tile) + salt);

function writeBuild(tiles, salt) {
  const directory = createTemporaryDirectory();
  const writer = createMapDataWriter(directory);
  for (const tile of tiles) writer.writeDataTile(tile, encodeTile(tile, salt));
  return { directory, buildId: writer.finishBuild().buildId };
}

test.each(TILES)("openMapDataDirectory reads back %j", async (tile) => {
  const [build] = await openMapDataDirectory(writeBuild(TILES).directory).getBuilds();

  expect([...(await build.readTile(tile))]).toEqual([...encodeTile(tile)]);
});

test("openMapDataDirectory rejects a modified tile", async () => {
  const { directory, buildId } = writeBuild(TILES);
  writeFileSync(path.join(directory, getDataTilePath(buildId, TILES[0])), encodeTile(TILES[1]));
  const [build] = await openMapDataDirectory(directory).getBuilds();

  await expect(build.readTile(TILES[0])).rejects.toMatchObject({ code: "corrupt" });
});

test("the build id does not depend on the order of the tiles", () => {
  expect(writeBuild([...TILES].reverse()).buildId).toBe(writeBuild(TILES).buildId);
});

test("the build id depends on the content of the tiles", () => {
  expect(writeBuild(TILES, "a").buildId).not.toBe(writeBuild(TILES, "b").buildId);
});

test("writeDataTile refuses a tile that is written twice", () => {
  expect(() => writeBuild([TILES[0], TILES[0]])).toThrow("EEXIST");
});

test("writeDataTile refuses a tile outside the grid", () => {
  expect(() => writeBuild([{ layer: "routing", zoom: 2, x: 4, y: 0 }])).toThrow("2/4/0 is outside");
});

test("style.json is a valid style", () => {
  const text = readFileSync(path.join(writeBuild(TILES).directory, "style.json"), "utf8");

  expect(validateStyleMin(JSON.parse(text))).toEqual([]);
});
