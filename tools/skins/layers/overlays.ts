import type { ExpressionSpecification, LayerSpecification } from "@maplibre/maplibre-gl-style-spec";

import type { OverlayId } from "@/src/features/skins/types/overlay.types";

import { type FeatureSet, IS_LINE, IS_POINT, IS_POLYGON } from "./features";
import {
  createFillLayer,
  createLayerBase,
  createLineLayer,
  createLineLayers,
  createStampLayer,
  type LineMarks,
} from "./primitives";
import { createTextLayer, type FontStyle, type SymbolLayout } from "./text";
import { interpolateByZoom, scaleByZoom } from "./zoomCurves";
import { BLANK_SPRITE_SIZE } from "../art/svg";

export interface OverlayDesign {
  /** The route line, bottom first. Strokes follow the "route" zoom curve. */
  route: LineMarks;
  /** The visible width of `route`, which the other lines are sized from. */
  routeWidth: number;
  /** The main color of `route`. It also draws a recorded track and the selected route's label. */
  routeColor: string;
  /** Outlines the track and the alternatives, and is the text on `routeColor`. */
  casingColor: string;
  /** Alternatives, and the part of the route behind the user. */
  mutedColor: string;
  /** The arrow through the next turn, which lies on `route`. */
  maneuver: { color: string; outlineColor: string };
  /** Marks along the boundary of the fog, which is filled with the `fog` sprite. */
  fogEdge?: LineMarks;
  /**
   * By default the `puck` sprite turns with the heading, and `puck-idle` shows without one.
   * When set, `puck` stays upright and the `heading` sprite circles it at this distance.
   */
  headingOrbitRadius?: number;
  /** Moves the `destination` sprite when its center is not the point that it marks. */
  destinationOffset?: [number, number];
}

const HAS_HEADING: ExpressionSpecification = ["==", ["typeof", ["get", "heading"]], "number"];
const HEADING: ExpressionSpecification = ["to-number", ["get", "heading"]];
const PUCK_SIZE = interpolateByZoom({ 8: 0.6, 15: 1 });
const IS_SELECTED: ExpressionSpecification = ["==", ["get", "isSelected"], true];
const ALWAYS_DRAWN: SymbolLayout = { "icon-allow-overlap": true, "icon-ignore-placement": true };
const FLAT_ON_MAP: SymbolLayout = {
  "icon-rotation-alignment": "map",
  "icon-pitch-alignment": "map",
};

function selectOverlay(source: OverlayId, filter?: ExpressionSpecification): FeatureSet {
  return { source, filter };
}

function createIconLayer(
  id: string,
  features: FeatureSet,
  layout: SymbolLayout,
): LayerSpecification {
  return {
    ...createLayerBase(id, features),
    type: "symbol",
    layout: { ...ALWAYS_DRAWN, ...layout },
  };
}

function createCasedLineLayers(source: OverlayId, color: string, design: OverlayDesign) {
  const width = Math.min(design.routeWidth * 0.55, 8);
  const marks = { casing: { color: design.casingColor, width: width + 4 }, line: { color, width } };
  return createLineLayers(source, selectOverlay(source), marks, "route");
}

/** Returns invisible symbols that keep labels and scenery from being half hidden under a line. */
function createObstacleLayer(source: OverlayId, lineWidth: number): LayerSpecification {
  const stamp = {
    icon: "blank",
    spacing: 14,
    size: lineWidth / BLANK_SPRITE_SIZE,
    isObstacle: true,
  };
  return createStampLayer(`${source}-obstacles`, selectOverlay(source), stamp);
}

function createManeuverLayers({ maneuver }: OverlayDesign): LayerSpecification[] {
  const minZoom = 14;
  const shaft = { ...selectOverlay("maneuver", IS_LINE), minZoom };
  const marks = {
    outline: { color: maneuver.outlineColor, width: 10 },
    shaft: { color: maneuver.color, width: 6 },
  };
  return [
    ...createLineLayers("maneuver", shaft, marks, "route"),
    createIconLayer(
      "maneuver-head",
      { ...selectOverlay("maneuver", IS_POINT), minZoom },
      {
        ...FLAT_ON_MAP,
        "icon-image": "maneuver-head",
        "icon-size": scaleByZoom(1, "route"),
        "icon-rotate": ["get", "bearing"],
      },
    ),
  ];
}

function createRouteLabelLayer(design: OverlayDesign, text: FontStyle): LayerSpecification {
  const layer = createTextLayer("route-labels", selectOverlay("routeLabels"), text, {
    "text-field": ["get", "label"],
    "text-size": text.size * 1.15,
    "text-max-width": 20,
    "text-allow-overlap": true,
    "icon-image": ["case", IS_SELECTED, "route-label-selected", "route-label"],
    "icon-text-fit": "both",
    "icon-text-fit-padding": [2, 4, 2, 4],
    "icon-allow-overlap": true,
    "symbol-sort-key": ["case", IS_SELECTED, 1, 0],
  });
  return {
    ...layer,
    paint: { "text-color": ["case", IS_SELECTED, design.casingColor, text.color] },
  };
}

function createPuckLayers({ headingOrbitRadius }: OverlayDesign): LayerSpecification[] {
  const turning: SymbolLayout = { ...FLAT_ON_MAP, "icon-rotate": HEADING, "icon-size": PUCK_SIZE };
  if (headingOrbitRadius === undefined) {
    return [
      createIconLayer("puck-marker", selectOverlay("puck"), {
        ...turning,
        "icon-image": ["case", HAS_HEADING, "puck", "puck-idle"],
      }),
    ];
  }
  return [
    createIconLayer("puck-marker", selectOverlay("puck"), {
      "icon-image": "puck",
      "icon-size": PUCK_SIZE,
    }),
    // On top, because on a tilted map an upright puck stands in front of the ground ahead of it.
    createIconLayer("puck-heading", selectOverlay("puck", HAS_HEADING), {
      ...turning,
      "icon-image": "heading",
      "icon-offset": [0, -headingOrbitRadius],
    }),
  ];
}

/** Returns the layers of each overlay. `text` is the skin's street text. */
export function createOverlayLayers(
  design: OverlayDesign,
  text: FontStyle,
): Record<OverlayId, LayerSpecification[]> {
  const destination: SymbolLayout = {
    "icon-image": "destination",
    "icon-offset": design.destinationOffset,
  };
  return {
    fog: [
      createFillLayer("fog-fill", selectOverlay("fog", IS_POLYGON), {
        pattern: "fog",
        opacity: ["to-number", ["coalesce", ["get", "opacity"], 1]],
        isAntialiased: false,
      }),
      ...createLineLayers("fog-edge", selectOverlay("fog", IS_LINE), design.fogEdge ?? {}, "fixed"),
    ],
    track: createCasedLineLayers("track", design.routeColor, design),
    alternatives: [
      ...createCasedLineLayers("alternatives", design.mutedColor, design),
      createObstacleLayer("alternatives", design.routeWidth * 0.75),
    ],
    route: [
      ...createLineLayers("route", selectOverlay("route"), design.route, "route"),
      createObstacleLayer("route", design.routeWidth + 4),
    ],
    travelled: [
      createLineLayer("travelled-line", selectOverlay("travelled"), {
        color: design.mutedColor,
        width: design.routeWidth,
        scale: "route",
      }),
    ],
    maneuver: createManeuverLayers(design),
    routeLabels: [createRouteLabelLayer(design, text)],
    results: [
      createTextLayer("results-marker", selectOverlay("results"), text, {
        ...destination,
        ...ALWAYS_DRAWN,
        "icon-size": 0.75,
        "text-field": ["get", "name"],
        "text-optional": true,
        "text-anchor": "top",
        "text-offset": [0, 12 / text.size],
      }),
    ],
    pin: [createIconLayer("pin-marker", selectOverlay("pin"), destination)],
    puck: createPuckLayers(design),
  };
}
