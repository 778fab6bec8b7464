import type { LayerSpecification } from "@maplibre/maplibre-gl-style-spec";

import { BORDERS, type FeatureSet, REGION_ZOOM, SOURCE_IDS, WORLD_MAX_ZOOM } from "./features";
import {
  createBackgroundLayer,
  createFillLayer,
  createLineLayer,
  createLineLayers,
  type LineMarks,
  type Surface,
} from "./primitives";

/** From this zoom on, the outline's error could put the puck in the sea, so its land is expanded. */
const COASTLINE_MAX_ZOOM = 10;

export function selectWorldFeatures(sourceLayer: string, maxZoom: number): FeatureSet {
  return { source: SOURCE_IDS.world, sourceLayer, maxZoom };
}

export interface GroundDesign {
  /** Must be opaque. */
  land: Surface;
  /** The sea of the world outline, by name, bottom first. It should match the skin's ocean. */
  sea: Record<string, Surface>;
  /** The coast of the world outline, by name, bottom first. Widths do not follow the zoom. */
  coastline: LineMarks;
  borderColor: string;
}

/**
 * Returns the bottom layers of a skin: its land and the bundled world outline. The area that the
 * display tiles cover is painted as land again, so that only their exact coast shows there.
 */
export function createGroundLayers(design: GroundDesign): LayerSpecification[] {
  const coverage = { source: SOURCE_IDS.coverage, minZoom: REGION_ZOOM, maxZoom: WORLD_MAX_ZOOM };
  const coastlines = selectWorldFeatures("coastline", COASTLINE_MAX_ZOOM);
  return [
    createBackgroundLayer("land", design.land),
    ...Object.entries(design.sea).map(([name, surface]) =>
      createBackgroundLayer(`world-sea-${name}`, { ...surface, maxZoom: WORLD_MAX_ZOOM }),
    ),
    createFillLayer("world-land", selectWorldFeatures("land", WORLD_MAX_ZOOM), design.land),
    createFillLayer("world-expanded-land", selectWorldFeatures("expanded-land", WORLD_MAX_ZOOM), {
      ...design.land,
      minZoom: COASTLINE_MAX_ZOOM,
    }),
    ...createLineLayers("world-coastline", coastlines, design.coastline, "fixed"),
    createLineLayer("world-borders", selectWorldFeatures("border", COASTLINE_MAX_ZOOM), {
      color: design.borderColor,
      width: 0.9,
      scale: "fixed",
    }),
    createFillLayer("coverage", coverage, { ...design.land, isAntialiased: false }),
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
