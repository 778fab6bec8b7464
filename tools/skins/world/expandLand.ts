import { geoJSONToTile, type GeoJSONVTFeature } from "@maplibre/geojson-vt";
import { Resvg } from "@resvg/resvg-js";
import { contours } from "d3-contour";
import type { MultiPolygon, Position } from "geojson";

import type { TileId } from "@/src/types/geo.types";
import { fromMercatorX, fromMercatorY } from "@/src/utils/geo/tiles";

import { createSvg } from "../art/svg";

// Lengths are in tile units. At zoom 3 and an extent of 8192, a unit is 611 m at the equator.
const COAST_MARGIN = 5;
const PIXEL_SIZE = 8;
/** The raster extends this far beyond the tile, so that the polygons of adjacent tiles overlap. */
const RASTER_BUFFER = 32;
const SIMPLIFICATION_TOLERANCE = 1.5;

const HALF_OPAQUE_ALPHA = 127.5;

/** Returns the alpha channel of `land`, filled and stroked, as `rasterSize` rows of pixels. */
function rasterizeLand(land: GeoJSONVTFeature[], rasterSize: number): number[] {
  const paths = land.map(({ geometry }) => {
    const rings = geometry.map((ring) => `M${ring.join(" ")}Z`);
    return `<path d="${rings.join("")}"/>`;
  });
  const transform = `scale(${1 / PIXEL_SIZE}) translate(${RASTER_BUFFER} ${RASTER_BUFFER})`;
  const stroke = `stroke="black" stroke-width="${2 * COAST_MARGIN}" stroke-linejoin="round"`;
  const group = `<g transform="${transform}" ${stroke}>${paths.join("")}</g>`;
  const svg = createSvg(rasterSize, rasterSize, group);
  const { pixels } = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
  const alphas = new Array<number>(rasterSize ** 2);
  for (let index = 0; index < alphas.length; index++) alphas[index] = pixels[index * 4 + 3];
  return alphas;
}

/**
 * Returns the polygons of `land`, which are in the coordinates of `tile`, grown by `COAST_MARGIN`.
 * Tracing a raster merges the parts that come to overlap, which an offset of each ring would not.
 */
export function expandLand(
  land: GeoJSONVTFeature[],
  { zoom, x, y }: TileId,
  extent: number,
): GeoJSONVTFeature[] {
  if (land.length === 0) return [];
  const rasterSize = (extent + 2 * RASTER_BUFFER) / PIXEL_SIZE;
  const { coordinates } = contours()
    .size([rasterSize, rasterSize])
    .contour(rasterizeLand(land, rasterSize), HALF_OPAQUE_ALPHA);

  const toMercator = (tileIndex: number, pixel: number) =>
    (tileIndex + (pixel * PIXEL_SIZE - RASTER_BUFFER) / extent) / 2 ** zoom;
  const toPosition = ([column, row]: Position) => [
    fromMercatorX(toMercator(x, column)),
    fromMercatorY(toMercator(y, row)),
  ];
  const geometry: MultiPolygon = {
    type: "MultiPolygon",
    coordinates: coordinates.map((rings) => rings.map((ring) => ring.map(toPosition))),
  };
  const options = { extent, tolerance: SIMPLIFICATION_TOLERANCE };
  return geoJSONToTile(geometry, zoom, x, y, options).features;
}
