import { LOOKS } from "./looks";
import { type WastelandPalette, PALETTE } from "./palette";
import type { PlaceIcon } from "../../art/placeIcons";
import { createCenteredSvg, drawStroke } from "../../art/svg";
import { createFontFace } from "../../fonts";
import * as features from "../../layers/features";
import {
  createBackgroundLayer,
  createFillLayer,
  createLineLayer,
  createStampLayer,
  type Stroke,
} from "../../layers/primitives";
import { createPierLayers, createWaterwayLayer, type RoadDesign } from "../../layers/ways";
import type { SkinDefinition } from "../../skin.types";

const ROAD_WIDTH = { major: 7.5, minor: 5.5 };

function drawPlaceIcon({ path }: PlaceIcon, palette: WastelandPalette): string {
  const brackets = "M-11-6V-11H-6M6-11H11V-6M11 6V11H6M-6 11H-11V6";
  return createCenteredSvg(
    28,
    `<path d="M-12-12H12V12H-12Z" fill="${palette.screen}"/>` +
      drawStroke(brackets + path, palette.phosphor, 4, 'stroke-opacity="0.22"') +
      drawStroke(brackets + path, palette.text, 1.4),
  );
}

function createTerrainLayers(palette: WastelandPalette) {
  return [
    createFillLayer("greenery", features.GREENERY, { pattern: "scrub" }),
    createWaterwayLayer(palette.dim),
    createLineLayer("ocean-glow", features.SEASHORE, {
      color: palette.phosphor,
      width: 16,
      blur: 12,
      opacity: 0.4,
      scale: "way",
    }),
    createFillLayer("water", features.WATER, { pattern: "static" }),
    createLineLayer("water-edge", features.WATER, { color: palette.phosphor, width: 1.3 }),
    createLineLayer("ocean-sounding", features.SEASHORE, {
      color: palette.dim,
      width: 1,
      offset: 4,
      dash: [2, 3],
      scale: "way",
    }),
    ...createPierLayers({
      margin: { color: palette.screen, width: 8 },
      planks: { color: palette.phosphor, width: 2.5, dash: [3, 1, 1, 1] },
    }),
  ];
}

/** The ruins stay dim, so that even minor streets are brighter than anything around them. */
function createBuildingLayers(palette: WastelandPalette) {
  const { BUILDINGS, selectBuildingVariant } = features;
  return [
    createFillLayer("buildings", BUILDINGS, { color: palette.screen }),
    createFillLayer("buildings-debris", BUILDINGS, {
      pattern: selectBuildingVariant(["blank", "rubble", "stripe", "rubble"]),
      opacity: 0.5,
    }),
    createLineLayer("buildings-edge", BUILDINGS, {
      color: palette.outline,
      width: 0.9,
      dash: [14, 4, 5, 3],
      join: "miter",
    }),
  ];
}

function createRoadDesign(palette: WastelandPalette): RoadDesign {
  const margin: Stroke = { color: palette.screen, width: { major: 13, minor: 11 } };
  const roadbed: Stroke = { color: palette.road, width: ROAD_WIDTH };
  return {
    overview: { trace: { color: palette.phosphor, width: { major: 6, minor: 4 } } },
    street: {
      glow: { color: palette.phosphor, width: { major: 24, minor: 18 }, blur: 12, opacity: 0.25 },
      margin,
      roadbed,
      chips: {
        pattern: "worn",
        width: ROAD_WIDTH,
        opacity: ["match", ["get", "class"], "minor", 0.45, 0.9],
      },
    },
    bridge: { margin, roadbed },
  };
}

export const wasteland: SkinDefinition<WastelandPalette> = {
  id: "wasteland",
  name: "Wasteland",
  styleVersion: 1,
  fonts: {
    display: { face: createFontFace("vt323", "VT323_400Regular"), sizeScale: 1.3 },
    body: { face: createFontFace("vt323", "VT323_400Regular"), sizeScale: 1.25 },
  },
  palette: PALETTE,
  looks: LOOKS,
  createDesign: (palette) => ({
    ground: {
      land: { pattern: "ground" },
      sea: { static: { pattern: "static" } },
      coastline: {
        margin: { color: palette.screen, width: 6 },
        trace: { color: palette.phosphor, width: 1.2 },
      },
      borderColor: palette.outline,
    },
    landCover: {
      towns: { pattern: "rubble", opacity: 0.4 },
      farmland: { pattern: "stripe", opacity: 0.35 },
    },
    terrainLayers: createTerrainLayers(palette),
    minorWays: {
      ferryColor: palette.phosphor,
      runwayColor: palette.dim,
      tunnel: { color: palette.dim, width: ROAD_WIDTH, opacity: 0.8 },
      path: { color: palette.road, width: 1, dash: [1, 2], minZoom: 16 },
      service: { color: palette.outline, width: 1.5, dash: [3, 2] },
      railColor: palette.road,
    },
    buildingLayers: createBuildingLayers(palette),
    roads: createRoadDesign(palette),
    borderColor: palette.text,
    sceneryLayers: [
      createStampLayer("dead-trees", features.GREENERY, {
        icon: "snag",
        spacing: 36,
        collisionPadding: 2,
        minZoom: 15,
      }),
      createBackgroundLayer("grid", { pattern: "grid" }),
      createBackgroundLayer("scanlines", { pattern: "scan" }),
    ],
    labels: {
      street: {
        size: 15,
        color: palette.text,
        haloColor: palette.screen,
        haloWidth: 1.9,
        isUppercase: true,
      },
      district: {
        size: 22,
        color: palette.screen,
        haloColor: palette.screen,
        haloWidth: 0.2,
        isUppercase: true,
        maxWidth: 12,
        affixes: [">", "_"],
        backgroundPadding: [1, 8, 3, 8],
      },
      country: {
        size: 24,
        color: palette.route,
        haloColor: palette.screen,
        haloWidth: 2,
        isUppercase: true,
        letterSpacing: 0.1,
      },
      water: { color: palette.text, haloColor: palette.screen },
      oneWayColor: palette.screen,
    },
    overlays: {
      route: {
        glow: { color: palette.phosphor, width: 34, blur: 20, opacity: 0.7 },
        casing: { color: palette.screen, width: 20 },
        line: { color: palette.route, width: 11.5 },
        chevrons: { icon: "chevron", spacing: 16, followsLine: true, minZoom: 13 },
      },
      routeWidth: 13,
      routeColor: palette.route,
      casingColor: palette.screen,
      mutedColor: palette.mutedRoute,
      maneuver: { color: palette.phosphor, outlineColor: palette.screen },
      fogEdge: { perimeter: { color: palette.phosphor, width: 1.2, dash: [4, 3], opacity: 0.7 } },
    },
    drawPlaceIcon: (icon) => drawPlaceIcon(icon, palette),
  }),
};
