import { drawPlaceIcon, drawSprites } from "./drawSprites";
import { LOOKS } from "./looks";
import { type PatchworkPalette, PALETTE } from "./palette";
import { createFontFace } from "../../fonts";
import * as features from "../../layers/features";
import {
  createFillLayer,
  createLineLayer,
  createStampLayer,
  type Stroke,
} from "../../layers/primitives";
import { createPierLayers, createWaterwayLayer, type RoadDesign } from "../../layers/ways";
import type { SkinDefinition } from "../../skin.types";

const HANDWRITING = createFontFace("caveat", "Caveat_700Bold");
const ROAD_WIDTH = { major: 9.5, minor: 7 };
const PATCH_PATTERNS = ["patch-dots", "patch-stripes", "patch-plaid", "patch-plain"];

/** A running stitch just inside a polygon's edge. */
function createSeam(color: string, inset: number, minZoom: number): Stroke {
  return { color, width: 1.1, offset: inset, dash: [2.5, 2], scale: "way", minZoom };
}

function createTerrainLayers(palette: PatchworkPalette) {
  return [
    createFillLayer("greenery", features.GREENERY, { pattern: "gingham" }),
    createLineLayer("greenery-seam", features.GREENERY, createSeam(palette.thread, 2.5, 15)),
    createFillLayer("sports-grounds", features.SPORTS_GROUNDS, { color: palette.felt }),
    createWaterwayLayer(palette.denim),
    createFillLayer("water", features.WATER, { pattern: "denim" }),
    createFillLayer("ocean-stitching", features.OCEAN, { pattern: "sashiko" }),
    createLineLayer("water-hem", features.ALL_SHORES, {
      color: palette.twill,
      width: 3,
      scale: "way",
    }),
    createLineLayer("water-seam", features.ALL_SHORES, createSeam(palette.mustard, 3.8, 14)),
    ...createPierLayers({
      strap: { color: palette.ribbonEdge, width: 5 },
      seam: { color: palette.thread, width: 1, dash: [2.5, 2] },
    }),
  ];
}

function createBuildingLayers(palette: PatchworkPalette) {
  const { BUILDINGS, selectBuildingVariant } = features;
  return [
    createFillLayer("buildings-shadow", BUILDINGS, {
      color: palette.shadow,
      opacity: 0.4,
      translate: [0.8, 1.6],
      minZoom: 15,
    }),
    createFillLayer("buildings", BUILDINGS, { pattern: selectBuildingVariant(PATCH_PATTERNS) }),
    createLineLayer("buildings-seam", BUILDINGS, {
      color: palette.darkThread,
      opacity: 0.6,
      width: 2.6,
      dash: [0.3, 1.3],
      scale: "way",
      minZoom: 15,
    }),
  ];
}

function createRoadDesign(palette: PatchworkPalette): RoadDesign {
  const edge: Stroke = { color: palette.ribbonEdge, width: { major: 12, minor: 9.5 } };
  const ribbon: Stroke = {
    color: ["match", ["get", "class"], "minor", palette.ribbon, palette.tape],
    width: ROAD_WIDTH,
  };
  return {
    overview: { thread: { color: palette.ribbonEdge, width: ROAD_WIDTH } },
    street: { edge, ribbon },
    bridge: { edge, ribbon },
    markings: { "measuring-tape": { pattern: "tape", width: ROAD_WIDTH, cap: "butt" } },
    detailLayers: [
      createLineLayer("ribbon-seam", features.MINOR_ROADS, createSeam(palette.coral, 0, 15)),
    ],
  };
}

export const patchwork: SkinDefinition<PatchworkPalette> = {
  id: "patchwork",
  name: "Patchwork",
  styleVersion: 3,
  fonts: {
    display: { face: HANDWRITING, sizeScale: 1.3 },
    body: { face: HANDWRITING, sizeScale: 1.3 },
  },
  palette: PALETTE,
  looks: LOOKS,
  createDesign: (palette) => ({
    ground: {
      land: { pattern: "linen" },
      sea: { denim: { pattern: "denim" }, stitching: { pattern: "sashiko" } },
      coastline: { "blanket-stitch": { color: palette.coral, width: 5, dash: [0.25, 0.7] } },
      borderColor: palette.ribbonEdge,
    },
    landCover: {
      towns: { pattern: "patch-dots", opacity: 0.6 },
      farmland: { pattern: "corduroy" },
      beaches: { pattern: "patch-stripes" },
    },
    terrainLayers: createTerrainLayers(palette),
    minorWays: {
      ferryColor: palette.thread,
      runwayColor: palette.lilac,
      tunnel: { color: palette.ribbonEdge, width: ROAD_WIDTH },
      path: { color: palette.ribbonEdge, width: 1.1, dash: [2.5, 2], minZoom: 15 },
      service: { color: palette.ribbon, width: 3 },
      railColor: palette.darkThread,
    },
    buildingLayers: createBuildingLayers(palette),
    roads: createRoadDesign(palette),
    borderColor: palette.darkThread,
    sceneryLayers: [
      createStampLayer("trees", features.GREENERY, {
        icon: "tree",
        spacing: 44,
        collisionPadding: 6,
        minZoom: 15,
      }),
    ],
    labels: {
      street: { size: 16, color: palette.text, haloColor: palette.halo, haloWidth: 2 },
      district: {
        size: 24,
        color: palette.tagText,
        haloColor: palette.tag,
        haloWidth: 0,
        rotationDegrees: 2,
        backgroundPadding: [3, 10, 3, 6],
      },
      country: { size: 26, color: palette.tagText, haloColor: palette.tag, haloWidth: 2 },
      water: { color: palette.waterText, haloColor: palette.halo },
      oneWayColor: palette.darkThread,
    },
    overlays: {
      route: {
        shadow: { color: palette.shadow, width: 19, blur: 4, opacity: 0.55, translate: [1, 2] },
        casing: { color: palette.yarnCasing, width: 16 },
        core: { color: palette.yarn, width: 11.5 },
        yarn: { pattern: "yarn", width: 11.5 },
      },
      routeWidth: 12,
      routeColor: palette.yarn,
      casingColor: palette.yarnCasing,
      mutedColor: palette.mutedRoute,
      maneuver: { color: palette.yarnCasing, outlineColor: palette.yarnTwist },
      fogEdge: { "blanket-stitch": { color: palette.darkThread, width: 8, dash: [0.2, 1] } },
    },
    drawPlaceIcon: (icon) => drawPlaceIcon(icon, palette),
    sprites: drawSprites(palette),
  }),
};
