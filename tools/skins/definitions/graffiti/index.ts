import { LOOKS } from "./looks";
import { type GraffitiPalette, PALETTE } from "./palette";
import type { PlaceGroup, PlaceIcon } from "../../art/placeIcons";
import { createCenteredSvg, drawStroke } from "../../art/svg";
import { createFontFace } from "../../fonts";
import * as features from "../../layers/features";
import {
  createFillLayer,
  createLineLayer,
  createStampLayer,
  type Stroke,
} from "../../layers/primitives";
import { createWaterwayLayer, type RoadDesign } from "../../layers/ways";
import type { SkinDefinition } from "../../skin.types";

const PAINT_ROLES: Record<PlaceGroup, keyof GraffitiPalette> = {
  food: "warmPaint",
  shopping: "pinkPaint",
  money: "greenPaint",
  transport: "coolPaint",
  landmark: "warmPaint",
  nature: "greenPaint",
  health: "pinkPaint",
  lodging: "violetPaint",
  service: "coolPaint",
};

const ROAD_WIDTH = { major: 10, minor: 7 };
/** Most buildings stay unpainted, so that the route has the highest contrast. */
const BUILDING_PATTERNS = ["white", "white", "cyan", "white", "white", "yellow", "white"].map(
  (paint) => `building-${paint}`,
);

/** A die-cut sticker, stuck on askew. */
function drawPlaceIcon({ group, path }: PlaceIcon, palette: GraffitiPalette): string {
  const square = 'x="-10.5" y="-10.5" width="21" height="21" rx="5"';
  return createCenteredSvg(
    32,
    `<g transform="rotate(-9)"><rect ${square} stroke="${palette.outline}" stroke-width="6"/>` +
      `<rect ${square} fill="${palette[PAINT_ROLES[group]]}" stroke="${palette.ink}" stroke-width="2.2"/>` +
      `${drawStroke(path, palette.ink, 1.8, 'transform="scale(1.05)"')}</g>`,
  );
}

function createTerrainLayers(palette: GraffitiPalette) {
  return [
    createStampLayer("greenery-drips", features.GREENERY, {
      icon: "park-drip",
      spacing: 44,
      minZoom: 15,
    }),
    createFillLayer("greenery", features.GREENERY, { pattern: "park" }),
    createLineLayer("greenery-edge", features.GREENERY, {
      color: palette.ink,
      width: 1.8,
      scale: "way",
      minZoom: 13,
    }),
    createFillLayer("sports-grounds", features.SPORTS_GROUNDS, { color: palette.field }),
    createWaterwayLayer(palette.water),
    createFillLayer("water", features.WATER, { pattern: "water" }),
    createLineLayer("ocean-highlight", features.SEASHORE, {
      color: palette.outline,
      width: 3,
      offset: 3,
      scale: "way",
    }),
    createLineLayer("water-edge", features.ALL_SHORES, {
      color: palette.ink,
      width: 3,
      scale: "way",
    }),
    createStampLayer("ocean-drips", features.SEASHORE, {
      icon: "ink-drip",
      spacing: 44,
      minZoom: 15,
    }),
    createLineLayer("piers", features.PIERS, { color: palette.pier, width: 4, scale: "way" }),
  ];
}

function createBuildingLayers(palette: GraffitiPalette) {
  const { BUILDINGS, selectBuildingVariant } = features;
  return [
    createFillLayer("buildings-shadow", BUILDINGS, {
      color: palette.buildingInk,
      translate: [1.8, 2.4],
      minZoom: 15,
    }),
    createFillLayer("buildings", BUILDINGS, { pattern: selectBuildingVariant(BUILDING_PATTERNS) }),
    createLineLayer("buildings-edge", BUILDINGS, {
      color: palette.buildingInk,
      width: 1,
      scale: "way",
    }),
  ];
}

function createRoadDesign(palette: GraffitiPalette): RoadDesign {
  const curb: Stroke = { color: palette.curb, width: { major: 13.5, minor: 10.5 } };
  const asphalt: Stroke = { color: palette.asphalt, width: ROAD_WIDTH };
  const overspray: Stroke = {
    pattern: "spray",
    width: { major: 28, minor: 18 },
    opacity: 0.4,
    minZoom: 15,
  };
  return {
    overview: { asphalt: { ...asphalt, color: palette.overviewRoad } },
    street: { overspray, curb, asphalt },
    bridge: { curb, asphalt },
    markings: { "center-line": { color: palette.laneLine, width: 1.3, dash: [4, 4] } },
  };
}

export const graffiti: SkinDefinition<GraffitiPalette> = {
  id: "graffiti",
  name: "Graffiti",
  styleVersion: 1,
  fonts: {
    display: {
      face: createFontFace("sedgwick-ave-display", "SedgwickAveDisplay_400Regular"),
      sizeScale: 1.1,
    },
    body: { face: createFontFace("bangers", "Bangers_400Regular"), sizeScale: 1.1 },
  },
  palette: PALETTE,
  looks: LOOKS,
  createDesign: (palette) => ({
    ground: {
      land: { pattern: "brick" },
      sea: { paint: { pattern: "water" } },
      coastline: {
        outline: { color: palette.outline, width: 4 },
        ink: { color: palette.ink, width: 1.6 },
      },
      borderColor: palette.border,
    },
    landCover: {
      towns: { color: palette.town },
      farmland: { color: palette.field },
      beaches: { color: palette.beach },
    },
    terrainLayers: createTerrainLayers(palette),
    minorWays: {
      ferryColor: palette.outline,
      runwayColor: palette.asphalt,
      tunnel: { color: palette.asphalt, width: ROAD_WIDTH, opacity: 0.5 },
      path: { color: palette.asphalt, width: 1, dash: [2, 2], minZoom: 16 },
      service: { color: palette.asphalt, width: 2 },
      railColor: palette.border,
    },
    buildingLayers: createBuildingLayers(palette),
    roads: createRoadDesign(palette),
    borderColor: palette.border,
    labels: {
      street: {
        size: 13,
        color: palette.text,
        haloColor: palette.textHalo,
        haloWidth: 2,
        letterSpacing: 0.07,
      },
      district: {
        size: 24,
        color: palette.text,
        haloColor: palette.textHalo,
        haloWidth: 1,
        rotationDegrees: -5,
        backgroundPadding: [7, 12, 17, 12],
      },
      country: { size: 23, color: palette.warmPaint, haloColor: palette.textHalo, haloWidth: 2 },
      water: { color: palette.coolPaint, haloColor: palette.textHalo },
      oneWayColor: palette.text,
    },
    overlays: {
      // The heavy ink between two light strokes keeps the route distinct without color.
      route: {
        overspray: { color: palette.route, width: 42, blur: 18, opacity: 0.7 },
        outline: { color: palette.routeCasing, width: 29 },
        ink: { color: palette.routeInk, width: 22 },
        "long-drips": { icon: "drip", spacing: 47, minZoom: 15 },
        "short-drips": { icon: "drip-short", spacing: 29, minZoom: 15 },
        paint: { color: palette.route, width: 13 },
        shine: {
          color: palette.routeCasing,
          width: 3.6,
          dash: [9, 1.6, 0.5, 1.6],
          offset: -1.5,
          cap: "round",
        },
      },
      routeWidth: 15,
      routeColor: palette.route,
      casingColor: palette.routeInk,
      mutedColor: palette.mutedRoute,
      maneuver: { color: palette.laneLine, outlineColor: palette.routeInk },
      fogEdge: { overspray: { pattern: "spray", width: 26, opacity: 0.35 } },
    },
    drawPlaceIcon: (icon) => drawPlaceIcon(icon, palette),
  }),
};
