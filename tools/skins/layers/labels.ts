import type { ExpressionSpecification, LayerSpecification } from "@maplibre/maplibre-gl-style-spec";

import {
  type FeatureSet,
  hasClass,
  IS_LINE,
  IS_POINT,
  narrowFeatures,
  ROAD_CLASSES,
  ROADS,
  selectFeatures,
} from "./features";
import { selectWorldFeatures } from "./ground";
import { createPlaceLayers } from "./places";
import { createStampLayer } from "./primitives";
import { createTextLayer, type FontStyle, NAME, type SymbolLayout, type TextStyle } from "./text";
import { interpolateByZoom } from "./zoomCurves";

export interface LabelDesign {
  /** In the body font. Place names, villages, road numbers and house numbers derive from it. */
  street: TextStyle & {
    /** The sharpest bend that a name may follow, in degrees. Defaults to 38. */
    maxAngle?: number;
    /** Moves names off the road, in ems. */
    offset?: number;
    /** Keeps names facing the viewer on a tilted map. */
    isBillboard?: boolean;
  };
  /** Cities, towns and districts, in the display font. */
  district: TextStyle & {
    /** Top, right, bottom and left. When set, names sit on the `label-background` sprite. */
    backgroundPadding?: [number, number, number, number];
    rotationDegrees?: number;
    /** Text before and after each name. */
    affixes?: [prefix: string, suffix: string];
    /** In ems. Defaults to 9. */
    maxWidth?: number;
  };
  /** Continents and countries, in the display font and with no background. */
  country: TextStyle;
  /** Oceans, lakes and rivers. */
  water: Pick<TextStyle, "color" | "haloColor">;
  oneWayColor: string;
}

interface FontNames {
  display: string;
  body: string;
}

/** From this zoom on, towns are labeled like cities instead of like villages. */
const PROMINENT_TOWN_ZOOM = 12;
/** From this zoom on, districts and villages replace cities. */
const DISTRICT_ZOOM = 15;

/** A world label has the zoom at which it appears as its `minZoom` attribute. */
const WORLD_LABEL_MIN_ZOOM: ExpressionSpecification = ["get", "minZoom"];
const HAS_REACHED_MIN_ZOOM: ExpressionSpecification = [">=", ["zoom"], WORLD_LABEL_MIN_ZOOM];

function createOneWayLayer(): LayerSpecification {
  // Planetiler writes -1 for a way that is one-way against its direction.
  const oneWayRoads = narrowFeatures(ROADS, ["match", ["get", "oneway"], [1, -1], true, false]);
  const layer = createStampLayer("one-way-arrows", oneWayRoads, {
    icon: "one-way",
    spacing: 110,
    size: interpolateByZoom({ 16: 0.75, 19: 1.4 }),
    followsLine: true,
    collisionPadding: 2,
    minZoom: 16,
  });
  const rotation: ExpressionSpecification = ["match", ["get", "oneway"], -1, 180, 0];
  return { ...layer, layout: { ...layer.layout, "icon-rotate": rotation } };
}

function createStreetLabelLayers(design: LabelDesign, street: FontStyle): LayerSpecification[] {
  const { maxAngle = 38, offset, isBillboard } = design.street;
  const alongLine: SymbolLayout = {
    "symbol-placement": "line",
    "symbol-spacing": 220,
    "text-max-angle": maxAngle,
    "text-padding": 3,
    "text-pitch-alignment": isBillboard ? "viewport" : undefined,
  };
  const streets = selectFeatures("transportation_name", 13, [
    "all",
    [
      "any",
      hasClass(...ROAD_CLASSES),
      ["all", hasClass("path", "service", "track"), [">=", ["zoom"], 17]],
    ],
    // A tunnel's name would seem to belong to the street above it. Only Planetiler marks tunnels.
    ["!=", ["get", "brunnel"], "tunnel"],
    ["!", ["in", "Tunnel", ["to-string", ["get", "name:latin"]]]],
  ]);
  const numberedRoads = selectFeatures("transportation_name", 9, [
    "all",
    hasClass("motorway", "trunk", "primary"),
    ["has", "ref"],
    ["<=", ["length", ["to-string", ["get", "ref"]]], 6],
  ]);
  const roadNumber = { ...street, size: street.size * 0.85, haloWidth: 0 };

  return [
    createTextLayer(
      "river-names",
      selectFeatures("waterway", 12, IS_LINE),
      { ...street, ...design.water },
      alongLine,
    ),
    createTextLayer("street-names", streets, street, {
      ...alongLine,
      // Names are fitted to their streets at the size for zoom 18, so they grow only after it.
      "text-size": interpolateByZoom({
        13: street.size * 0.88,
        15: street.size,
        18: street.size,
        19: street.size * 1.25,
      }),
      "text-offset": offset === undefined ? undefined : [0, offset],
    }),
    createTextLayer("road-numbers", { ...numberedRoads, maxZoom: 14 }, roadNumber, {
      "symbol-placement": "line",
      "symbol-spacing": 400,
      "text-field": ["get", "ref"],
      "text-rotation-alignment": "viewport",
      "text-padding": 24,
      "icon-image": "road-shield",
      "icon-rotation-alignment": "viewport",
      "icon-text-fit": "both",
    }),
  ];
}

/** Returns a layer of names in the district style. */
function createProminentNameLayer(
  id: string,
  features: FeatureSet,
  design: LabelDesign,
  fonts: FontNames,
  layout: SymbolLayout = {},
): LayerSpecification {
  const { backgroundPadding, rotationDegrees, affixes, maxWidth = 9 } = design.district;
  return createTextLayer(
    id,
    features,
    { ...design.district, fontName: fonts.display },
    {
      "text-field": affixes ? ["concat", affixes[0], NAME, affixes[1]] : NAME,
      "text-max-width": maxWidth,
      "text-rotate": rotationDegrees,
      "text-variable-anchor": ["center", "right", "left", "top-right"],
      "text-radial-offset": 1.3,
      "text-padding": 10,
      ...(backgroundPadding && {
        "icon-image": "label-background",
        "icon-text-fit": "both",
        "icon-text-fit-padding": backgroundPadding,
      }),
      ...layout,
    },
  );
}

/** Returns a layer of names in the street style, which shows below `DISTRICT_ZOOM`. */
function createPlainNameLayer(
  id: string,
  features: FeatureSet,
  design: LabelDesign,
  fonts: FontNames,
): LayerSpecification {
  const style = { ...design.street, size: design.street.size * 1.1, fontName: fonts.body };
  return createTextLayer(id, { ...features, maxZoom: DISTRICT_ZOOM }, style, {
    "text-padding": 10,
    "symbol-sort-key": ["case", hasClass("town", "suburb"), 0, 1],
  });
}

function createDistrictLayers(design: LabelDesign, fonts: FontNames): LayerSpecification[] {
  const suburbs = selectFeatures("place", 11, [
    "any",
    hasClass("suburb"),
    ["all", hasClass("hamlet", "island", "quarter", "neighbourhood"), [">=", ["zoom"], 13]],
  ]);
  const districts = selectFeatures(
    "place",
    DISTRICT_ZOOM,
    hasClass("village", "suburb", "quarter", "neighbourhood"),
  );
  return [
    createPlainNameLayer("suburb-names", suburbs, design, fonts),
    createProminentNameLayer("district-names", { ...districts, maxZoom: 17 }, design, fonts),
  ];
}

function createSettlementLayers(design: LabelDesign, fonts: FontNames): LayerSpecification[] {
  const { size } = design.district;
  const isCity = hasClass("city");
  const towns = selectFeatures("place", 8, [
    "any",
    ["all", hasClass("town"), ["<", ["zoom"], PROMINENT_TOWN_ZOOM]],
    ["all", hasClass("village"), [">=", ["zoom"], 10]],
  ]);
  const cities = selectFeatures("place", 8, [
    "any",
    isCity,
    ["all", hasClass("town"), [">=", ["zoom"], PROMINENT_TOWN_ZOOM]],
  ]);
  return [
    createPlainNameLayer("town-names", towns, design, fonts),
    createProminentNameLayer("city-names", { ...cities, maxZoom: DISTRICT_ZOOM }, design, fonts, {
      // A background is fitted once per tile, so it would not follow a size that varies by zoom.
      "text-size": ["case", isCity, size * 0.95, size * 0.8],
      "symbol-sort-key": ["case", isCity, 0, 1],
    }),
  ];
}

function createWorldLabelLayers(design: LabelDesign, fonts: FontNames): LayerSpecification[] {
  const country = { ...design.country, fontName: fonts.display };
  const city = { ...design.street, fontName: fonts.body };
  const selectLabels = (sourceLayer: string, maxZoom: number) =>
    narrowFeatures(selectWorldFeatures(sourceLayer, maxZoom), HAS_REACHED_MIN_ZOOM);
  const layout: SymbolLayout = {
    "text-field": ["get", "name"],
    "text-max-width": 6,
    "text-padding": 6,
    "symbol-sort-key": WORLD_LABEL_MIN_ZOOM,
  };

  return [
    createTextLayer("world-city-names", selectLabels("city", 9), city, {
      ...layout,
      "icon-image": "city-dot",
      "text-anchor": "top",
      "text-offset": [0, 0.4],
    }),
    createTextLayer(
      "world-ocean-names",
      selectLabels("ocean", 6),
      { ...country, ...design.water, size: country.size * 0.85 },
      layout,
    ),
    createTextLayer("world-country-names", selectLabels("country", 8), country, {
      ...layout,
      "text-size": interpolateByZoom({ 2: country.size * 0.7, 6: country.size }),
    }),
    createTextLayer("world-continent-names", selectLabels("continent", 2), country, layout),
  ];
}

/** Returns the labels and place icons that the fog covers. A later layer wins a collision. */
export function createLocalLabelLayers(
  design: LabelDesign,
  fonts: FontNames,
): LayerSpecification[] {
  const street = { ...design.street, fontName: fonts.body };
  const lakes = selectFeatures("water_name", 11, ["all", IS_POINT, ["has", "class"]]);
  const houseNumber = { ...street, size: street.size * 0.85 };
  return [
    createOneWayLayer(),
    createTextLayer("house-numbers", selectFeatures("housenumber", 18), houseNumber, {
      "text-field": ["get", "housenumber"],
    }),
    createTextLayer("water-names", lakes, { ...street, ...design.water }),
    ...createPlaceLayers({ ...street, size: street.size * 0.95 }),
    ...createStreetLabelLayers(design, street),
    ...createDistrictLayers(design, fonts),
  ];
}

/** Returns the names of towns, cities and countries, which stay readable above the fog. */
export function createOrientationLabelLayers(
  design: LabelDesign,
  fonts: FontNames,
): LayerSpecification[] {
  return [...createSettlementLayers(design, fonts), ...createWorldLabelLayers(design, fonts)];
}
