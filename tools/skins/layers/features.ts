import type { ExpressionSpecification } from "@maplibre/maplibre-gl-style-spec";

export const SOURCE_IDS = { basemap: "basemap", world: "world", coverage: "coverage" } as const;

/** The features that a layer draws, and the zoom range in which it draws them by default. */
export interface FeatureSet {
  source: string;
  sourceLayer?: string;
  filter?: ExpressionSpecification;
  minZoom?: number;
  maxZoom?: number;
}

/** From this zoom on, the display tiles replace the world outline wherever they have data. */
export const REGION_ZOOM = 7;
/** From this zoom on, roads have their full strokes instead of the overview line. */
const STREET_ZOOM = 13;
/** The world outline is off by kilometers, so it is gone before streets fill the screen. */
export const WORLD_MAX_ZOOM = 14;

export function hasValue(attribute: string, values: readonly string[]): ExpressionSpecification {
  return ["match", ["get", attribute], [...values], true, false];
}

export function hasClass(...classes: string[]): ExpressionSpecification {
  return hasValue("class", classes);
}

export function narrowFeatures(features: FeatureSet, filter: ExpressionSpecification): FeatureSet {
  return { ...features, filter: features.filter ? ["all", features.filter, filter] : filter };
}

/** Selects from a layer of the OpenMapTiles schema. */
export function selectFeatures(
  sourceLayer: string,
  minZoom: number,
  filter?: ExpressionSpecification,
): FeatureSet {
  return { source: SOURCE_IDS.basemap, sourceLayer, minZoom, filter };
}

export const IS_POINT: ExpressionSpecification = ["==", ["geometry-type"], "Point"];
export const IS_LINE: ExpressionSpecification = ["==", ["geometry-type"], "LineString"];
export const IS_POLYGON: ExpressionSpecification = ["==", ["geometry-type"], "Polygon"];
const IS_TUNNEL: ExpressionSpecification = ["==", ["get", "brunnel"], "tunnel"];
const IS_ABOVE_GROUND: ExpressionSpecification = ["!", IS_TUNNEL];

export const WATER = selectFeatures("water", REGION_ZOOM, IS_ABOVE_GROUND);
export const OCEAN = narrowFeatures(WATER, hasClass("ocean"));
/**
 * For outlines. Below `WORLD_MAX_ZOOM` they would trace an extract's edge across the open sea.
 * Tiles cut the sea just outside their edge, so a stroke that reaches more than 4.5 points into the
 * water shows as a seam there. Stamps have no such limit.
 */
export const SEASHORE: FeatureSet = { ...OCEAN, minZoom: WORLD_MAX_ZOOM };
export const ALL_SHORES = narrowFeatures({ ...WATER, minZoom: 10 }, [
  "any",
  ["!", hasClass("ocean")],
  [">=", ["zoom"], WORLD_MAX_ZOOM],
]);
export const INLAND_WATER = narrowFeatures(WATER, ["!", hasClass("ocean")]);
export const WATERWAYS = selectFeatures("waterway", 8, [
  "all",
  IS_ABOVE_GROUND,
  ["any", hasClass("river", "canal"), [">=", ["zoom"], STREET_ZOOM]],
]);

export const GREENERY = selectFeatures("landcover", REGION_ZOOM, hasClass("grass", "wood"));
export const WOODS = selectFeatures("landcover", REGION_ZOOM, hasClass("wood"));
export const FARMLAND = selectFeatures("landcover", 9, hasClass("farmland", "wetland"));
export const BEACHES = selectFeatures("landcover", 11, hasClass("sand"));
export const SPORTS_GROUNDS = selectFeatures(
  "landuse",
  STREET_ZOOM,
  hasClass("pitch", "stadium", "playground", "cemetery"),
);
/** Replaces the buildings below their minimum zoom. */
export const BUILT_UP_AREAS: FeatureSet = {
  ...selectFeatures("landuse", 8, hasClass("residential", "commercial", "retail", "industrial")),
  maxZoom: 14,
};
export const BUILDINGS = selectFeatures("building", 14, IS_POLYGON);

function selectWays(minZoom: number, filter: ExpressionSpecification): FeatureSet {
  return selectFeatures("transportation", minZoom, ["all", IS_LINE, filter]);
}

const MAJOR_ROAD_CLASSES = ["motorway", "trunk", "primary", "secondary", "tertiary"];
export const ROAD_CLASSES = [...MAJOR_ROAD_CLASSES, "minor"];

const ALL_ROADS = selectWays(STREET_ZOOM, hasClass(...ROAD_CLASSES));
export const OVERVIEW_ROADS: FeatureSet = { ...ALL_ROADS, minZoom: 5, maxZoom: STREET_ZOOM };
export const ROADS = narrowFeatures(ALL_ROADS, IS_ABOVE_GROUND);
export const MAJOR_ROADS = narrowFeatures(ROADS, hasClass(...MAJOR_ROAD_CLASSES));
export const MINOR_ROADS = narrowFeatures(ROADS, hasClass("minor"));
export const TUNNELS = narrowFeatures(ALL_ROADS, IS_TUNNEL);
export const BRIDGES: FeatureSet = {
  ...narrowFeatures(ALL_ROADS, ["==", ["get", "brunnel"], "bridge"]),
  minZoom: 14,
};
export const SERVICE_ROADS = selectWays(14, ["all", IS_ABOVE_GROUND, hasClass("service", "track")]);
export const PATHS = selectWays(14, ["all", IS_ABOVE_GROUND, hasClass("path")]);
export const PIERS = selectFeatures("transportation", STREET_ZOOM, hasClass("pier"));
export const FERRIES = selectWays(10, hasClass("ferry"));
/** Planetiler groups light rail as "transit"; tilemaker writes the OpenStreetMap value. */
export const RAILWAYS = selectWays(9, [
  "all",
  IS_ABOVE_GROUND,
  hasClass("rail", "transit", "tram", "light_rail", "subway", "monorail", "narrow_gauge"),
  ["any", ["!", ["has", "service"]], [">=", ["zoom"], 15]],
]);
export const RUNWAYS = selectFeatures("aeroway", 10, [
  "all",
  IS_LINE,
  hasClass("runway", "taxiway"),
]);
export const BORDERS = selectFeatures("boundary", REGION_ZOOM, [
  "all",
  ["<=", ["to-number", ["get", "admin_level"], 99], 4],
  ["!=", ["get", "maritime"], 1],
]);

/** Picks one of `variants` for each building; the same building always gets the same one. */
export function selectBuildingVariant(variants: string[]): ExpressionSpecification {
  const height: ExpressionSpecification = ["round", ["to-number", ["get", "render_height"]]];
  const index = ["%", ["+", ["to-number", ["id"], 0], height], variants.length];
  const branches = variants.slice(1).flatMap((variant, offset) => [offset + 1, variant]);
  return ["match", index, ...branches, variants[0]] as ExpressionSpecification;
}
