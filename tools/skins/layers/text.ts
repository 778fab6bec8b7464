import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from "@maplibre/maplibre-gl-style-spec";

import { NAME_ATTRIBUTES } from "@/src/features/skins/utils/placeLayers";

import type { FeatureSet } from "./features";
import { createLayerBase } from "./primitives";

export type SymbolLayout = NonNullable<SymbolLayerSpecification["layout"]>;

export interface TextStyle {
  size: number;
  color: string;
  haloColor: string;
  haloWidth: number;
  haloBlur?: number;
  letterSpacing?: number;
  isUppercase?: boolean;
}

/** A `TextStyle` with the name of its glyph stack. */
export interface FontStyle extends TextStyle {
  fontName: string;
}

/** Start (inclusive) and end (exclusive) of the scripts that have no glyphs, e.g. Georgian. */
const UNSUPPORTED_SCRIPT_RANGES = [
  ["\u0530", "\u0590"],
  ["\u0700", "\u0e00"],
  ["\u0e80", "\u1e00"],
];

const [LOCAL_NAME, LATIN_NAME] = NAME_ATTRIBUTES.map((attribute): ExpressionSpecification => [
  "to-string",
  ["get", attribute],
]);

/** The local name, or the Latin name when the local one is missing or could not be drawn. */
export const NAME: ExpressionSpecification = [
  "case",
  [
    "any",
    ["==", LOCAL_NAME, ""],
    ...UNSUPPORTED_SCRIPT_RANGES.map(([start, end]): ExpressionSpecification => [
      "all",
      [">=", LOCAL_NAME, start],
      ["<", LOCAL_NAME, end],
    ]),
  ],
  LATIN_NAME,
  LOCAL_NAME,
];

/** Returns a label layer that shows `NAME`. `layout` adds to or replaces the defaults. */
export function createTextLayer(
  id: string,
  features: FeatureSet,
  style: FontStyle,
  layout: SymbolLayout = {},
): SymbolLayerSpecification {
  return {
    ...createLayerBase(id, features),
    type: "symbol",
    layout: {
      "text-field": NAME,
      "text-font": [style.fontName],
      "text-size": style.size,
      "text-letter-spacing": style.letterSpacing,
      "text-transform": style.isUppercase ? "uppercase" : undefined,
      "text-line-height": 1.05,
      "text-max-width": 8,
      ...layout,
    },
    paint: {
      "text-color": style.color,
      "text-halo-color": style.haloColor,
      "text-halo-width": style.haloWidth,
      "text-halo-blur": style.haloBlur,
    },
  };
}
