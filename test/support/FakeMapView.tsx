import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";

import type { MapCamera, MapViewProps } from "@/src/services/types/mapView.types";
import { getBoundsAround } from "@/src/utils/geo/bounds";

const VIEWPORT_RADIUS_M = 500;

/**
 * A map that draws nothing and ends every camera move at once. Tests read its props and fire its
 * events through `screen.UNSAFE_getByType(FakeMapView)`.
 */
export function FakeMapView(props: MapViewProps) {
  const reportCamera = useEffectEvent(({ center, zoom, bearing, pitch }: MapCamera) => {
    const bounds = getBoundsAround(center, VIEWPORT_RADIUS_M);
    props.onCameraIdle({ center, zoom, bearing, pitch, bounds });
  });
  const reportReady = useEffectEvent(() => {
    props.onReady({ moveCamera: (move) => reportCamera(move), queryFeatures: async () => [] });
    reportCamera(props.initialCamera);
  });

  useEffect(() => reportReady(), []);

  return <View testID="fake-map" />;
}
