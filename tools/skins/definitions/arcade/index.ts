import { LOOKS } from "./looks";
import { type ArcadePalette, PALETTE } from "./palette";
import { drawPlaceBitmap } from "../../art/placeBitmaps";
import type { PlaceGroup, PlaceIcon } from "../../art/placeIcons";
import { createCenteredSvg } from "../../art/svg";
import { createFontFace } from "../../fonts";
import * as features from "../../layers/features";
import {
  createFillLayer,
  createLineLayer,
  createLineLayers,
  type Stroke,
} from "../../layers/primitives";
import { createWaterwayLayer, type RoadDesign } from "../../layers/ways";
import { scaleByZoom } from "../../layers/zoomCurves";
import type { SkinDefinition } from "../../skin.types";

const PICKUP_ROLES: Record<PlaceGroup, keyof ArcadePalette> = {
  food: "warmPickup",
  shopping: "pinkPickup",
  money: "greenPickup",
  transport: "coolPickup",
  landmark: "pinkPickup",
  nature: "greenPickup",
  health: "pinkPickup",
  lodging: "greenPickup",
  service: "coolPickup",
};

const CORRIDOR_WIDTH = { major: 10, minor: 7.5 };
const DOUBLE_WALL_ZOOM = 15;

function drawPlaceIcon(icon: PlaceIcon, palette: ArcadePalette): string {
  const backdrop = `<path d="M-10-12H10V-10H12V10H10V12H-10V10H-12V-10H-10Z" fill="${palette.screen}"/>`;
  return createCenteredSvg(
    24,
    backdrop + drawPlaceBitmap(icon, palette[PICKUP_ROLES[icon.group]], 2.5),
  );
}

function createTerrainLayers(palette: ArcadePalette) {
  return [
    createFillLayer("greenery", features.GREENERY, { pattern: "park" }),
    createWaterwayLayer(palette.water),
    createFillLayer("water", features.WATER, { pattern: "water" }),
    ...createLineLayers(
      "water-edge",
      features.ALL_SHORES,
      {
        margin: { color: palette.screen, width: 9 },
        wall: { color: palette.water, width: 2, gap: 2 },
      },
      "way",
    ),
    createLineLayer("overview-shore", features.OCEAN, {
      color: palette.water,
      width: 3,
      maxZoom: features.WORLD_MAX_ZOOM,
    }),
    createLineLayer("piers", features.PIERS, {
      color: palette.water,
      width: 3,
      scale: "way",
      cap: "square",
    }),
    createFillLayer("buildings", features.BUILDINGS, { pattern: "block" }),
    createLineLayer("buildings-edge", features.BUILDINGS, { color: palette.screen, width: 2 }),
  ];
}

/** Returns a stroke that is `margin` wider than the corridor. */
function createCorridorStroke(color: string, margin: number, minZoom?: number): Stroke {
  const { major, minor } = CORRIDOR_WIDTH;
  return { color, width: { major: major + margin, minor: minor + margin }, minZoom };
}

function createRoadDesign(palette: ArcadePalette): RoadDesign {
  const wall = createCorridorStroke(palette.wall, 4.4);
  const corridor = createCorridorStroke(palette.screen, 0);
  return {
    overview: { wall: { color: palette.wall, width: { major: 6, minor: 4 }, cap: "square" } },
    // The inner wall is drawn last, so it stays whole between two roads that run side by side.
    street: {
      margin: createCorridorStroke(palette.screen, 16, DOUBLE_WALL_ZOOM),
      "outer-wall": createCorridorStroke(palette.wall, 12.4, DOUBLE_WALL_ZOOM),
      "wall-gap": createCorridorStroke(palette.screen, 8, DOUBLE_WALL_ZOOM),
      "single-wall": { ...createCorridorStroke(palette.wall, 8), maxZoom: DOUBLE_WALL_ZOOM },
      wall,
      corridor,
      pellets: {
        icon: "pellet",
        spacing: 12,
        size: scaleByZoom(1, "detail"),
        collisionPadding: 2,
        minZoom: 15,
      },
    },
    bridge: { wall: { color: palette.wall, width: 2, gap: CORRIDOR_WIDTH } },
  };
}

export const arcade: SkinDefinition<ArcadePalette> = {
  id: "arcade",
  name: "Arcade",
  styleVersion: 1,
  fonts: {
    display: { face: createFontFace("press-start-2p", "PressStart2P_400Regular"), sizeScale: 0.65 },
    body: { face: createFontFace("jersey-15", "Jersey15_400Regular"), sizeScale: 1.25 },
  },
  palette: PALETTE,
  looks: LOOKS,
  createDesign: (palette) => ({
    ground: {
      land: { color: palette.screen },
      sea: { waves: { pattern: "water" } },
      coastline: {
        margin: { color: palette.screen, width: 7 },
        wall: { color: palette.wall, width: 1.6, join: "miter" },
      },
      borderColor: palette.dimWall,
    },
    landCover: {
      towns: { pattern: "block", opacity: 0.6 },
      farmland: { pattern: "park", opacity: 0.35 },
      beaches: { color: palette.beach },
    },
    terrainLayers: createTerrainLayers(palette),
    minorWays: {
      ferryColor: palette.waterText,
      runwayColor: palette.dimWall,
      tunnel: { color: palette.dimWall, width: CORRIDOR_WIDTH, opacity: 0.8 },
      path: { color: palette.dimWall, width: 1.5, dash: [1, 2], minZoom: 16 },
      service: { color: palette.dimWall, width: 1.5, cap: "square", minZoom: 15 },
      railColor: palette.border,
    },
    roads: createRoadDesign(palette),
    borderColor: palette.border,
    labels: {
      street: {
        size: 14,
        color: palette.text,
        haloColor: palette.screen,
        haloWidth: 1.8,
        isUppercase: true,
      },
      district: {
        size: 11,
        color: palette.bannerText,
        haloColor: palette.wall,
        haloWidth: 0,
        isUppercase: true,
        maxWidth: 14,
        backgroundPadding: [7, 9, 6, 9],
      },
      country: {
        size: 12,
        color: palette.text,
        haloColor: palette.screen,
        haloWidth: 1.5,
        isUppercase: true,
      },
      water: { color: palette.waterText, haloColor: palette.screen },
      oneWayColor: palette.greenPickup,
    },
    overlays: {
      route: {
        margin: { color: palette.screen, width: 24 },
        edge: { color: palette.route, width: 17 },
        core: { color: palette.routeCore, width: 10 },
        dots: { icon: "dot", spacing: 14, size: scaleByZoom(1, "route"), minZoom: 13 },
      },
      routeWidth: 18,
      routeColor: palette.route,
      casingColor: palette.screen,
      mutedColor: palette.mutedRoute,
      maneuver: { color: palette.warmPickup, outlineColor: palette.screen },
      fogEdge: { wall: { color: palette.water, width: 3, dash: [1, 1] } },
    },
    drawPlaceIcon: (icon) => drawPlaceIcon(icon, palette),
  }),
};
