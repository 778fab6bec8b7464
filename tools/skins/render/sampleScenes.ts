import {
  createFeatureCollection,
  createLineFeature,
  createPointFeature,
  createPuckFeature,
} from "@/src/features/map/utils/overlayData";
import type { Coordinate } from "@/src/types/geo.types";
import { toLatLon } from "@/src/utils/geo/spherical";

import type { SkinDefinition } from "../skin.types";
import type { Camera, MapView } from "./withRenderer";

/** From La Condamine along Port Hercule to Monte Carlo, in the sample city. */
const ROUTE: Coordinate[] = [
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

const ALTERNATIVE: Coordinate[] = [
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

const FOG_OPENING: Coordinate[] = [
  [7.4192, 43.7318],
  [7.4192, 43.7372],
  [7.4238, 43.7372],
  [7.4238, 43.7318],
  [7.4192, 43.7318],
];
const FOG_EXTENT: Coordinate[] = [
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

const ROUTE_SCENE = {
  route: createLineFeature(ROUTE),
  pin: createPointFeature(toLatLon(ROUTE[ROUTE.length - 1])),
  puck: createPuckFeature(toLatLon(ROUTE[0]), 84),
};

/** The part of the route that runs along the harbor. */
export const ONBOARDING_OVERLAYS = {
  route: createLineFeature([...ROUTE.slice(18, 27), [7.4262, 43.7378]]),
  puck: createPuckFeature(toLatLon(ROUTE[18]), 8),
};

/** Overlay data to draw a look with, by name. */
export const SCENES: Record<string, MapView["overlays"]> = {
  route: ROUTE_SCENE,
  none: {},
  navigation: {
    ...ROUTE_SCENE,
    alternatives: createLineFeature(ALTERNATIVE),
    travelled: createLineFeature(ROUTE.slice(0, 3)),
    maneuver: createFeatureCollection([
      createLineFeature(ROUTE.slice(4, 9)),
      createPointFeature(toLatLon(ROUTE[8]), { bearing: 20 }),
    ]),
    routeLabels: createFeatureCollection([
      createPointFeature(toLatLon(ROUTE[16]), { label: "4 min", isSelected: true }),
      createPointFeature(toLatLon(ALTERNATIVE[3]), { label: "6 min", isSelected: false }),
    ]),
    puck: createPuckFeature(toLatLon(ROUTE[2]), 175),
  },
  scripts: {
    results: createFeatureCollection(
      SCRIPT_SAMPLES.map((name, index) =>
        createPointFeature({ lat: 43.7368 - index * 0.00065, lon: 7.42148 }, { name }),
      ),
    ),
  },
  explore: {
    fog: createFeatureCollection([
      {
        type: "Feature",
        properties: { opacity: 1 },
        geometry: { type: "Polygon", coordinates: [FOG_EXTENT, FOG_OPENING] },
      },
      createLineFeature(FOG_OPENING),
    ]),
    track: createLineFeature(ALTERNATIVE),
    results: createPointFeature(toLatLon(ROUTE[12]), { name: "Port Hercule" }),
    puck: createPuckFeature(toLatLon(ROUTE[0])),
  },
};

/** Returns the view of the sample route. A 3D skin is tilted, as it is in the app. */
export function getSampleCamera(skin: SkinDefinition): Camera {
  const center: Camera["center"] = [7.42148, 43.73431];
  return skin.light ? { center, zoom: 16.05, pitch: 50, bearing: 20 } : { center, zoom: 15.5 };
}
