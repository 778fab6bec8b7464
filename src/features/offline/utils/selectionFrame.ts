import type { MapSize } from "@/src/features/map/types/map.types";
import { getCameraForBounds } from "@/src/features/map/utils/cameraMath";
import type { MapCamera, ScreenPoint } from "@/src/services/types/mapView.types";
import type { Bounds, LatLon } from "@/src/types/geo.types";
import { clamp } from "@/src/utils/clamp";
import { wrapBounds } from "@/src/utils/geo/bounds";
import { wrapDegrees } from "@/src/utils/geo/spherical";
import {
  fromMercatorX,
  fromMercatorY,
  toMercatorX,
  toMercatorY,
  WORLD_SIZE,
} from "@/src/utils/geo/tiles";

const MAX_FIT_ZOOM = 16;
/** Keeps the handles' touch targets apart. */
const MIN_FRAME_SIDE = 64;

type FlatCamera = Pick<MapCamera, "center" | "zoom">;

/** A rectangle on screen; each value is a distance from the map's top left corner, in points. */
export interface Frame {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const CORNERS = {
  topLeft: { xEdge: "left", yEdge: "top" },
  topRight: { xEdge: "right", yEdge: "top" },
  bottomLeft: { xEdge: "left", yEdge: "bottom" },
  bottomRight: { xEdge: "right", yEdge: "bottom" },
} as const;

export type Corner = keyof typeof CORNERS;

/** Moves one corner to `point`, as far as `limits` and the minimum size allow. */
export function moveCorner(frame: Frame, corner: Corner, point: ScreenPoint, limits: Frame): Frame {
  const { xEdge, yEdge } = CORNERS[corner];
  const edges = {
    left: clamp(point.x, limits.left, frame.right - MIN_FRAME_SIDE),
    right: clamp(point.x, frame.left + MIN_FRAME_SIDE, limits.right),
    top: clamp(point.y, limits.top, frame.bottom - MIN_FRAME_SIDE),
    bottom: clamp(point.y, frame.top + MIN_FRAME_SIDE, limits.bottom),
  };
  return { ...frame, [xEdge]: edges[xEdge], [yEdge]: edges[yEdge] };
}

/** Returns the position `offset` away from the camera's center. The longitude is not wrapped. */
function unprojectOffset({ center, zoom }: FlatCamera, offset: ScreenPoint): LatLon {
  const worldSize = WORLD_SIZE * 2 ** zoom;
  return {
    lat: fromMercatorY(clamp(toMercatorY(center.lat) + offset.y / worldSize, 0, 1)),
    lon: fromMercatorX(toMercatorX(center.lon) + offset.x / worldSize),
  };
}

/** Returns the area under `frame` on a north-up, untilted map without padding. */
export function getFrameBounds(
  frame: Frame,
  camera: FlatCamera,
  { width, height }: MapSize,
): Bounds {
  const unprojectPoint = (x: number, y: number) =>
    unprojectOffset(camera, { x: x - width / 2, y: y - height / 2 });
  const northWest = unprojectPoint(frame.left, frame.top);
  const southEast = unprojectPoint(frame.right, frame.bottom);
  return wrapBounds([northWest.lon, southEast.lat, southEast.lon, northWest.lat]);
}

/** Returns the camera, without padding, that shows all of `bounds` inside `frame`. */
export function getCameraForFrame(bounds: Bounds, frame: Frame, size: MapSize): FlatCamera {
  const padding = { ...frame, right: size.width - frame.right, bottom: size.height - frame.bottom };
  const frameCamera = getCameraForBounds(bounds, size, padding, MAX_FIT_ZOOM);
  const { lat, lon } = unprojectOffset(frameCamera, {
    x: (padding.right - padding.left) / 2,
    y: (padding.bottom - padding.top) / 2,
  });
  return { center: { lat, lon: wrapDegrees(lon) }, zoom: frameCamera.zoom };
}
