import { VectorTile } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";

import { MAX_DISPLAY_ZOOM } from "@/src/api/formats/packStyle";
import type { MapDataHost } from "@/src/services/types/offline.types";
import type { Bounds, TileId } from "@/src/types/geo.types";
import { clamp } from "@/src/utils/clamp";
import { containsPosition, getBoundsCenter, getLongitudeSpan } from "@/src/utils/geo/bounds";
import { getDistanceM, wrapDegrees } from "@/src/utils/geo/spherical";
import { toMercatorX, toMercatorY } from "@/src/utils/geo/tiles";

import type { RegionThumbnailPaths } from "../types/region.types";

export const THUMBNAIL_SIZE = 120;

/** OpenMapTiles classes, in descending order of how well they name an area. */
const PLACE_CLASSES = ["city", "town", "island", "village", "suburb", "neighbourhood", "hamlet"];
const ROAD_CLASSES = new Set(["motorway", "trunk", "primary", "secondary", "tertiary"]);
const MIN_CROP_RATIO = 0.2;
const MAX_PATH_LENGTH = 20_000;

/** The up to four display tiles that show a whole region. */
interface RegionOverview {
  bounds: Bounds;
  /** The square around `bounds`, in tile units. */
  square: { left: number; top: number; side: number };
  /** Across the antimeridian, `id.x` continues past the last column. */
  tiles: { id: TileId; content: VectorTile }[];
}

export async function fetchRegionOverview(
  host: Pick<MapDataHost, "fetchDisplayTile">,
  bounds: Bounds,
  signal: AbortSignal,
): Promise<RegionOverview> {
  const [west, south, , north] = bounds;
  const width = getLongitudeSpan(bounds) / 360;
  const height = toMercatorY(south) - toMercatorY(north);
  const longSide = Math.max(width, height);
  const zoom = clamp(Math.floor(-Math.log2(longSide)), 0, MAX_DISPLAY_ZOOM);
  const axisTileCount = 2 ** zoom;
  const square = {
    left: (toMercatorX(west) + (width - longSide) / 2) * axisTileCount,
    top: (toMercatorY(north) + (height - longSide) / 2) * axisTileCount,
    side: longSide * axisTileCount,
  };

  const listIndices = (start: number) => [
    ...new Set([Math.floor(start), Math.floor(start + square.side)]),
  ];
  const rows = listIndices(square.top).filter((y) => y >= 0 && y < axisTileCount);
  const ids = listIndices(square.left).flatMap((x) => rows.map((y) => ({ zoom, x, y })));
  const tiles = await Promise.all(
    ids.map(async (id) => {
      const x = (id.x + axisTileCount) % axisTileCount;
      const bytes = await host.fetchDisplayTile({ ...id, x }, signal);
      return bytes ? [{ id, content: new VectorTile(new PbfReader(bytes)) }] : [];
    }),
  );
  return { bounds, square, tiles: tiles.flat() };
}

function listFeatures({ tiles }: RegionOverview, layerName: string) {
  return tiles.flatMap(({ id, content }) => {
    const layer = content.layers[layerName];
    return Array.from({ length: layer?.length ?? 0 }, (_, index) => ({
      tileId: id,
      feature: layer.feature(index),
    }));
  });
}

/** Returns the name of the most important settlement inside the region, or null. */
export function findRegionName(overview: RegionOverview): string | null {
  const candidates = listFeatures(overview, "place").flatMap(({ tileId, feature }) => {
    const { geometry } = feature.toGeoJSON(tileId.x, tileId.y, tileId.zoom);
    const { properties } = feature;
    const name = properties["name:en"] ?? properties.name ?? properties["name:latin"];
    const classIndex = PLACE_CLASSES.indexOf(String(properties.class));
    if (!name || classIndex < 0 || geometry.type !== "Point") return [];

    const [lon, lat] = geometry.coordinates;
    const position = { lat, lon: wrapDegrees(lon) };
    if (!containsPosition(overview.bounds, position)) return [];
    const offsetM = getDistanceM(position, getBoundsCenter(overview.bounds));
    return { name: String(name), classIndex, rank: Number(properties.rank ?? Infinity), offsetM };
  });
  candidates.sort(
    (a, b) => a.classIndex - b.classIndex || a.rank - b.rank || a.offsetM - b.offsetM,
  );
  return candidates[0]?.name ?? null;
}

type Square = RegionOverview["square"];
/** In tile units. */
type Line = { x: number; y: number }[];

function listLines(features: ReturnType<typeof listFeatures>): Line[] {
  return features.flatMap(({ tileId, feature }) =>
    feature.loadGeometry().map((line) =>
      line.map(({ x, y }) => ({
        x: tileId.x + x / feature.extent,
        y: tileId.y + y / feature.extent,
      })),
    ),
  );
}

/** Shrinks `square` to the roads inside it, which leaves out open sea and unmapped land. */
function cropToRoads(square: Square, roads: Line[]): Square {
  const { left, top, side } = square;
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of roads.flat()) {
    if (x < left || x > left + side || y < top || y > top + side) continue;
    [minX, maxX] = [Math.min(minX, x), Math.max(maxX, x)];
    [minY, maxY] = [Math.min(minY, y), Math.max(maxY, y)];
  }
  const croppedSide = Math.max(maxX - minX, maxY - minY);
  if (croppedSide < side * MIN_CROP_RATIO) return square;
  return {
    left: (minX + maxX - croppedSide) / 2,
    top: (minY + maxY - croppedSide) / 2,
    side: croppedSide,
  };
}

/** Points outside the square move to just past its edge, where repeated ones drop out. */
function drawLines(lines: Line[], { left, top, side }: Square): string {
  const toUnits = (offset: number) =>
    clamp(Math.round((offset / side) * THUMBNAIL_SIZE), -4, THUMBNAIL_SIZE + 4);

  let path = "";
  for (const line of lines) {
    if (path.length > MAX_PATH_LENGTH) break;
    const points = line
      .map(({ x, y }) => `${toUnits(x - left)} ${toUnits(y - top)}`)
      .filter((point, index, allPoints) => point !== allPoints[index - 1]);
    if (points.length > 1) path += `M${points.join(" ")}`;
  }
  return path;
}

/** Returns the region's water and main roads, or null when it has neither. */
export function drawThumbnail(overview: RegionOverview): RegionThumbnailPaths | null {
  const roadLines = listLines(
    listFeatures(overview, "transportation").filter(({ feature }) =>
      ROAD_CLASSES.has(String(feature.properties.class)),
    ),
  );
  const square = cropToRoads(overview.square, roadLines);
  const water = drawLines(listLines(listFeatures(overview, "water")), square);
  const roads = drawLines(roadLines, square);
  return water || roads ? { water, roads } : null;
}
