import type { ExpressionSpecification, LayerSpecification } from "@maplibre/maplibre-gl-style-spec";

import { BORDERS, type FeatureSet, REGION_ZOOM, SOURCE_IDS } from "./features";
import {
  createBackgroundLayer,
  createFillLayer,
  createLineLayer,
  createLineLayers,
  type LineMarks,
  type Surface,
} from "./primitives";
import { interpolateByZoom } from "./zoomCurves";

/** The world outline is off by kilometers, so it is gone before streets fill the screen. */
const WORLD_MAX_ZOOM = 14;
const COASTLINE_MAX_ZOOM = 10;
const SEA_OPACITY = interpolateByZoom({ [WORLD_MAX_ZOOM - 1]: 1, [WORLD_MAX_ZOOM]: 0 });

/** In points at zoom 11: 3 km to each side at the equator, and 2 km at 50° latitude. */
const COAST_MARGIN_WIDTH = 160;
const COAST_MARGIN_ZOOM = 11;

export function selectWorldFeatures(sourceLayer: string, maxZoom: number): FeatureSet {
  return { source: SOURCE_IDS.world, sourceLayer, maxZoom };
}

export interface GroundDesign {
  /** Must be opaque. With `landPattern`, it is that sprite's average color. */
  landColor: string;
  /** The name of an opaque sprite. */
  landPattern?: string;
  /** The sea of the world outline, by name, bottom first. It should match the skin's ocean. */
  sea: Record<string, Surface>;
  /** The coast of the world outline, by name, bottom first. Widths do not follow the zoom. */
  coastline: LineMarks;
  borderColor: string;
}

/**
 * Returns a land-colored stroke along the outline's coast. Above `COASTLINE_MAX_ZOOM` the outline's
 * error exceeds the size of the puck, which would otherwise lie in the sea in a coastal town. It has
 * no pattern, because a line pattern is scaled to the line's width.
 */
function createCoastMarginLayer(color: string): LayerSpecification {
  const width: ExpressionSpecification = [
    "interpolate",
    ["exponential", 2],
    ["zoom"],
    COASTLINE_MAX_ZOOM,
    0,
    COAST_MARGIN_ZOOM,
    COAST_MARGIN_WIDTH,
    WORLD_MAX_ZOOM,
    COAST_MARGIN_WIDTH * 2 ** (WORLD_MAX_ZOOM - COAST_MARGIN_ZOOM),
  ];
  return createLineLayer("world-coast-margin", selectWorldFeatures("coastline", WORLD_MAX_ZOOM), {
    color,
    width,
    opacity: SEA_OPACITY,
    minZoom: COASTLINE_MAX_ZOOM,
  });
}

/**
 * Returns the bottom layers of a skin: its land and the bundled world outline. The area that the
 * display tiles cover is painted as land again, so that only their exact coast shows there.
 */
export function createGroundLayers(design: GroundDesign): LayerSpecification[] {
  const { landColor, landPattern } = design;
  const land = landPattern ? { pattern: landPattern } : { color: landColor };
  const coverage = { source: SOURCE_IDS.coverage, minZoom: REGION_ZOOM, maxZoom: WORLD_MAX_ZOOM };
  const coastlines = selectWorldFeatures("coastline", COASTLINE_MAX_ZOOM);
  return [
    createBackgroundLayer("land", land),
    ...Object.entries(design.sea).map(([name, surface]) =>
      createBackgroundLayer(`world-sea-${name}`, {
        ...surface,
        opacity: SEA_OPACITY,
        maxZoom: WORLD_MAX_ZOOM,
      }),
    ),
    createCoastMarginLayer(landColor),
    createFillLayer("world-land", selectWorldFeatures("land", WORLD_MAX_ZOOM), land),
    ...createLineLayers("world-coastline", coastlines, design.coastline, "fixed"),
    createLineLayer("world-borders", selectWorldFeatures("border", COASTLINE_MAX_ZOOM), {
      color: design.borderColor,
      width: 0.9,
      scale: "fixed",
    }),
    createFillLayer("coverage", coverage, { ...land, isAntialiased: false }),
  ];
}

/** Returns the country and state borders of the display tiles. */
export function createBorderLayer(color: string): LayerSpecification {
  return createLineLayer("borders", BORDERS, {
    color,
    width: 2,
    dash: [3, 1.5, 1, 1.5],
    opacity: ["case", ["<=", ["to-number", ["get", "admin_level"]], 2], 0.9, 0.4],
  });
}
