import type { ExpressionSpecification } from "@maplibre/maplibre-gl-style-spec";

import { LOOKS } from "./looks";
import { type ModernDarkPalette, PALETTE } from "./palette";
import type { PlaceGroup, PlaceIcon } from "../../art/placeIcons";
import { createCenteredSvg, createSvg, drawStroke } from "../../art/svg";
import { createFontFace } from "../../fonts";
import * as features from "../../layers/features";
import {
  createBackgroundLayer,
  createFillLayer,
  createLineLayer,
  type Stroke,
} from "../../layers/primitives";
import { createWaterwayLayer, type RoadDesign } from "../../layers/ways";
import type { SkinDefinition } from "../../skin.types";

const BLIP_COLORS: Record<PlaceGroup, string> = {
  food: "#ffb454",
  shopping: "#f58ad0",
  money: "#7ee2a0",
  transport: "#6fc3ff",
  landmark: "#7ee2a0",
  nature: "#a5d96b",
  health: "#ff7a7a",
  lodging: "#b9a0ff",
  service: "#f4f5f7",
};

const BLIP_INK = "#0b0c0e";
const ROAD_WIDTH = { major: 9.5, minor: 6 };
const TOWER_HEIGHT_M = 30;
const HEIGHT: ExpressionSpecification = ["to-number", ["get", "render_height"]];

function drawPlaceIcon({ group, path }: PlaceIcon): string {
  const square = `<rect x="-10.25" y="-10.25" width="20.5" height="20.5" rx="3.5" fill="${BLIP_COLORS[group]}" stroke="${BLIP_INK}" stroke-width="1.5"/>`;
  return createCenteredSvg(24, square + drawStroke(path, BLIP_INK, 1.7));
}

function createTerrainLayers(palette: ModernDarkPalette) {
  return [
    createFillLayer("greenery", features.GREENERY, { pattern: "park" }),
    createFillLayer("sports-grounds", features.SPORTS_GROUNDS, { color: palette.pitch }),
    createWaterwayLayer(palette.water),
    createFillLayer("water", features.WATER, { color: palette.water }),
    createLineLayer("ocean-shelf", features.SEASHORE, {
      color: palette.shelf,
      width: 4.5,
      offset: 2.25,
      scale: "way",
    }),
    createLineLayer("water-edge", features.ALL_SHORES, { color: palette.coastline, width: 1.4 }),
    createLineLayer("piers", features.PIERS, {
      color: palette.land,
      width: 3.5,
      scale: "way",
      cap: "square",
    }),
  ];
}

/** Beveled slabs, with a second slab stacked on each tower. */
function createBuildingLayers(palette: ModernDarkPalette) {
  const { BUILDINGS, narrowFeatures } = features;
  const towers = { ...narrowFeatures(BUILDINGS, [">=", HEIGHT, TOWER_HEIGHT_M]), minZoom: 15 };
  return [
    createFillLayer("buildings-shadow", BUILDINGS, {
      color: palette.shadow,
      translate: [2.5, 3.5],
      minZoom: 15,
    }),
    createFillLayer("buildings-bevel", BUILDINGS, { color: palette.bevel, translate: [-0.8, -1] }),
    createFillLayer("buildings", BUILDINGS, {
      color: ["step", HEIGHT, palette.lowRoof, 12, palette.midRoof],
    }),
    createFillLayer("towers-bevel", towers, { color: palette.motorway, translate: [-3.3, -4.5] }),
    createFillLayer("towers", towers, { pattern: "tower-roof", translate: [-2.5, -3.5] }),
  ];
}

function createRoadDesign(palette: ModernDarkPalette): RoadDesign {
  const casing: Stroke = { color: palette.ink, width: { major: 15, minor: 9 }, cap: "butt" };
  const asphalt: Stroke = {
    color: [
      "match",
      ["get", "class"],
      "minor",
      palette.minorRoad,
      ["motorway", "trunk"],
      palette.motorway,
      palette.majorRoad,
    ],
    width: ROAD_WIDTH,
    cap: "square",
  };
  const racingCurbs: Stroke = {
    pattern: "racing-curb",
    width: { major: 13, minor: 9 },
    opacity: ["case", features.hasClass("motorway", "trunk", "primary", "secondary"), 0.9, 0],
    cap: "butt",
    minZoom: 15,
  };
  return {
    overview: { asphalt },
    street: { casing, "racing-curbs": racingCurbs, asphalt },
    bridge: { casing, asphalt },
    markings: { "center-line": { color: palette.laneLine, width: 0.9, dash: [5, 5] } },
  };
}

export const modernDark: SkinDefinition<ModernDarkPalette> = {
  id: "modern-dark",
  name: "Dark",
  styleVersion: 1,
  fonts: {
    display: {
      face: createFontFace("barlow-semi-condensed", "BarlowSemiCondensed_800ExtraBold_Italic"),
      sizeScale: 1.1,
    },
    body: {
      face: createFontFace("barlow-semi-condensed", "BarlowSemiCondensed_600SemiBold"),
      sizeScale: 1.08,
    },
  },
  palette: PALETTE,
  looks: LOOKS,
  createDesign: (palette) => ({
    ground: {
      land: { color: palette.land },
      sea: { water: { color: palette.water } },
      coastline: { edge: { color: palette.coastline, width: 1 } },
      borderColor: palette.border,
    },
    landCover: {
      towns: { color: palette.town },
      farmland: { color: palette.field },
      beaches: { color: palette.beach },
    },
    terrainLayers: [
      ...createTerrainLayers(palette),
      createBackgroundLayer("grid", { pattern: "grid" }),
    ],
    minorWays: {
      ferryColor: palette.coastline,
      runwayColor: palette.service,
      tunnel: { color: palette.minorRoad, width: ROAD_WIDTH },
      path: { color: palette.path, width: 1 },
      service: { color: palette.service, width: 2 },
      railColor: palette.border,
    },
    buildingLayers: createBuildingLayers(palette),
    roads: createRoadDesign(palette),
    borderColor: palette.border,
    labels: {
      street: {
        size: 11.5,
        color: palette.text,
        haloColor: palette.halo,
        haloWidth: 1.8,
        isUppercase: true,
        letterSpacing: 0.04,
      },
      district: {
        size: 17,
        color: palette.plateText,
        haloColor: palette.text,
        haloWidth: 0,
        isUppercase: true,
        letterSpacing: 0.05,
        maxWidth: 14,
        backgroundPadding: [4, 14, 3, 20],
      },
      country: {
        size: 20,
        color: palette.text,
        haloColor: palette.halo,
        haloWidth: 1.6,
        isUppercase: true,
        letterSpacing: 0.08,
      },
      water: { color: palette.waterText, haloColor: palette.halo },
      oneWayColor: palette.ink,
    },
    overlays: {
      route: {
        casing: { color: palette.routeCasing, width: 20 },
        line: { color: palette.route, width: 12.5 },
        darts: { icon: "chevron", spacing: 20, followsLine: true, minZoom: 13 },
      },
      routeWidth: 14,
      routeColor: palette.route,
      casingColor: palette.routeCasing,
      mutedColor: palette.mutedRoute,
      maneuver: { color: palette.text, outlineColor: palette.routeCasing },
      fogEdge: { perimeter: { color: palette.route, width: 1.2, dash: [8, 4], opacity: 0.6 } },
    },
    drawPlaceIcon,
    sprites: {
      "racing-curb": createSvg(
        12,
        12,
        `<path d="M0 0H12V12H0Z" fill="${palette.laneLine}"/><path d="M0 0H6V12H0Z" fill="${palette.curbStripe}"/>`,
      ),
    },
  }),
};
