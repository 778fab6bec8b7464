import type {
  BackgroundLayerSpecification,
  ExpressionSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from "@maplibre/maplibre-gl-style-spec";

import type { FeatureSet } from "./features";
import { type RoadWidth, scaleByZoom, scaleRoadWidth, type ZoomScale } from "./zoomCurves";

// Sizes are in points at zoom 15.5. Undefined properties vanish when the style is serialized.

type Value<Constant> = Constant | ExpressionSpecification;

/** Overrides the feature set's range. `minZoom` is inclusive and `maxZoom` exclusive. */
interface ZoomRange {
  minZoom?: number;
  maxZoom?: number;
}

/** Set `color` or `pattern` (a sprite name). */
export interface Surface extends ZoomRange {
  color?: Value<string>;
  pattern?: Value<string>;
  opacity?: Value<number>;
}

export interface Fill extends Surface {
  translate?: [number, number];
  isAntialiased?: boolean;
}

export interface Stroke extends Surface {
  /** A `RoadWidth` follows the road curve, and an expression is used as it is. */
  width: Value<number> | RoadWidth;
  /** How `width`, `gap`, `blur` and `offset` follow the zoom. Defaults to "detail". */
  scale?: ZoomScale;
  gap?: number | RoadWidth;
  blur?: number;
  offset?: number;
  /** In multiples of `width`. */
  dash?: number[];
  translate?: [number, number];
  /** Defaults to "butt" with `dash`, otherwise to "round". */
  cap?: "butt" | "round" | "square";
  join?: "bevel" | "round" | "miter";
}

/** An icon repeated along lines or polygon outlines. */
export interface Stamp extends ZoomRange {
  icon: Value<string>;
  spacing: number;
  size?: Value<number>;
  offset?: [number, number];
  /** Turns the icon with the line; otherwise it stays upright. */
  followsLine?: boolean;
  /** Lays an upright icon flat on a tilted map. */
  isFlat?: boolean;
  /** Hides the icon when another symbol is within this distance; otherwise it always draws. */
  collisionPadding?: number;
  /** With no `collisionPadding`: hides the colliding symbols of lower layers. */
  isObstacle?: boolean;
}

export function createLayerBase(id: string, features: FeatureSet, range: ZoomRange = {}) {
  return {
    id,
    source: features.source,
    "source-layer": features.sourceLayer,
    filter: features.filter,
    minzoom: range.minZoom ?? features.minZoom,
    maxzoom: range.maxZoom ?? features.maxZoom,
  };
}

export function createBackgroundLayer(id: string, surface: Surface): BackgroundLayerSpecification {
  return {
    id,
    type: "background",
    minzoom: surface.minZoom,
    maxzoom: surface.maxZoom,
    paint: {
      "background-color": surface.color,
      "background-pattern": surface.pattern,
      "background-opacity": surface.opacity,
    },
  };
}

export function createFillLayer(
  id: string,
  features: FeatureSet,
  fill: Fill,
): FillLayerSpecification {
  return {
    ...createLayerBase(id, features, fill),
    type: "fill",
    paint: {
      "fill-color": fill.color,
      "fill-pattern": fill.pattern,
      "fill-opacity": fill.opacity,
      "fill-translate": fill.translate,
      "fill-translate-anchor": fill.translate && "viewport",
      "fill-antialias": fill.isAntialiased,
    },
  };
}

export function createLineLayer(
  id: string,
  features: FeatureSet,
  stroke: Stroke,
): LineLayerSpecification {
  const defaultScale = typeof stroke.width === "number" ? "detail" : "way";
  const scaleSize = (size: Stroke["width"] | undefined) => {
    if (size === undefined || Array.isArray(size)) return size;
    if (typeof size === "number") return scaleByZoom(size, stroke.scale ?? defaultScale);
    return scaleRoadWidth(size);
  };
  return {
    ...createLayerBase(id, features, stroke),
    type: "line",
    layout: {
      "line-cap": stroke.cap ?? (stroke.dash ? "butt" : "round"),
      "line-join": stroke.join ?? "round",
    },
    paint: {
      "line-color": stroke.color,
      "line-pattern": stroke.pattern,
      "line-opacity": stroke.opacity,
      "line-width": scaleSize(stroke.width),
      "line-gap-width": scaleSize(stroke.gap),
      "line-blur": scaleSize(stroke.blur),
      "line-offset": scaleSize(stroke.offset),
      "line-dasharray": stroke.dash,
      "line-translate": stroke.translate,
      "line-translate-anchor": stroke.translate && "viewport",
    },
  };
}

export function createStampLayer(
  id: string,
  features: FeatureSet,
  stamp: Stamp,
): SymbolLayerSpecification {
  const alignment = stamp.followsLine ? "map" : "viewport";
  const isAlwaysDrawn = stamp.collisionPadding === undefined;
  return {
    ...createLayerBase(id, features, stamp),
    type: "symbol",
    layout: {
      "symbol-placement": "line",
      "symbol-spacing": stamp.spacing,
      // The renderer pads the spacing by the text size, even without text.
      "text-size": 1,
      "icon-image": stamp.icon,
      "icon-size": stamp.size,
      "icon-offset": stamp.offset,
      "icon-rotation-alignment": alignment,
      "icon-pitch-alignment": stamp.isFlat ? "map" : alignment,
      "icon-allow-overlap": isAlwaysDrawn,
      "icon-ignore-placement": isAlwaysDrawn && !stamp.isObstacle,
      "icon-padding": stamp.collisionPadding ?? 0,
    },
  };
}

/** Marks that draw one line, by name, bottom first. */
export type LineMarks = Record<string, Stroke | Stamp>;

/** Returns one layer per mark, with the id `<idPrefix>-<name>`. Strokes default to `scale`. */
export function createLineLayers(
  idPrefix: string,
  features: FeatureSet,
  marks: LineMarks,
  scale?: ZoomScale,
): (LineLayerSpecification | SymbolLayerSpecification)[] {
  return Object.entries(marks).map(([name, mark]) =>
    "icon" in mark
      ? createStampLayer(`${idPrefix}-${name}`, features, mark)
      : createLineLayer(`${idPrefix}-${name}`, features, { scale, ...mark }),
  );
}
