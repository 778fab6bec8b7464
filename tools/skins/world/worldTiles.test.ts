import { readFileSync } from "node:fs";
import path from "node:path";

import { VectorTile } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";

import { getTileAt, getTileKey, toMercatorX, toMercatorY } from "@/src/utils/geo/tiles";

import { OUTPUT_DIRECTORY } from "../paths";

// These tests read the output of `npm run skins:build`, which is what the app ships.

const MAX_ZOOM = 3;
const MONACO_HARBOR = { lat: 43.733, lon: 7.42 };

/** Returns whether a polygon of the tile layer contains `position`, by the even-odd rule. */
function isInLayer(layerName, position) {
  const tile = getTileAt(position, MAX_ZOOM);
  const bytes = readFileSync(path.join(OUTPUT_DIRECTORY, `world/${getTileKey(tile)}.pbf`));
  const layer = new VectorTile(new PbfReader(bytes)).layers[layerName];
  const x = (toMercatorX(position.lon) * 2 ** MAX_ZOOM - tile.x) * layer.extent;
  const y = (toMercatorY(position.lat) * 2 ** MAX_ZOOM - tile.y) * layer.extent;

  const features = Array.from({ length: layer.length }, (_, index) => layer.feature(index));
  const crossedEdges = features
    .flatMap((feature) => feature.loadGeometry())
    .flatMap((ring) => ring.slice(1).map((end, index) => [ring[index], end]))
    .filter(([a, b]) => a.y > y !== b.y > y && x < a.x + ((y - a.y) / (b.y - a.y)) * (b.x - a.x));
  return crossedEdges.length % 2 === 1;
}

describe("the expanded land", () => {
  test("contains a coastal street that the outline puts in the sea", () => {
    expect(isInLayer("land", MONACO_HARBOR)).toBe(false);
    expect(isInLayer("expanded-land", MONACO_HARBOR)).toBe(true);
  });

  test.each([
    ["5 km off Monaco", { lat: 43.69, lon: 7.45 }],
    ["in the Caspian Sea, which is a hole in the land", { lat: 42, lon: 50.5 }],
  ])("excludes a point %s", (_, position) => {
    expect(isInLayer("expanded-land", position)).toBe(false);
  });

  test.each([-0.001, 0.001])("reaches the tile boundary at longitude %d", (lon) => {
    expect(isInLayer("expanded-land", { lat: 51.48, lon })).toBe(true);
  });
});
