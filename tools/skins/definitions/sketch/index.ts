import { LOOKS } from "./looks";
import { PALETTE, type SketchPalette } from "./palette";
import type { PlaceGroup, PlaceIcon } from "../../art/placeIcons";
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
import { createWaterwayLayer, type RoadDesign } from "../../layers/ways";
import { interpolateByZoom } from "../../layers/zoomCurves";
import type { SkinDefinition } from "../../skin.types";

const MARKER_ROLES: Record<PlaceGroup, keyof SketchPalette> = {
  food: "warmMarker",
  shopping: "pinkMarker",
  money: "greenMarker",
  transport: "blueMarker",
  landmark: "highlighter",
  nature: "greenMarker",
  health: "pinkMarker",
  lodging: "violetMarker",
  service: "blueMarker",
};

const ROAD_WIDTH = { major: 8.6, minor: 6.4 };

/** A pen doodle over a dab of marker that misses it slightly. */
function drawPlaceIcon({ group, path }: PlaceIcon, palette: SketchPalette): string {
  const dab = "M-9-6Q0-13 9-7Q13 2 8 9Q-1 13-8 8Q-13 1-9-6Z";
  return createCenteredSvg(
    30,
    `<path d="${dab}" fill="${palette[MARKER_ROLES[group]]}" stroke="${palette.paper}" stroke-width="2" transform="translate(1 1)"/>` +
      drawStroke(path, palette.pen, 1.05, 'transform="rotate(-7) scale(1.3)"'),
  );
}

function createTerrainLayers(palette: SketchPalette) {
  return [
    createFillLayer("greenery", features.GREENERY, { pattern: "green", translate: [-2, 2] }),
    createLineLayer("greenery-edge", features.GREENERY, {
      pattern: "pencil",
      width: 7,
      minZoom: 13,
    }),
    createFillLayer("sports-grounds", features.SPORTS_GROUNDS, { pattern: "green", opacity: 0.6 }),
    createWaterwayLayer(palette.blueCrayon),
    createFillLayer("water-wash", features.WATER, { color: palette.waterWash }),
    createFillLayer("water", features.WATER, { pattern: "crayon" }),
    createFillLayer("ocean-doodles", features.OCEAN, { pattern: "wave" }),
    createLineLayer("water-edge", features.ALL_SHORES, { pattern: "pen", width: 8 }),
    createLineLayer("piers", features.PIERS, { pattern: "pencil", width: 9 }),
  ];
}

function createBuildingLayers() {
  return [
    createFillLayer("buildings-hatch", features.BUILDINGS, {
      pattern: features.selectBuildingVariant(["hatch", "blank"]),
      translate: [1.5, 1.5],
    }),
    createLineLayer("buildings-edge", features.BUILDINGS, {
      pattern: "pencil",
      width: 6,
      opacity: 0.7,
    }),
  ];
}

function createRoadDesign(palette: SketchPalette): RoadDesign {
  const pen: Stroke = {
    pattern: "casing",
    width: { major: 17, minor: 13 },
    // Street names are in the same ink, and would be lost among streets that lie close together.
    opacity: interpolateByZoom({ 14: 0.5, 16: 0.85, 17: 1 }),
    cap: "butt",
    minZoom: 14,
  };
  const paper: Stroke = { color: palette.paper, width: ROAD_WIDTH };
  return {
    overview: { pen: { color: palette.pen, width: { major: 5, minor: 4 } } },
    street: {
      eraser: { color: palette.paper, width: { major: 16, minor: 12 } },
      // The pen pattern is too fine to see on narrow roads.
      outline: { color: palette.pen, width: { major: 12.5, minor: 10.5 }, maxZoom: 14 },
      pen,
      paper,
    },
    bridge: { pen, paper },
  };
}

export const sketch: SkinDefinition<SketchPalette> = {
  id: "sketch",
  name: "Sketch",
  styleVersion: 1,
  fonts: {
    display: { face: createFontFace("gochi-hand", "GochiHand_400Regular"), sizeScale: 1.2 },
    body: { face: createFontFace("patrick-hand", "PatrickHand_400Regular"), sizeScale: 1.15 },
  },
  palette: PALETTE,
  looks: LOOKS,
  createDesign: (palette) => ({
    ground: {
      land: { color: palette.paper },
      sea: {
        wash: { color: palette.waterWash },
        crayon: { pattern: "crayon" },
        doodles: { pattern: "wave" },
      },
      coastline: { pen: { color: palette.pen, width: 1.2 } },
      borderColor: palette.mutedRoute,
    },
    landCover: {
      towns: { pattern: "hatch" },
      farmland: { pattern: "green", opacity: 0.3 },
      beaches: { color: palette.highlighter, opacity: 0.35 },
    },
    terrainLayers: createTerrainLayers(palette),
    minorWays: {
      ferryColor: palette.pen,
      runwayColor: palette.mutedRoute,
      tunnel: { color: palette.pen, width: ROAD_WIDTH, opacity: 0.35 },
      path: { color: palette.pencil, width: 0.9, dash: [1.5, 3], opacity: 0.6, scale: "detail" },
      service: { color: palette.pencil, width: 0.9, dash: [5, 4], scale: "detail" },
      railColor: palette.pencil,
    },
    buildingLayers: createBuildingLayers(),
    roads: createRoadDesign(palette),
    borderColor: palette.pencil,
    sceneryLayers: [
      createBackgroundLayer("ruled-lines", { pattern: "rule" }),
      createStampLayer("trees", features.GREENERY, {
        icon: "tree",
        spacing: 40,
        collisionPadding: 5,
        minZoom: 15,
      }),
    ],
    labels: {
      street: { size: 14, color: palette.text, haloColor: palette.paper, haloWidth: 2 },
      district: {
        size: 23,
        color: palette.noteText,
        haloColor: palette.paper,
        haloWidth: 0,
        rotationDegrees: -3,
        backgroundPadding: [7, 14, 10, 14],
      },
      country: { size: 23, color: palette.text, haloColor: palette.paper, haloWidth: 2 },
      water: { color: palette.waterText, haloColor: palette.paper },
      oneWayColor: palette.pencil,
    },
    overlays: {
      route: {
        highlighter: { pattern: "marker", width: 26 },
        // Darker and wider than any street line, so that the route also leads without color.
        "felt-tip": { color: palette.redPen, width: 6 },
        pen: { pattern: "red-pen", width: 22 },
        arrows: { icon: "arrow", spacing: 70, size: 1.5, followsLine: true, minZoom: 13 },
      },
      routeWidth: 18,
      routeColor: palette.redPen,
      casingColor: palette.paper,
      mutedColor: palette.mutedRoute,
      maneuver: { color: palette.paper, outlineColor: palette.pen },
    },
    drawPlaceIcon: (icon) => drawPlaceIcon(icon, palette),
  }),
};
