import { drawPlaceIcon, drawSprites } from "./drawSprites";
import {
  createBuildingLayers,
  createTerraceLayers,
  EXTRUSION_ZOOM,
  GREENERY_PATTERN,
  ROOF_PATTERN,
} from "./extrusions";
import { LOOKS } from "./looks";
import { type VoxelPalette, PALETTE } from "./palette";
import { createFontFace } from "../../fonts";
import * as features from "../../layers/features";
import {
  createFillLayer,
  createLineLayer,
  createStampLayer,
  type Stroke,
} from "../../layers/primitives";
import { createWaterwayLayer, type RoadDesign } from "../../layers/ways";
import { interpolateByZoom, scaleByZoom } from "../../layers/zoomCurves";
import type { SkinDefinition } from "../../skin.types";

const ROAD_WIDTH = { major: 11, minor: 8 };
const SQUARE_ENDS = { cap: "square", join: "miter" } as const;

function createTerrainLayers(palette: VoxelPalette) {
  return [
    createFillLayer("sports-grounds", features.SPORTS_GROUNDS, { pattern: "field" }),
    createFillLayer("greenery", features.GREENERY, { pattern: GREENERY_PATTERN }),
    createWaterwayLayer(palette.river),
    createFillLayer("water", features.WATER, { pattern: "water" }),
    createLineLayer("water-edge", features.ALL_SHORES, {
      color: palette.sand,
      width: 7,
      scale: "way",
      ...SQUARE_ENDS,
    }),
    createStampLayer("shore-blocks", features.SEASHORE, {
      icon: "sand",
      spacing: 9,
      size: scaleByZoom(0.34, "detail"),
      isFlat: true,
      minZoom: 15,
    }),
    createLineLayer("piers", features.PIERS, {
      pattern: "pier",
      width: 7,
      scale: "way",
      ...SQUARE_ENDS,
    }),
  ];
}

function createRoadDesign(palette: VoxelPalette): RoadDesign {
  const curb: Stroke = { color: palette.curb, width: { major: 14, minor: 11 }, ...SQUARE_ENDS };
  const paving: Stroke = { pattern: "paving", width: ROAD_WIDTH, ...SQUARE_ENDS };
  return {
    overview: { paving: { color: palette.road, width: ROAD_WIDTH, ...SQUARE_ENDS } },
    street: { curb, paving },
    bridge: { curb: { ...curb, color: palette.dirt }, paving },
  };
}

export const voxel: SkinDefinition<VoxelPalette> = {
  id: "voxel",
  name: "Voxel",
  styleVersion: 1,
  light: { anchor: "map", position: [1.15, 165, 40], intensity: 0.35 },
  fonts: {
    display: { face: createFontFace("silkscreen", "Silkscreen_400Regular"), sizeScale: 0.85 },
    body: { face: createFontFace("jersey-15", "Jersey15_400Regular"), sizeScale: 1.25 },
  },
  palette: PALETTE,
  looks: LOOKS,
  createDesign: (palette) => ({
    ground: {
      land: { pattern: "grass" },
      sea: { water: { pattern: "water" } },
      coastline: {
        cliff: { color: palette.dirt, width: 3.5, translate: [0, 2.5], ...SQUARE_ENDS },
        sand: { color: palette.sand, width: 2.5, ...SQUARE_ENDS },
      },
      borderColor: palette.curb,
    },
    landCover: {
      towns: { pattern: "town" },
      farmland: { pattern: "field" },
      beaches: { pattern: "sand" },
    },
    terrainLayers: [
      ...createTerrainLayers(palette),
      createFillLayer("buildings-flat", features.BUILDINGS, {
        pattern: ROOF_PATTERN,
        maxZoom: EXTRUSION_ZOOM,
      }),
      createFillLayer("buildings-shadow", features.BUILDINGS, {
        color: palette.shadow,
        opacity: 0.28,
        translate: [4, -2],
        minZoom: EXTRUSION_ZOOM,
      }),
    ],
    minorWays: {
      ferryColor: palette.road,
      runwayColor: palette.stoneWall,
      tunnel: { color: palette.curb, width: ROAD_WIDTH, opacity: 0.5 },
      path: { color: palette.path, width: 2, dash: [1, 0.3] },
      service: { color: palette.path, width: 3.5, ...SQUARE_ENDS },
      railColor: palette.dirt,
    },
    roads: createRoadDesign(palette),
    borderColor: palette.curb,
    sceneryLayers: [
      ...createTerraceLayers(),
      ...createBuildingLayers(),
      // Lets the streets show through the buildings that stand in front of them.
      createLineLayer("roads-see-through", features.ROADS, {
        color: palette.road,
        opacity: 0.55,
        width: { major: 8, minor: 5.5 },
        minZoom: EXTRUSION_ZOOM,
        ...SQUARE_ENDS,
      }),
      createLineLayer("paths-see-through", features.PATHS, {
        color: palette.road,
        opacity: 0.6,
        width: 2,
        scale: "way",
        minZoom: 17,
        ...SQUARE_ENDS,
      }),
      createStampLayer("trees", features.GREENERY, {
        icon: "tree",
        spacing: 44,
        size: interpolateByZoom({ 15: 0.65, 18: 1.3 }),
        offset: [0, -20],
        collisionPadding: 0,
        minZoom: EXTRUSION_ZOOM,
      }),
    ],
    labels: {
      street: {
        size: 16,
        color: palette.text,
        haloColor: palette.halo,
        haloWidth: 1.8,
        isBillboard: true,
      },
      district: {
        size: 15,
        color: palette.signText,
        haloColor: palette.ink,
        haloWidth: 0,
        letterSpacing: -0.04,
        maxWidth: 14,
        backgroundPadding: [5, 12, 9, 9],
      },
      country: {
        size: 16,
        color: palette.signText,
        haloColor: palette.ink,
        haloWidth: 2,
        letterSpacing: -0.04,
      },
      water: { color: palette.waterText, haloColor: palette.halo },
      oneWayColor: palette.curb,
    },
    overlays: {
      route: {
        outline: { color: palette.routeOutline, width: 24, ...SQUARE_ENDS },
        edge: { color: palette.routeEdge, width: 20, ...SQUARE_ENDS },
        bricks: { pattern: "route-block", width: 13, ...SQUARE_ENDS },
      },
      routeWidth: 15,
      routeColor: palette.route,
      casingColor: palette.routeEdge,
      mutedColor: palette.mutedRoute,
      maneuver: { color: palette.marker, outlineColor: palette.routeEdge },
      headingOrbitRadius: 36,
    },
    drawPlaceIcon,
    sprites: drawSprites(palette),
  }),
};
