import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { containsPosition } from "@/src/utils/geo/bounds";
import { setUpTemporaryDirectories } from "@/test/support/temporaryDirectory";

import { buildMapData } from "./buildMapData";

const EXTRACT_PATH = "dev/sample/monaco.osm.pbf";
const TILES_PATH = "dev/sample/monaco.mbtiles";

const createTemporaryDirectory = setUpTemporaryDirectories();

describe("the sample city", () => {
  const outputDirectory = createTemporaryDirectory();
  let manifest;

  beforeAll(async () => {
    manifest = await buildMapData({
      extractPath: EXTRACT_PATH,
      tilesPath: TILES_PATH,
      outputDirectory,
    });
  });

  test("has the documented layout", () => {
    expect(readdirSync(outputDirectory)).toEqual([
      "index",
      "manifest.json",
      "places",
      "routing",
      "skins",
      "style.json",
      "tiles",
    ]);
  });

  test.each(["index", "routing", "places"])("keeps %s/ under the build id", (name) => {
    expect(readdirSync(path.join(outputDirectory, name))).toEqual([manifest.buildId]);
  });

  test("has bounds that hold Monaco and not Nice", () => {
    expect(containsPosition(manifest.bounds, { lat: 43.7384, lon: 7.4246 })).toBe(true);
    expect(containsPosition(manifest.bounds, { lat: 43.7102, lon: 7.262 })).toBe(false);
  });
});

test.each([
  ["missing", null, "does not exist"],
  ["empty", "", "is not an OpenStreetMap PBF file"],
  ["XML", '<?xml version="1.0"?><osm version="0.6"/>', "is not an OpenStreetMap PBF file"],
  ["truncated", readFileSync(EXTRACT_PATH).subarray(0, 20_000), "is truncated"],
])(
  "an extract that is %s gets an error and leaves no output",
  async (_name, content, expectedMessage) => {
    const directory = createTemporaryDirectory();
    const extractPath = path.join(directory, "input.osm.pbf");
    const outputDirectory = path.join(directory, "output");
    if (content !== null) writeFileSync(extractPath, content);

    await expect(
      buildMapData({ extractPath, tilesPath: TILES_PATH, outputDirectory }),
    ).rejects.toThrow(expectedMessage);
    expect(existsSync(outputDirectory)).toBe(false);
  },
);
