import type { ExpressionSpecification, LayerSpecification } from "@maplibre/maplibre-gl-style-spec";

import { PLACE_LAYER_IDS } from "@/src/features/skins/utils/placeLayers";

import { hasValue, IS_POINT, selectFeatures } from "./features";
import { createTextLayer, type FontStyle, NAME, type SymbolLayout } from "./text";
import { interpolateByZoom } from "./zoomCurves";
import { getPlaceSpriteName, PLACE_ICONS, type PlaceIcon } from "../art/placeIcons";

const [MINOR_LAYER_ID, MAJOR_LAYER_ID, PEAK_LAYER_ID, AIRPORT_LAYER_ID] = PLACE_LAYER_IDS;
const MINOR_PLACE_ZOOM = 16;
const PLACE_NAME_ZOOM = 17;

/**
 * The kind of a `poi` feature: its OpenStreetMap value, which tilemaker and Planetiler both write
 * as `subclass`. Only shops and railways need their `class`, which the two also agree on.
 */
const PLACE_KIND: ExpressionSpecification = [
  "case",
  hasValue("class", ["shop", "railway"]),
  [
    "match",
    ["get", "subclass"],
    ["bakery", "convenience", "tram_stop", "subway_entrance"],
    ["get", "subclass"],
    ["get", "class"],
  ],
  ["to-string", ["get", "subclass"]],
];

function matchPlaceKind(
  icons: readonly PlaceIcon[],
  getValue: (icon: PlaceIcon) => string | number,
  fallback: string | number,
): ExpressionSpecification {
  const branches = icons.flatMap((icon) => [icon.kinds, getValue(icon)]);
  return ["match", PLACE_KIND, ...branches, fallback] as ExpressionSpecification;
}

/** Returns the layout of an icon whose name appears below it from `nameZoom`. */
function createIconLayout(nameZoom: number, style: FontStyle): SymbolLayout {
  return {
    "icon-size": interpolateByZoom({ 13: 0.8, 15: 1 }),
    "text-field": ["step", ["zoom"], "", nameZoom, NAME],
    "text-optional": true,
    "text-anchor": "top",
    "text-offset": [0, 14 / style.size],
  };
}

function createPoiLayer(id: string, icons: readonly PlaceIcon[], style: FontStyle) {
  const iconMinZoom = matchPlaceKind(icons, (icon) => icon.minZoom, 99);
  const minZoom = Math.min(...icons.map((icon) => icon.minZoom));
  return createTextLayer(id, selectFeatures("poi", minZoom, [">=", ["zoom"], iconMinZoom]), style, {
    ...createIconLayout(PLACE_NAME_ZOOM, style),
    "icon-image": matchPlaceKind(icons, ({ id: iconId }) => getPlaceSpriteName(iconId), "blank"),
    "icon-padding": interpolateByZoom({ 15: 24, 16: 18, 17: 8, 18: 2 }),
    "symbol-sort-key": iconMinZoom,
  });
}

/** Returns the place icons, lowest priority first. */
export function createPlaceLayers(style: FontStyle): LayerSpecification[] {
  const poiIcons = PLACE_ICONS.filter((icon) => icon.kinds.length > 0);
  const minorIcons = poiIcons.filter((icon) => icon.minZoom >= MINOR_PLACE_ZOOM);
  const majorIcons = poiIcons.filter((icon) => icon.minZoom < MINOR_PLACE_ZOOM);
  const airports = selectFeatures("aerodrome_label", 10, ["has", "icao"]);
  return [
    createPoiLayer(MINOR_LAYER_ID, minorIcons, style),
    createPoiLayer(MAJOR_LAYER_ID, majorIcons, style),
    createTextLayer(PEAK_LAYER_ID, selectFeatures("mountain_peak", 12, IS_POINT), style, {
      ...createIconLayout(13, style),
      "icon-image": getPlaceSpriteName("peak"),
      "icon-padding": 24,
    }),
    createTextLayer(AIRPORT_LAYER_ID, airports, style, {
      ...createIconLayout(11, style),
      "icon-image": getPlaceSpriteName("airport"),
    }),
  ];
}
