import { LOOKS } from "./looks";
import { type ArtDecoPalette, PALETTE } from "./palette";
import type { PlaceIcon } from "../../art/placeIcons";
import { createCenteredSvg, drawStroke } from "../../art/svg";
import { createFontFace } from "../../fonts";
import * as features from "../../layers/features";
import {
  createFillLayer,
  createLineLayer,
  createLineLayers,
  type Stroke,
} from "../../layers/primitives";
import { createPierLayers, createWaterwayLayer, type RoadDesign } from "../../layers/ways";
import type { SkinDefinition } from "../../skin.types";

const ROAD_WIDTH = { major: 11.5, minor: 6.5 };

function drawPlaceIcon({ path }: PlaceIcon, palette: ArtDecoPalette): string {
  const diamond = `<path d="M0-15 15 0 0 15-15 0Z" fill="${palette.ink}" stroke="${palette.road}" stroke-width="1.5"/>`;
  return createCenteredSvg(34, diamond + drawStroke(path, palette.brightGold, 1.4));
}

function createTerrainLayers(palette: ArtDecoPalette) {
  return [
    createFillLayer("greenery", features.GREENERY, { pattern: "park" }),
    createLineLayer("greenery-edge", features.GREENERY, {
      color: palette.gold,
      width: 1,
      minZoom: 13,
    }),
    createWaterwayLayer(palette.ink),
    createFillLayer("water", features.WATER, { pattern: "fan" }),
    ...createLineLayers(
      "water-edge",
      features.ALL_SHORES,
      {
        band: { color: palette.ink, width: 9 },
        pinstripes: { color: palette.gold, width: 0.8, gap: 7 },
        rim: { color: palette.brightGold, width: 2.4 },
      },
      "way",
    ),
    ...createPierLayers({
      edge: { color: palette.ink, width: 7 },
      deck: { color: palette.gold, width: 3, cap: "square" },
    }),
  ];
}

function createBuildingLayers(palette: ArtDecoPalette) {
  const { BUILDINGS } = features;
  // Overlapping copies merge into one long shadow.
  const shadows = [2, 4, 6].map((distance) =>
    createFillLayer(`buildings-shadow-${distance}`, BUILDINGS, {
      color: palette.shadow,
      translate: [distance, distance],
      minZoom: 15,
    }),
  );
  return [
    ...shadows,
    createFillLayer("buildings", BUILDINGS, { pattern: "gilt" }),
    createLineLayer("buildings-inlay", BUILDINGS, {
      color: palette.inlay,
      width: 0.6,
      offset: 2.6,
      join: "miter",
      scale: "way",
      minZoom: 15,
    }),
    createLineLayer("buildings-edge", BUILDINGS, { color: palette.ink, width: 0.8, join: "miter" }),
  ];
}

function createRoadDesign(palette: ArtDecoPalette): RoadDesign {
  const edge: Stroke = { color: palette.ink, width: { major: 14, minor: 8.5 } };
  const paving: Stroke = { color: palette.road, width: ROAD_WIDTH };
  return {
    overview: { paving: { color: palette.road, width: { major: 8, minor: 5 } } },
    street: { edge, paving },
    bridge: { edge, paving },
    markings: {
      pinstripes: {
        color: palette.pinstripe,
        width: 0.7,
        gap: { major: 6, minor: 3 },
        cap: "butt",
      },
    },
  };
}

export const artDeco: SkinDefinition<ArtDecoPalette> = {
  id: "art-deco",
  name: "1930s",
  styleVersion: 1,
  fonts: {
    display: { face: createFontFace("limelight", "Limelight_400Regular"), sizeScale: 0.95 },
    body: { face: createFontFace("josefin-sans", "JosefinSans_700Bold") },
  },
  palette: PALETTE,
  looks: LOOKS,
  createDesign: (palette) => ({
    ground: {
      land: { pattern: "ground" },
      sea: { fans: { pattern: "fan" } },
      coastline: {
        band: { color: palette.ink, width: 5 },
        rim: { color: palette.brightGold, width: 1.4 },
      },
      borderColor: palette.service,
    },
    landCover: {
      towns: { color: palette.town },
      farmland: { color: palette.field },
      beaches: { color: palette.beach },
    },
    terrainLayers: createTerrainLayers(palette),
    minorWays: {
      ferryColor: palette.road,
      runwayColor: palette.service,
      tunnel: { color: palette.road, width: ROAD_WIDTH, opacity: 0.45 },
      path: { color: palette.service, width: 1, dash: [2, 2], minZoom: 16 },
      service: { color: palette.service, width: 1.6 },
      railColor: palette.ink,
    },
    buildingLayers: createBuildingLayers(palette),
    roads: createRoadDesign(palette),
    borderColor: palette.ink,
    labels: {
      street: {
        size: 10.5,
        color: palette.text,
        haloColor: palette.halo,
        haloWidth: 1.8,
        isUppercase: true,
        offset: 0.12,
      },
      district: {
        size: 15,
        color: palette.plaqueText,
        haloColor: palette.ink,
        haloWidth: 0,
        isUppercase: true,
        letterSpacing: 0.04,
        maxWidth: 14,
        backgroundPadding: [9, 22, 9, 22],
      },
      // A dark halo would obscure the hairlines of this face, so a light one thickens them.
      country: {
        size: 20,
        color: palette.routeCasing,
        haloColor: palette.routeCasing,
        haloWidth: 0.3,
        isUppercase: true,
        letterSpacing: 0.04,
      },
      water: { color: palette.plaqueText, haloColor: palette.ink },
      oneWayColor: palette.ink,
    },
    overlays: {
      route: {
        edge: { color: palette.ink, width: 21 },
        casing: { color: palette.routeCasing, width: 18 },
        line: { color: palette.route, width: 12 },
        diamonds: { icon: "diamond", spacing: 18, followsLine: true, minZoom: 13 },
      },
      routeWidth: 14,
      routeColor: palette.route,
      casingColor: palette.routeCasing,
      mutedColor: palette.mutedRoute,
      maneuver: { color: palette.brightGold, outlineColor: palette.ink },
      fogEdge: { rim: { color: palette.gold, width: 0.9, gap: 3, opacity: 0.7 } },
    },
    drawPlaceIcon: (icon) => drawPlaceIcon(icon, palette),
  }),
};
