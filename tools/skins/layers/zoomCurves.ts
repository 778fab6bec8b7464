import type { ExpressionSpecification } from "@maplibre/maplibre-gl-style-spec";

/** Values by integer zoom. */
type ZoomStops<Value> = Record<number, Value>;

export function interpolateByZoom(
  stops: ZoomStops<number | ExpressionSpecification>,
): ExpressionSpecification {
  const pairs = Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ["interpolate", ["linear"], ["zoom"], ...pairs] as ExpressionSpecification;
}

/**
 * Factors on a size that is given for zoom 15.5.
 *
 * - `detail`: outlines and thin lines
 * - `way`: features with a width on the ground, such as piers and service roads
 * - `route`: overlays, which stay prominent at every zoom
 */
const SCALE_FACTORS = {
  detail: { 8: 0.45, 13: 0.6, 15: 0.95, 16: 1.05, 19: 1.6 },
  way: { 9: 0.2, 13: 0.35, 14: 0.52, 15: 0.84, 16: 1.16, 17: 1.6, 19: 3.2 },
  route: { 8: 0.55, 13: 0.72, 15: 0.95, 16: 1.05, 17: 1.3, 19: 2.1 },
} satisfies Record<string, ZoomStops<number>>;

/** The `way` curve per road rank, so that the network keeps its hierarchy when zoomed out. */
const ROAD_FACTORS: ZoomStops<
  [highway: number, primary: number, secondary: number, minor: number]
> = {
  5: [0.1, 0, 0, 0],
  8: [0.2, 0.1, 0, 0],
  10: [0.3, 0.2, 0.1, 0],
  12: [0.42, 0.32, 0.22, 0.13],
  13: [0.52, 0.42, 0.33, 0.27],
  14: [0.68, 0.58, 0.52, 0.48],
  15: [0.98, 0.84, 0.82, 0.82],
  16: [1.34, 1.16, 1.14, 1.18],
  17: [1.85, 1.6, 1.55, 1.7],
  19: [3.8, 3.3, 3.2, 3.6],
};

export type ZoomScale = keyof typeof SCALE_FACTORS | "fixed";

export interface RoadWidth {
  major: number;
  minor: number;
}

function roundSize(size: number): number {
  return Math.round(size * 100) / 100;
}

function mapStops<Value>(
  stops: ZoomStops<Value>,
  mapValue: (value: Value) => number | ExpressionSpecification,
): ExpressionSpecification {
  const entries = Object.entries(stops).map(([zoom, value]) => [zoom, mapValue(value)]);
  return interpolateByZoom(Object.fromEntries(entries));
}

export function scaleByZoom(size: number, scale: ZoomScale): number | ExpressionSpecification {
  if (scale === "fixed") return size;
  return mapStops<number>(SCALE_FACTORS[scale], (factor) => roundSize(size * factor));
}

export function scaleRoadWidth({ major, minor }: RoadWidth): ExpressionSpecification {
  return mapStops(ROAD_FACTORS, ([highway, primary, secondary, minorFactor]) => [
    "match",
    ["case", ["==", ["get", "ramp"], 1], "minor", ["get", "class"]],
    ["motorway", "trunk"],
    roundSize(major * highway),
    "primary",
    roundSize(major * primary),
    ["secondary", "tertiary"],
    roundSize(major * secondary),
    roundSize(minor * minorFactor),
  ]);
}
