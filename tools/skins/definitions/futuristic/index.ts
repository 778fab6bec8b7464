import { LOOKS } from "./looks";
import { type FuturisticPalette, PALETTE } from "./palette";
import type { PlaceIcon } from "../../art/placeIcons";
import { createCenteredSvg, drawStroke } from "../../art/svg";
import { createFontFace } from "../../fonts";
import * as features from "../../layers/features";
import {
  createFillLayer,
  createLineLayer,
  createStampLayer,
  type Stroke,
} from "../../layers/primitives";
import { createPierLayers, createWaterwayLayer, type RoadDesign } from "../../layers/ways";
import { scaleByZoom } from "../../layers/zoomCurves";
import type { SkinDefinition } from "../../skin.types";

const CHANNEL_WIDTH = { major: 7.2, minor: 4.4 };
const TALL_BUILDING_HEIGHT_M = 12;

function drawPlaceIcon({ path }: PlaceIcon, palette: FuturisticPalette): string {
  const hexagon = "M0-12.5 10.8-6.25V6.25L0 12.5-10.8 6.25V-6.25Z";
  return createCenteredSvg(
    32,
    drawStroke(hexagon, palette.pulse, 6, 'stroke-opacity="0.25"') +
      `<path d="${hexagon}" fill="${palette.void}" stroke="${palette.pulse}" stroke-width="1.2"/>` +
      drawStroke(path, palette.text, 1.3),
  );
}

function createTerrainLayers(palette: FuturisticPalette) {
  return [
    createFillLayer("greenery", features.GREENERY, { pattern: "park" }),
    createLineLayer("greenery-edge", features.GREENERY, {
      color: palette.parkEdge,
      width: 0.9,
      minZoom: 13,
    }),
    createWaterwayLayer(palette.river),
    createLineLayer("ocean-glow", features.SEASHORE, {
      color: palette.seaGlow,
      width: 24,
      blur: 18,
      opacity: 0.6,
      scale: "way",
    }),
    createFillLayer("water", features.WATER, { pattern: "hex" }),
    createLineLayer("water-edge", features.WATER, { color: palette.shore, width: 1.4 }),
    createLineLayer("ocean-ticks", features.SEASHORE, {
      color: palette.shore,
      width: 4,
      offset: 2.4,
      dash: [0.2, 1.6],
      scale: "way",
    }),
    ...createPierLayers({
      deck: { color: palette.void, width: 7 },
      light: { color: palette.rail, width: 1.6 },
    }),
  ];
}

/** Wireframes stacked upwards, like the floors of a hologram. */
function createBuildingLayers(palette: FuturisticPalette) {
  const { BUILDINGS, narrowFeatures } = features;
  const tallBuildings = narrowFeatures(BUILDINGS, [
    ">",
    ["to-number", ["get", "render_height"]],
    TALL_BUILDING_HEIGHT_M,
  ]);
  const wire = { width: 0.7, join: "miter" } as const;
  return [
    createLineLayer("buildings-base", BUILDINGS, { ...wire, color: palette.lowWire }),
    createFillLayer("buildings", BUILDINGS, {
      color: palette.volume,
      opacity: 0.7,
      translate: [-1.3, -3],
    }),
    createLineLayer("buildings-roof", BUILDINGS, {
      ...wire,
      color: palette.midWire,
      translate: [-1.3, -3],
      minZoom: 15,
    }),
    createLineLayer("buildings-top", tallBuildings, {
      ...wire,
      color: palette.highWire,
      translate: [-2.6, -6],
      minZoom: 15,
    }),
  ];
}

function createRoadDesign(palette: FuturisticPalette): RoadDesign {
  const glow: Stroke = {
    color: palette.roadGlow,
    width: { major: 30, minor: 20 },
    blur: 14,
    opacity: 0.65,
  };
  const rails: Stroke = { color: palette.rail, width: { major: 11, minor: 7.6 } };
  const channel: Stroke = { color: palette.channel, width: CHANNEL_WIDTH };
  return {
    overview: { beam: { color: palette.pulse, width: { major: 6, minor: 4 } } },
    street: { glow, rails, channel },
    bridge: { rails, channel },
    markings: { pulse: { color: palette.pulse, width: 1.4, dash: [9, 3, 1, 3, 1, 14] } },
    detailLayers: [
      createStampLayer("road-nodes", features.MINOR_ROADS, {
        icon: "node",
        spacing: 70,
        minZoom: 15,
      }),
    ],
  };
}

export const futuristic: SkinDefinition<FuturisticPalette> = {
  id: "futuristic",
  name: "Future",
  styleVersion: 1,
  fonts: {
    display: { face: createFontFace("orbitron", "Orbitron_800ExtraBold"), sizeScale: 0.9 },
    body: { face: createFontFace("rajdhani", "Rajdhani_700Bold"), sizeScale: 1.12 },
  },
  palette: PALETTE,
  looks: LOOKS,
  createDesign: (palette) => ({
    ground: {
      land: { pattern: "grid" },
      sea: { cells: { pattern: "hex" } },
      coastline: {
        glow: { color: palette.roadGlow, width: 8, blur: 7, opacity: 0.7 },
        edge: { color: palette.rail, width: 1 },
      },
      borderColor: palette.midWire,
    },
    landCover: {
      towns: { color: palette.town, opacity: 0.7 },
      farmland: { color: palette.field, opacity: 0.7 },
      beaches: { color: palette.beach },
    },
    terrainLayers: createTerrainLayers(palette),
    minorWays: {
      ferryColor: palette.rail,
      runwayColor: palette.river,
      tunnel: { color: palette.service, width: CHANNEL_WIDTH },
      path: { color: palette.service, width: 0.9, dash: [1, 2], minZoom: 16 },
      service: { color: palette.service, width: 1 },
      railColor: palette.parkEdge,
    },
    buildingLayers: createBuildingLayers(palette),
    roads: createRoadDesign(palette),
    borderColor: palette.highWire,
    labels: {
      street: {
        size: 12,
        color: palette.text,
        haloColor: palette.void,
        haloWidth: 1.8,
        isUppercase: true,
        letterSpacing: 0.05,
      },
      district: {
        size: 12,
        color: palette.heading,
        haloColor: palette.void,
        haloWidth: 0,
        isUppercase: true,
        letterSpacing: 0.14,
        maxWidth: 16,
        backgroundPadding: [7, 12, 6, 12],
      },
      country: {
        size: 15,
        color: palette.heading,
        haloColor: palette.void,
        haloWidth: 1.6,
        isUppercase: true,
        letterSpacing: 0.14,
      },
      water: { color: palette.shore, haloColor: palette.void },
      oneWayColor: palette.text,
    },
    overlays: {
      route: {
        glow: { color: palette.routeGlow, width: 38, blur: 22, opacity: 0.8 },
        edge: { color: palette.route, width: 16 },
        core: { color: palette.routeCore, width: 11 },
        chevrons: {
          icon: "chevron",
          spacing: 15,
          size: scaleByZoom(1, "route"),
          followsLine: true,
          minZoom: 13,
        },
      },
      routeWidth: 17,
      routeColor: palette.route,
      casingColor: palette.routeInk,
      mutedColor: palette.mutedRoute,
      maneuver: { color: palette.heading, outlineColor: palette.routeInk },
      fogEdge: { scan: { color: palette.pulse, width: 5, dash: [0.2, 1.2], opacity: 0.7 } },
    },
    drawPlaceIcon: (icon) => drawPlaceIcon(icon, palette),
  }),
};
