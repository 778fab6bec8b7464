import type { LayerSpecification } from "@maplibre/maplibre-gl-style-spec";

import { drawPlaceIcon, drawSprites } from "./drawSprites";
import { LOOKS } from "./looks";
import { type PixelPalette, PALETTE } from "./palette";
import { createFontFace } from "../../fonts";
import * as features from "../../layers/features";
import {
  createFillLayer,
  createLayerBase,
  createLineLayer,
  createLineLayers,
  createStampLayer,
  type Stamp,
  type Stroke,
} from "../../layers/primitives";
import { createWaterwayLayer, type RoadDesign } from "../../layers/ways";
import { interpolateByZoom, scaleByZoom } from "../../layers/zoomCurves";
import type { SkinDefinition } from "../../skin.types";

/** Stepped edges take thousands of symbols, so they are limited to the zooms that show few roads. */
const STEPPED_ZOOM = 15;
const ROAD_WIDTH = { major: 7.5, minor: 5.5 };
const SQUARE_ENDS = { cap: "square", join: "miter" } as const;
const HARD_EDGE = { isAntialiased: false };

const IS_MINOR_ROAD = features.hasClass("minor");
const ROAD_STAMP_SIZE = interpolateByZoom({
  15: ["case", IS_MINOR_ROAD, 0.75, 0.9],
  16: ["case", IS_MINOR_ROAD, 0.92, 1.12],
  19: ["case", IS_MINOR_ROAD, 2.4, 3],
});

function createSquareStamp(icon: string, spacing: number, size?: Stamp["size"]): Stamp {
  return { icon, spacing, size, minZoom: STEPPED_ZOOM };
}

function createTerrainLayers(palette: PixelPalette) {
  return [
    createFillLayer("sports-grounds", features.SPORTS_GROUNDS, {
      color: palette.town,
      ...HARD_EDGE,
    }),
    createFillLayer("plots", features.BUILDINGS, { pattern: "plot", ...HARD_EDGE }),
    createLineLayer("plots-edge", features.BUILDINGS, {
      color: palette.border,
      width: 1.5,
      minZoom: 17,
      ...SQUARE_ENDS,
    }),
    createFillLayer("greenery", features.GREENERY, { pattern: "forest", ...HARD_EDGE }),
    createWaterwayLayer(palette.river),
    // Antialiasing covers the hairline of land between an extract's sea and the world outline's.
    createFillLayer("water", features.WATER, { pattern: "water" }),
    createLineLayer("water-edge", features.ALL_SHORES, {
      color: palette.sand,
      width: 4,
      ...SQUARE_ENDS,
    }),
    ...createLineLayers("ocean", features.SEASHORE, {
      shallows: createSquareStamp("shallows", 10),
      surf: createSquareStamp("surf", 8),
      shore: createSquareStamp("shore", 6),
    }),
    createStampLayer("piers", features.PIERS, {
      icon: "plank",
      spacing: 4,
      size: scaleByZoom(1, "way"),
      minZoom: 14,
    }),
    createStampLayer("trees", features.GREENERY, {
      icon: "tree",
      spacing: 18,
      minZoom: STEPPED_ZOOM,
    }),
  ];
}

function createRoadDesign(palette: PixelPalette): RoadDesign {
  const edge: Stroke = {
    color: palette.roadEdge,
    width: { major: 11.5, minor: 9.5 },
    ...SQUARE_ENDS,
  };
  const dirt: Stroke = { color: palette.road, width: ROAD_WIDTH, ...SQUARE_ENDS };
  return {
    overview: { edge: { ...edge, minZoom: 8 }, dirt },
    street: {
      edge,
      "stepped-edge": createSquareStamp("road-edge", 7, ROAD_STAMP_SIZE),
      dirt,
      "stepped-dirt": createSquareStamp("road", 7, ROAD_STAMP_SIZE),
    },
    bridge: { edge: { ...edge, color: palette.ink }, dirt },
  };
}

/** Houses replace the footprints, and invisible symbols on the roads keep them off the roads. */
function createHouseLayers(): LayerSpecification[] {
  return [
    {
      ...createLayerBase("houses", features.BUILDINGS, { minZoom: STEPPED_ZOOM }),
      type: "symbol",
      layout: {
        "icon-image": features.selectBuildingVariant(["house-0", "house-1", "house-2", "house-3"]),
        "icon-size": interpolateByZoom({ 16: 1, 18: 2 }),
        "icon-padding": 0,
      },
    },
    createStampLayer("road-obstacles", features.ROADS, {
      ...createSquareStamp("blank", 16, 0.1),
      isObstacle: true,
    }),
  ];
}

const ROUTE_STAMP_SIZE = scaleByZoom(1, "route");

export const pixel: SkinDefinition<PixelPalette> = {
  id: "pixel",
  name: "Pixel",
  styleVersion: 1,
  fonts: {
    display: { face: createFontFace("jersey-15", "Jersey15_400Regular"), sizeScale: 1.3 },
    body: { face: createFontFace("jersey-15", "Jersey15_400Regular"), sizeScale: 1.25 },
  },
  palette: PALETTE,
  looks: LOOKS,
  createDesign: (palette) => ({
    ground: {
      land: { pattern: "grass" },
      sea: { water: { pattern: "water" } },
      coastline: {
        shallows: { icon: "shallows", spacing: 7, size: 0.45 },
        shore: { icon: "shore", spacing: 4, size: 0.5 },
      },
      borderColor: palette.border,
    },
    landCover: {
      towns: { color: palette.town, ...HARD_EDGE },
      farmland: { color: palette.field, ...HARD_EDGE },
      beaches: { color: palette.sand, ...HARD_EDGE },
    },
    terrainLayers: createTerrainLayers(palette),
    minorWays: {
      ferryColor: palette.surf,
      runwayColor: palette.mutedRoute,
      tunnel: { color: palette.roadEdge, width: ROAD_WIDTH, opacity: 0.5 },
      path: { color: palette.road, width: 2, dash: [1, 1], minZoom: 16 },
      service: { color: palette.path, width: 3, ...SQUARE_ENDS },
      railColor: palette.ink,
    },
    roads: createRoadDesign(palette),
    borderColor: palette.ink,
    sceneryLayers: createHouseLayers(),
    labels: {
      street: { size: 15, color: palette.text, haloColor: palette.halo, haloWidth: 1.8 },
      district: {
        size: 21,
        color: palette.signText,
        haloColor: palette.ink,
        haloWidth: 0,
        maxWidth: 12,
        backgroundPadding: [3, 11, 5, 11],
      },
      country: { size: 24, color: palette.signText, haloColor: palette.ink, haloWidth: 2 },
      water: { color: palette.waterText, haloColor: palette.halo },
      oneWayColor: palette.roadEdge,
    },
    overlays: {
      // The strokes close the gaps that stamps leave at the ends and at tile edges.
      route: {
        edge: { color: palette.routeEdge, width: 14, ...SQUARE_ENDS },
        "stepped-edge": { icon: "route-edge", spacing: 7, size: ROUTE_STAMP_SIZE },
        fill: { color: palette.route, width: 7, ...SQUARE_ENDS },
        "stepped-fill": { icon: "route-fill", spacing: 7, size: ROUTE_STAMP_SIZE },
        dots: { icon: "route-dot", spacing: 14, size: ROUTE_STAMP_SIZE },
      },
      routeWidth: 14,
      routeColor: palette.route,
      casingColor: palette.routeEdge,
      mutedColor: palette.mutedRoute,
      maneuver: { color: palette.routeDot, outlineColor: palette.routeEdge },
      headingOrbitRadius: 36,
      destinationOffset: [14, -16],
    },
    drawPlaceIcon: (icon) => drawPlaceIcon(icon, palette),
    sprites: drawSprites(palette),
  }),
};
