import type { LayerSpecification } from "@maplibre/maplibre-gl-style-spec";

import {
  BRIDGES,
  FERRIES,
  hasClass,
  MAJOR_ROADS,
  OVERVIEW_ROADS,
  PATHS,
  PIERS,
  RAILWAYS,
  ROADS,
  RUNWAYS,
  SERVICE_ROADS,
  TUNNELS,
  WATERWAYS,
} from "./features";
import { createLineLayer, createLineLayers, type LineMarks, type Stroke } from "./primitives";
import { interpolateByZoom, type RoadWidth } from "./zoomCurves";

export function createWaterwayLayer(color: string): LayerSpecification {
  const isRiver = hasClass("river", "canal");
  const width = interpolateByZoom({
    8: 0.8,
    13: ["case", isRiver, 2.5, 0.8],
    16: ["case", isRiver, 7, 2.2],
    19: ["case", isRiver, 22, 7],
  });
  return createLineLayer("waterways", WATERWAYS, { color, width });
}

export function createPierLayers(marks: LineMarks): LayerSpecification[] {
  return createLineLayers("piers", PIERS, marks, "way");
}

export interface MinorWayDesign {
  ferryColor: string;
  runwayColor: string;
  /** Tunnels are two dashed edges around a road of this `width`. */
  tunnel: { color: string; width: RoadWidth; opacity?: number };
  path: Stroke;
  service: Stroke;
  railColor: string;
}

function createRunwayLayer(color: string): LayerSpecification {
  const isRunway = hasClass("runway");
  const width = interpolateByZoom({
    10: ["case", isRunway, 2, 0.3],
    13: ["case", isRunway, 8, 2],
    16: ["case", isRunway, 46, 14],
    19: ["case", isRunway, 200, 70],
  });
  return createLineLayer("runways", RUNWAYS, { color, width, cap: "butt" });
}

/** Returns ferries, runways, tunnels, paths, service roads and railways. They go below buildings. */
export function createMinorWayLayers(design: MinorWayDesign): LayerSpecification[] {
  const { tunnel, railColor } = design;
  return [
    createLineLayer("ferries", FERRIES, { color: design.ferryColor, width: 1.3, dash: [3, 4] }),
    createRunwayLayer(design.runwayColor),
    createLineLayer("tunnels", TUNNELS, {
      color: tunnel.color,
      opacity: tunnel.opacity ?? 0.6,
      width: 1,
      gap: tunnel.width,
      dash: [3, 3],
    }),
    createLineLayer("paths", PATHS, { scale: "way", ...design.path }),
    createLineLayer("service-roads", SERVICE_ROADS, { scale: "way", ...design.service }),
    ...createLineLayers("railways", RAILWAYS, {
      track: { color: railColor, width: 1.6 },
      ties: { color: railColor, width: 6, dash: [0.2, 1.4], minZoom: 13 },
    }),
  ];
}

export interface RoadDesign {
  /** Zoom 5 to 13, where the roads are too thin for `street`. */
  overview: Record<string, Stroke>;
  /** Every road above ground, from zoom 13. */
  street: LineMarks;
  /** Drawn again over `street`, so that a bridge crosses the roads below it. */
  bridge: Record<string, Stroke>;
  /** Major roads only, from zoom 15, such as a center line. */
  markings?: LineMarks;
  /** Any other layers on the roads, such as marks on the minor ones. */
  detailLayers?: LayerSpecification[];
}

export function createRoadLayers(design: RoadDesign): LayerSpecification[] {
  const bridgeStrokes = Object.entries(design.bridge).map(([name, stroke]) =>
    createLineLayer(`bridges-${name}`, BRIDGES, { ...stroke, cap: "butt" }),
  );
  return [
    ...createLineLayers("overview-roads", OVERVIEW_ROADS, design.overview),
    ...createLineLayers("roads", ROADS, design.street),
    ...bridgeStrokes,
    ...createLineLayers("road-markings", { ...MAJOR_ROADS, minZoom: 15 }, design.markings ?? {}),
    ...(design.detailLayers ?? []),
  ];
}
