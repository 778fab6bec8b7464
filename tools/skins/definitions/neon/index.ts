import type { ExpressionSpecification } from "@maplibre/maplibre-gl-style-spec";

import { LOOKS } from "./looks";
import { type NeonPalette, PALETTE } from "./palette";
import type { PlaceGroup, PlaceIcon } from "../../art/placeIcons";
import { createCenteredSvg, drawStroke } from "../../art/svg";
import { createFontFace } from "../../fonts";
import * as features from "../../layers/features";
import {
  createFillLayer,
  createLineLayer,
  createLineLayers,
  createStampLayer,
  type Stroke,
} from "../../layers/primitives";
import { createPierLayers, createWaterwayLayer, type RoadDesign } from "../../layers/ways";
import type { SkinDefinition } from "../../skin.types";

const SIGN_COLORS: Record<PlaceGroup, string> = {
  food: "#ffc233",
  shopping: "#ff7ad9",
  money: "#3dffb0",
  transport: "#4da6ff",
  landmark: "#4da6ff",
  nature: "#3dffb0",
  health: "#ff4d6d",
  lodging: "#ff7ad9",
  service: "#b99cff",
};

const TUBE_WIDTH = { major: 5.5, minor: 4 };

/** A bent glass tube. Stacked strokes stand in for a blur, which is slow to render. */
function drawPlaceIcon({ group, path }: PlaceIcon, palette: NeonPalette): string {
  const color = SIGN_COLORS[group];
  const tube =
    drawStroke(path, color, 6, 'stroke-opacity="0.14"') +
    drawStroke(path, color, 3.8, 'stroke-opacity="0.28"') +
    drawStroke(path, color, 1.8) +
    drawStroke(path, "#ffffff", 0.6);
  return createCenteredSvg(
    32,
    `<circle r="14" fill="${palette.night}" fill-opacity="0.85"/><g transform="scale(1.5)">${tube}</g>`,
  );
}

function selectByRoadRank(major: string, minor: string): ExpressionSpecification {
  return ["match", ["get", "class"], "minor", minor, major];
}

function createTerrainLayers(palette: NeonPalette) {
  return [
    createLineLayer("street-bloom", features.ROADS, {
      color: palette.bloom,
      width: { major: 80, minor: 44 },
      blur: 50,
      opacity: 0.4,
      minZoom: 14,
      maxZoom: 18,
    }),
    createFillLayer("greenery", features.GREENERY, { pattern: "park" }),
    createWaterwayLayer(palette.shoreGlow),
    createFillLayer("water", features.WATER, { pattern: "water" }),
    ...createLineLayers("water-edge", features.ALL_SHORES, {
      glow: { color: palette.shoreGlow, width: 9, blur: 8, scale: "way" },
      tube: { color: palette.shore, width: 1.1 },
    }),
    ...createPierLayers({
      deck: { color: palette.night, width: 5 },
      lights: { color: palette.pierLight, width: 2, dash: [0.1, 3], cap: "round" },
    }),
  ];
}

function createBuildingLayers(palette: NeonPalette) {
  return [
    createFillLayer("buildings-facade", features.BUILDINGS, {
      color: palette.facade,
      translate: [0, 1.5],
      minZoom: 15,
    }),
    createFillLayer("buildings", features.BUILDINGS, { pattern: "windows" }),
    createLineLayer("buildings-edge", features.BUILDINGS, { color: palette.night, width: 0.6 }),
  ];
}

function createRoadDesign(palette: NeonPalette): RoadDesign {
  const glow: Stroke = {
    color: selectByRoadRank(palette.majorGlow, palette.minorGlow),
    width: { major: 24, minor: 16 },
    blur: 15,
    opacity: 0.75,
  };
  const tube: Stroke = {
    color: selectByRoadRank(palette.majorTube, palette.minorTube),
    width: TUBE_WIDTH,
  };
  const core: Stroke = { color: palette.tubeCore, width: { major: 1.9, minor: 1.3 } };
  return {
    overview: { glow, tube },
    street: { glow, tube, core },
    bridge: { parapets: { color: palette.tubeCore, width: 0.8, gap: { major: 10, minor: 8 } } },
  };
}

export const neon: SkinDefinition<NeonPalette> = {
  id: "neon",
  name: "Neon",
  styleVersion: 1,
  fonts: {
    display: {
      face: createFontFace("kaushan-script", "KaushanScript_400Regular"),
      sizeScale: 1.05,
    },
    body: { face: createFontFace("audiowide", "Audiowide_400Regular"), sizeScale: 0.9 },
  },
  palette: PALETTE,
  looks: LOOKS,
  createDesign: (palette) => ({
    ground: {
      land: { color: palette.night },
      sea: { reflections: { pattern: "water" } },
      coastline: {
        glow: { color: palette.majorGlow, width: 7, blur: 6, opacity: 0.8 },
        tube: { color: palette.tubeCore, width: 0.9 },
      },
      borderColor: palette.service,
    },
    landCover: {
      towns: { pattern: "windows", opacity: 0.7 },
      farmland: { color: palette.field },
      beaches: { color: palette.beach },
    },
    terrainLayers: createTerrainLayers(palette),
    minorWays: {
      ferryColor: palette.shore,
      runwayColor: palette.facade,
      tunnel: { color: palette.minorTube, width: TUBE_WIDTH },
      path: { color: palette.minorTube, width: 1.2, dash: [0.1, 2.5], cap: "round", minZoom: 16 },
      service: { color: palette.service, width: 1.3 },
      railColor: palette.rail,
    },
    buildingLayers: createBuildingLayers(palette),
    roads: createRoadDesign(palette),
    borderColor: palette.shore,
    sceneryLayers: [
      createStampLayer("palms", features.GREENERY, {
        icon: "palm",
        spacing: 40,
        collisionPadding: 3,
        minZoom: 15,
      }),
    ],
    labels: {
      street: {
        size: 10,
        color: palette.text,
        haloColor: palette.night,
        haloWidth: 1.4,
        offset: -1,
      },
      district: {
        size: 24,
        color: palette.heading,
        haloColor: palette.night,
        haloWidth: 3,
        haloBlur: 0.5,
        rotationDegrees: -5,
        maxWidth: 7,
      },
      country: { size: 23, color: palette.heading, haloColor: palette.night, haloWidth: 2 },
      water: { color: palette.waterText, haloColor: palette.night },
      oneWayColor: palette.heading,
    },
    overlays: {
      route: {
        shade: { color: palette.night, width: 24, blur: 5 },
        glow: { color: palette.routeGlow, width: 36, blur: 24, opacity: 0.85 },
        tube: { color: palette.route, width: 11 },
        core: { color: palette.routeCore, width: 5 },
      },
      routeWidth: 13,
      routeColor: palette.route,
      casingColor: palette.night,
      mutedColor: palette.mutedRoute,
      maneuver: { color: palette.heading, outlineColor: palette.night },
      fogEdge: { glow: { color: palette.majorGlow, width: 14, blur: 13, opacity: 0.5 } },
    },
    drawPlaceIcon: (icon) => drawPlaceIcon(icon, palette),
  }),
};
