import { resolveStyleUrls } from "./resolveStyleUrls";

const BASE_URLS = { mapDataUrl: "https://maps.example/$&", skinAssetsUrl: "asset://skins" };
const INLINE_SOURCE = { type: "geojson", data: { type: "FeatureCollection", features: [] } };
const STYLE = {
  version: 8,
  sprite: "{skinAssetsUrl}/coast/sprites/day",
  glyphs: "{skinAssetsUrl}/glyphs/{fontstack}/{range}.pbf",
  sources: {
    basemap: { type: "vector", tiles: ["{mapDataUrl}/tiles/{z}/{x}/{y}.pbf"] },
    coverage: { type: "geojson", data: "{mapDataUrl}/tiles/coverage.geojson" },
    route: INLINE_SOURCE,
  },
  layers: [],
};

test("fills in every base URL and keeps MapLibre's own placeholders", () => {
  expect(resolveStyleUrls(STYLE, BASE_URLS)).toEqual({
    ...STYLE,
    sprite: "asset://skins/coast/sprites/day",
    glyphs: "asset://skins/glyphs/{fontstack}/{range}.pbf",
    sources: {
      basemap: { type: "vector", tiles: ["https://maps.example/$&/tiles/{z}/{x}/{y}.pbf"] },
      coverage: { type: "geojson", data: "https://maps.example/$&/tiles/coverage.geojson" },
      route: INLINE_SOURCE,
    },
  });
});

test.each([
  ["an absolute sprite URL", { sprite: "https://other.example/sprite" }],
  ["a placeholder that is continued into another host", { sprite: "{mapDataUrl}.other.example/a" }],
  ["a placeholder without a base URL", { glyphs: "{downloadedSkinUrl}/{fontstack}/{range}.pbf" }],
  ["a TileJSON source", { sources: { basemap: { type: "vector", url: "https://other.example" } } }],
  ["an image source", { sources: { logo: { type: "image", url: "https://other.example/a.png" } } }],
])("rejects %s", (_, changes) => {
  expect(() => resolveStyleUrls({ ...STYLE, ...changes }, BASE_URLS)).toThrow(
    /placeholder|must be/,
  );
});
