import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SIZES } from "@/src/constant/theme";
import {
  createMapController,
  type MapController,
} from "@/src/features/map/controller/createMapController";
import {
  createFeatureCollection,
  createLineFeature,
  createPointFeature,
} from "@/src/features/map/utils/overlayData";
import { getLineBounds } from "@/src/utils/geo/bounds";
import { toCoordinate } from "@/src/utils/geo/spherical";

import type { TrackPoint } from "../types/journey.types";

const TRACK_MARGIN = 44;
const PIN_HEIGHT = 56;

/** Returns a map of its own, without fog, that shows `segments` above a sheet of `sheetHeight`. */
export function useDayMap(segments: TrackPoint[][], sheetHeight: number): MapController {
  const [map] = useState(() => createMapController());
  const topInset = useSafeAreaInsets().top;
  const lines = useMemo(() => segments.map((segment) => segment.map(toCoordinate)), [segments]);

  useEffect(() => {
    const drawableLines = lines.filter((line) => line.length > 1);
    const lastPoint = segments.at(-1)?.at(-1);
    map.overlays.track.setDefaultData(
      createFeatureCollection(drawableLines.map((line) => createLineFeature(line))),
    );
    map.overlays.pin.setDefaultData(lastPoint ? createPointFeature(lastPoint) : null);
  }, [map, lines, segments]);

  // Today's track grows while it is on screen. Keying on its start leaves the user's camera alone.
  const startTs = segments.at(0)?.at(0)?.ts;
  const fitTrack = useEffectEvent(() => {
    map.fitBounds(getLineBounds(lines.flat()), {
      durationMs: 0,
      padding: {
        top: topInset + SIZES.mapButton + PIN_HEIGHT,
        bottom: sheetHeight + TRACK_MARGIN,
        left: TRACK_MARGIN,
        right: TRACK_MARGIN,
      },
    });
  });
  useEffect(() => {
    if (startTs !== undefined) fitTrack();
  }, [startTs, sheetHeight]);

  return map;
}
