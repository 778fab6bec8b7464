import { LOOKS } from "./looks";
import { type FrontierPalette, PALETTE } from "./palette";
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
import { scaleByZoom } from "../../layers/zoomCurves";
import type { SkinDefinition } from "../../skin.types";

const ROAD_WIDTH = { major: 9, minor: 5.8 };

/** A struck coin. */
function drawPlaceIcon({ path }: PlaceIcon, palette: FrontierPalette): string {
  return createCenteredSvg(
    28,
    `<circle r="12" fill="${palette.ink}"/>` +
      `<circle r="10.2" fill="none" stroke="${palette.paper}" stroke-width="0.6"/>` +
      drawStroke(path, palette.paper, 1.4),
  );
}

function createTerrainLayers(palette: FrontierPalette) {
  return [
    createFillLayer("greenery", features.GREENERY, { pattern: "scrub" }),
    createLineLayer("greenery-edge", features.GREENERY, {
      pattern: "hachure",
      width: 6,
      offset: 3,
      opacity: 0.7,
      minZoom: 14,
    }),
    createFillLayer("sports-grounds", features.SPORTS_GROUNDS, { color: palette.field }),
    createWaterwayLayer(palette.river),
    createFillLayer("water", features.WATER, { pattern: "sea" }),
    createStampLayer("ocean-ripples", features.SEASHORE, {
      icon: "ripple",
      spacing: 11,
      offset: [0, 8],
      size: scaleByZoom(1, "detail"),
      followsLine: true,
    }),
    createLineLayer("water-edge", features.WATER, { color: palette.ink, width: 1.8 }),
    ...createPierLayers({
      edge: { color: palette.ink, width: 4.5 },
      planks: { color: palette.paper, width: 2.5, dash: [1, 0.3] },
    }),
  ];
}

function createBuildingLayers(palette: FrontierPalette) {
  return [
    createFillLayer("buildings-shadow", features.BUILDINGS, {
      color: palette.buildingInk,
      translate: [1, 1.2],
      minZoom: 15,
    }),
    createFillLayer("buildings", features.BUILDINGS, { pattern: "hatch" }),
    createLineLayer("buildings-edge", features.BUILDINGS, {
      color: palette.buildingInk,
      width: 0.6,
    }),
  ];
}

function createRoadDesign(palette: FrontierPalette): RoadDesign {
  const ink: Stroke = { color: palette.ink, width: { major: 12.5, minor: 8.6 } };
  const dirt: Stroke = { color: palette.road, width: ROAD_WIDTH };
  return {
    overview: { trail: { color: palette.rut, width: { major: 6, minor: 5 } } },
    street: { ink, dirt },
    bridge: { ink, dirt },
    markings: {
      ruts: { color: palette.rut, width: 0.6, gap: 2.4, dash: [9, 4, 3, 5], scale: "way" },
    },
  };
}

export const frontier: SkinDefinition<FrontierPalette> = {
  id: "frontier",
  name: "Frontier",
  styleVersion: 1,
  fonts: {
    display: { face: createFontFace("rye", "Rye_400Regular"), sizeScale: 0.95 },
    body: { face: createFontFace("im-fell-english", "IMFellEnglish_400Regular"), sizeScale: 1.12 },
    // IM Fell English has old-style digits, in which a distance of 110 reads as "IIO".
    controlText: "display",
  },
  palette: PALETTE,
  looks: LOOKS,
  createDesign: (palette) => ({
    ground: {
      land: { pattern: "paper" },
      sea: { engraving: { pattern: "sea" } },
      coastline: {
        wash: { color: palette.rut, width: 7, blur: 6, opacity: 0.5 },
        ink: { color: palette.ink, width: 1.1 },
      },
      borderColor: palette.rut,
    },
    landCover: {
      towns: { pattern: "hatch", opacity: 0.45 },
      farmland: { color: palette.field, opacity: 0.6 },
      beaches: { color: palette.beach },
    },
    terrainLayers: createTerrainLayers(palette),
    minorWays: {
      ferryColor: palette.ink,
      runwayColor: palette.mutedRoute,
      tunnel: { color: palette.ink, width: ROAD_WIDTH, opacity: 0.4 },
      path: { color: palette.ink, width: 0.8, dash: [2, 3], opacity: 0.6, scale: "detail" },
      service: { color: palette.ink, width: 1, dash: [4, 2.5], scale: "detail" },
      railColor: palette.ink,
    },
    buildingLayers: [
      ...createBuildingLayers(palette),
      createStampLayer("forest-pines", features.WOODS, {
        icon: "pine",
        spacing: 60,
        size: 0.7,
        collisionPadding: 10,
        minZoom: 11,
        maxZoom: 15,
      }),
      createStampLayer("pines", features.GREENERY, {
        icon: "pine",
        spacing: 24,
        size: 0.95,
        minZoom: 15,
      }),
    ],
    roads: createRoadDesign(palette),
    borderColor: palette.route,
    sceneryLayers: [createBackgroundLayer("grain", { pattern: "grain" })],
    labels: {
      street: { size: 14, color: palette.text, haloColor: palette.halo, haloWidth: 1.75 },
      district: {
        size: 15,
        color: palette.bannerText,
        haloColor: palette.halo,
        haloWidth: 0,
        isUppercase: true,
        maxWidth: 14,
        backgroundPadding: [6, 24, 10, 24],
      },
      country: {
        size: 16,
        color: palette.ink,
        haloColor: palette.halo,
        haloWidth: 1.5,
        isUppercase: true,
        letterSpacing: 0.08,
      },
      water: { color: palette.waterText, haloColor: palette.halo },
      oneWayColor: palette.ink,
    },
    overlays: {
      route: {
        casing: { color: palette.routeCasing, width: 15 },
        line: { color: palette.route, width: 10 },
        stitches: { color: palette.routeCasing, width: 1.5, dash: [4, 3.5] },
      },
      routeWidth: 11,
      routeColor: palette.route,
      casingColor: palette.routeCasing,
      mutedColor: palette.mutedRoute,
      maneuver: { color: palette.routeCasing, outlineColor: palette.ink },
      fogEdge: { scorch: { color: palette.rut, width: 16, blur: 14, opacity: 0.45 } },
    },
    drawPlaceIcon: (icon) => drawPlaceIcon(icon, palette),
  }),
};
