import { LOOKS } from "./looks";
import { type CoastPalette, PALETTE } from "./palette";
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
import { interpolateByZoom } from "../../layers/zoomCurves";
import type { SkinDefinition } from "../../skin.types";

const BADGE_COLORS: Record<PlaceGroup, string> = {
  food: "#ee8a00",
  shopping: "#e0569b",
  money: "#1f9a78",
  transport: "#0a93b8",
  landmark: "#2fa35a",
  nature: "#4c9a2a",
  health: "#ea4d55",
  lodging: "#8a63d2",
  service: "#5a7d99",
};

const ROAD_WIDTH = { major: 9, minor: 5.5 };

function drawPlaceIcon({ group, path }: PlaceIcon): string {
  return createCenteredSvg(
    28,
    `<circle cx="1" cy="1.5" r="11" fill="#0003"/>` +
      `<circle r="11" fill="${BADGE_COLORS[group]}" stroke="#fff" stroke-width="2"/>` +
      drawStroke(path, "#fff", 1.5),
  );
}

function createWaterLayers(palette: CoastPalette) {
  return [
    createWaterwayLayer(palette.pool),
    createFillLayer("ocean", features.OCEAN, { color: palette.sea }),
    ...createLineLayers("ocean", features.SEASHORE, {
      shallows: {
        icon: "shallows",
        spacing: 9,
        offset: [0, 17],
        size: interpolateByZoom({ 13: 0.4, 16: 1.1 }),
        followsLine: true,
      },
      foam: { pattern: "foam", width: 7, offset: 1, scale: "way" },
    }),
    createFillLayer("ocean-waves", features.OCEAN, { pattern: "waves" }),
    createFillLayer("lakes", features.INLAND_WATER, { color: palette.pool }),
    createLineLayer("lakes-edge", features.INLAND_WATER, {
      color: palette.foam,
      width: 1.5,
      minZoom: 12,
    }),
    ...createPierLayers({
      edge: { color: palette.foam, width: 4.5 },
      planks: { color: palette.pier, width: 2.5, dash: [0.8, 0.2] },
    }),
  ];
}

function createGreeneryLayers(palette: CoastPalette) {
  return [
    createFillLayer("greenery", features.GREENERY, { pattern: "lawn" }),
    createLineLayer("greenery-edge", features.GREENERY, {
      color: palette.lawnEdge,
      width: 1.2,
      minZoom: 13,
    }),
    createFillLayer("sports-grounds", features.SPORTS_GROUNDS, { color: palette.pitch }),
  ];
}

function createBuildingLayers(palette: CoastPalette) {
  const { BUILDINGS, selectBuildingVariant } = features;
  return [
    createFillLayer("buildings-shadow", BUILDINGS, {
      color: palette.buildingShadow,
      opacity: 0.3,
      translate: [3, 4],
      minZoom: 15,
    }),
    createFillLayer("buildings-wall", BUILDINGS, {
      color: palette.wall,
      translate: [0.6, 2.2],
      minZoom: 15,
    }),
    createFillLayer("buildings-roof", BUILDINGS, {
      pattern: selectBuildingVariant(["roof-0", "roof-1", "roof-2", "roof-3"]),
    }),
    createLineLayer("buildings-edge", BUILDINGS, { color: palette.roofEdge, width: 0.5 }),
  ];
}

function createRoadDesign(palette: CoastPalette): RoadDesign {
  const curb: Stroke = { color: palette.curb, width: { major: 13, minor: 9 } };
  const asphalt: Stroke = {
    color: [
      "match",
      ["get", "class"],
      "minor",
      palette.minorRoad,
      "motorway",
      palette.motorway,
      palette.majorRoad,
    ],
    width: ROAD_WIDTH,
  };
  return {
    overview: { asphalt: { ...asphalt, color: palette.overviewRoad } },
    street: { curb, asphalt },
    bridge: { curb, asphalt },
    markings: { "center-line": { color: palette.curb, width: 1, dash: [4, 4] } },
  };
}

function createSceneryLayers() {
  return [
    createStampLayer("parasols", features.SEASHORE, {
      icon: "parasol",
      spacing: 90,
      collisionPadding: 18,
      minZoom: 15,
    }),
    createStampLayer("street-palms", features.MINOR_ROADS, {
      icon: "palm",
      spacing: 80,
      offset: [0, -12],
      collisionPadding: 16,
      minZoom: 15,
    }),
    createStampLayer("park-palms", features.GREENERY, {
      icon: "palm",
      spacing: 36,
      size: 1.15,
      offset: [0, -6],
      collisionPadding: 0,
      minZoom: 15,
    }),
  ];
}

export const coast: SkinDefinition<CoastPalette> = {
  id: "coast",
  name: "Coast",
  styleVersion: 1,
  fonts: {
    display: { face: createFontFace("pacifico", "Pacifico_400Regular") },
    body: { face: createFontFace("nunito", "Nunito_800ExtraBold") },
  },
  palette: PALETTE,
  looks: LOOKS,
  createDesign: (palette) => ({
    ground: {
      land: { pattern: "sand" },
      sea: { water: { color: palette.sea }, waves: { pattern: "waves" } },
      coastline: { surf: { color: palette.surf, width: 4, blur: 3 } },
      borderColor: palette.border,
    },
    landCover: {
      towns: { color: palette.town },
      farmland: { color: palette.field },
      beaches: { color: palette.beach },
    },
    terrainLayers: [...createGreeneryLayers(palette), ...createWaterLayers(palette)],
    minorWays: {
      ferryColor: palette.foam,
      runwayColor: palette.minorRoad,
      tunnel: { color: palette.majorRoad, width: ROAD_WIDTH },
      path: { color: palette.path, width: 1.7 },
      service: { color: palette.curb, width: 2.5 },
      railColor: palette.rail,
    },
    buildingLayers: createBuildingLayers(palette),
    roads: createRoadDesign(palette),
    borderColor: palette.border,
    sceneryLayers: createSceneryLayers(),
    labels: {
      street: { size: 11, color: palette.text, haloColor: palette.halo, haloWidth: 1.6 },
      district: {
        size: 23,
        color: palette.heading,
        haloColor: palette.halo,
        haloWidth: 2.6,
        maxWidth: 7,
      },
      country: { size: 21, color: palette.heading, haloColor: palette.halo, haloWidth: 2 },
      water: { color: palette.heading, haloColor: palette.halo },
      oneWayColor: palette.text,
    },
    overlays: {
      route: {
        shadow: { color: palette.routeShadow, width: 14, opacity: 0.3, translate: [1, 2] },
        casing: { color: palette.routeCasing, width: 13 },
        line: { color: palette.route, width: 8.5 },
        chevrons: { icon: "chevron", spacing: 26, followsLine: true, minZoom: 13 },
      },
      routeWidth: 10,
      routeColor: palette.route,
      casingColor: palette.routeCasing,
      mutedColor: palette.mutedRoute,
      maneuver: { color: palette.routeCasing, outlineColor: palette.routeShadow },
      fogEdge: { clouds: { icon: "fog-edge", spacing: 44 } },
    },
    drawPlaceIcon,
  }),
};
