import type { Feature, Geometry, Position } from "geojson";

import type { SkinDefinition } from "../skin.types";
import type { Camera, MapView } from "./withRenderer";

/** From La Condamine along Port Hercule to Monte Carlo, in the sample city. */
const ROUTE: Position[] = [
  [7.42005, 43.73307],
  [7.42126, 43.73317],
  [7.42131, 43.73223],
  [7.42135, 43.73214],
  [7.42146, 43.73206],
  [7.42175, 43.73205],
  [7.42206, 43.7321],
  [7.42221, 43.73216],
  [7.42235, 43.73228],
  [7.42241, 43.73243],
  [7.42239, 43.73261],
  [7.42228, 43.73276],
  [7.42214, 43.73289],
  [7.42194, 43.73314],
  [7.42186, 43.7332],
  [7.42143, 43.73427],
  [7.42127, 43.73503],
  [7.42121, 43.73562],
  [7.42123, 43.736],
  [7.4213, 43.73629],
  [7.42142, 43.73656],
  [7.42159, 43.7368],
  [7.42178, 43.73692],
  [7.42195, 43.73699],
  [7.42212, 43.73702],
  [7.42291, 43.73712],
  [7.42401, 43.73735],
  [7.42405, 43.73737],
  [7.42406, 43.73742],
  [7.42404, 43.73743],
  [7.42396, 43.73744],
  [7.42351, 43.73741],
  [7.42274, 43.73744],
  [7.42256, 43.73748],
  [7.42235, 43.73764],
  [7.42205, 43.73775],
  [7.42203, 43.73779],
  [7.42204, 43.73781],
  [7.42293, 43.73777],
  [7.42322, 43.73779],
];

const ALTERNATIVE: Position[] = [
  [7.42005, 43.73307],
  [7.42035, 43.73234],
  [7.42034, 43.73224],
  [7.41995, 43.7323],
  [7.41972, 43.7324],
  [7.41949, 43.73241],
  [7.41918, 43.73249],
  [7.41907, 43.73248],
  [7.41905, 43.73252],
  [7.419, 43.73256],
  [7.41889, 43.73255],
  [7.41892, 43.73267],
  [7.41876, 43.73306],
  [7.41863, 43.73357],
  [7.41976, 43.73375],
  [7.41964, 43.7343],
  [7.41945, 43.73528],
  [7.4201, 43.7359],
  [7.42116, 43.73677],
  [7.42141, 43.73691],
  [7.42159, 43.73698],
  [7.42181, 43.73701],
  [7.42212, 43.73702],
];

const FOG_OPENING: Position[] = [
  [7.4192, 43.7318],
  [7.4192, 43.7372],
  [7.4238, 43.7372],
  [7.4238, 43.7318],
  [7.4192, 43.7318],
];
const FOG_EXTENT: Position[] = [
  [7.3, 43.6],
  [7.5, 43.6],
  [7.5, 43.8],
  [7.3, 43.8],
  [7.3, 43.6],
];

const SCRIPT_SAMPLES = [
  "Łódź Ħamrun",
  "Тверская улица",
  "Οδός Ερμού",
  "Đường Nguyễn Huệ",
  "شارع التحرير",
  "רחוב דיזנגוף",
  "ถนนสุขุมวิท",
  "渋谷 명동",
];

function createFeature(geometry: Geometry, properties = {}): Feature {
  return { type: "Feature", geometry, properties };
}

function createPoint(coordinates: Position, properties = {}): Feature {
  return createFeature({ type: "Point", coordinates }, properties);
}

function createLine(coordinates: Position[]): Feature {
  return createFeature({ type: "LineString", coordinates });
}

function collectFeatures(...features: Feature[]) {
  return { type: "FeatureCollection" as const, features };
}

export function createPuck(position: Position, heading?: number): Feature {
  return createPoint(position, { heading });
}

const ROUTE_SCENE = {
  route: createLine(ROUTE),
  pin: createPoint(ROUTE[ROUTE.length - 1]),
  puck: createPuck(ROUTE[0], 84),
};

/** The part of the route that runs along the harbor. */
export const ONBOARDING_OVERLAYS = {
  route: createLine([...ROUTE.slice(18, 27), [7.4262, 43.7378]]),
  puck: createPuck(ROUTE[18], 8),
};

/** Overlay data to draw a look with, by name. */
export const SCENES: Record<string, MapView["overlays"]> = {
  route: ROUTE_SCENE,
  none: {},
  navigation: {
    ...ROUTE_SCENE,
    alternatives: createLine(ALTERNATIVE),
    travelled: createLine(ROUTE.slice(0, 3)),
    maneuver: collectFeatures(
      createLine(ROUTE.slice(4, 9)),
      createPoint(ROUTE[8], { bearing: 20 }),
    ),
    routeLabels: collectFeatures(
      createPoint(ROUTE[16], { label: "4 min", isSelected: true }),
      createPoint(ALTERNATIVE[3], { label: "6 min", isSelected: false }),
    ),
    puck: createPuck(ROUTE[2], 175),
  },
  scripts: {
    results: collectFeatures(
      ...SCRIPT_SAMPLES.map((name, index) =>
        createPoint([7.42148, 43.7368 - index * 0.00065], { name }),
      ),
    ),
  },
  explore: {
    fog: collectFeatures(
      createFeature({ type: "Polygon", coordinates: [FOG_EXTENT, FOG_OPENING] }, { opacity: 1 }),
      createLine(FOG_OPENING),
    ),
    track: createLine(ALTERNATIVE),
    results: createPoint(ROUTE[12], { name: "Port Hercule" }),
    puck: createPuck(ROUTE[0]),
  },
};

/** Returns the view of the sample route. A 3D skin is tilted, as it is in the app. */
export function getSampleCamera(skin: SkinDefinition): Camera {
  const center: Camera["center"] = [7.42148, 43.73431];
  return skin.light ? { center, zoom: 16.05, pitch: 50, bearing: 20 } : { center, zoom: 15.5 };
}
