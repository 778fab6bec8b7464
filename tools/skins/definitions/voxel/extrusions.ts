import type { ExpressionSpecification, LayerSpecification } from "@maplibre/maplibre-gl-style-spec";

import * as features from "../../layers/features";
import { createLayerBase } from "../../layers/primitives";

export const EXTRUSION_ZOOM = 15;

const BLOCK_HEIGHT_M = 7;
/** Real heights would hide the streets behind them on a tilted map. */
const MAX_BLOCK_COUNT = 3;
const METERS_PER_BLOCK = 15;
const TOP_THICKNESS_M = 1;

const BUILDING_HEIGHT: ExpressionSpecification = [
  "*",
  BLOCK_HEIGHT_M,
  [
    "min",
    MAX_BLOCK_COUNT,
    ["+", 1, ["floor", ["/", ["to-number", ["get", "render_height"]], METERS_PER_BLOCK]]],
  ],
];
const GREENERY_HEIGHT: ExpressionSpecification = [
  "match",
  ["get", "class"],
  "wood",
  BLOCK_HEIGHT_M,
  BLOCK_HEIGHT_M / 2,
];

export const ROOF_PATTERN = features.selectBuildingVariant([
  "roof-brick",
  "roof-teal",
  "roof-straw",
  "roof-brick",
  "roof-slate",
]);
export const GREENERY_PATTERN: ExpressionSpecification = [
  "match",
  ["get", "class"],
  "wood",
  "leaves",
  "lawn",
];

interface Solid {
  height: ExpressionSpecification;
  sidePattern: string | ExpressionSpecification;
  topPattern: ExpressionSpecification;
}

/** An extrusion has one pattern, so a solid is two: its sides, and a thin slab on top of them. */
function createSolidLayers(
  id: string,
  featureSet: features.FeatureSet,
  solid: Solid,
): LayerSpecification[] {
  const sideHeight: ExpressionSpecification = ["-", solid.height, TOP_THICKNESS_M];
  const parts = [
    { name: "sides", pattern: solid.sidePattern, base: 0, height: sideHeight },
    { name: "top", pattern: solid.topPattern, base: sideHeight, height: solid.height },
  ];
  return parts.map(({ name, pattern, base, height }) => ({
    ...createLayerBase(`${id}-${name}`, featureSet, { minZoom: EXTRUSION_ZOOM }),
    type: "fill-extrusion",
    paint: {
      "fill-extrusion-pattern": pattern,
      "fill-extrusion-base": base,
      "fill-extrusion-height": height,
      "fill-extrusion-vertical-gradient": false,
    },
  }));
}

export function createTerraceLayers(): LayerSpecification[] {
  return createSolidLayers("terraces", features.GREENERY, {
    height: GREENERY_HEIGHT,
    sidePattern: "dirt",
    topPattern: GREENERY_PATTERN,
  });
}

export function createBuildingLayers(): LayerSpecification[] {
  return createSolidLayers("buildings", features.BUILDINGS, {
    height: BUILDING_HEIGHT,
    sidePattern: features.selectBuildingVariant(["wall-plaster", "wall-wood", "wall-stone"]),
    topPattern: ROOF_PATTERN,
  });
}
