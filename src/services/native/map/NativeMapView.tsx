import {
  Camera,
  type CameraRef,
  Map,
  type MapRef,
  type PressEvent,
  type ViewState,
} from "@maplibre/maplibre-react-native";
import { useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import type { MapPress, MapViewHandle, MapViewProps } from "@/src/services/types/mapView.types";
import { toCoordinate, wrapDegrees } from "@/src/utils/geo/spherical";

import { toCameraStop, toViewport } from "./cameraConversion";
import { OverlaySource } from "./OverlaySource";
import { splitStyle } from "./splitStyle";

function toMapPress({ lngLat: [lon, lat], point: [x, y] }: PressEvent): MapPress {
  return { position: { lat, lon: wrapDegrees(lon) }, point: { x, y } };
}

/** The phone's map, on MapLibre Native. */
export function NativeMapView(props: MapViewProps) {
  const { mapStyle, overlays, initialCamera } = props;
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const isReadyRef = useRef(false);
  const viewStateRef = useRef<ViewState>(null);
  const [initialViewState] = useState(() => ({
    ...initialCamera,
    center: toCoordinate(initialCamera.center),
  }));
  // `Map` stringifies a style object on every render, and passes a string through.
  const style = useMemo(() => splitStyle(mapStyle, Object.keys(overlays)), [mapStyle, overlays]);

  function reportViewState(viewState: ViewState, listener: MapViewProps["onCameraIdle"]) {
    // Android reports its default camera before it applies the initial one.
    if (!isReadyRef.current) return;
    viewStateRef.current = viewState;
    listener(toViewport(viewState));
  }

  async function handleStyleLoad() {
    if (isReadyRef.current) return;
    isReadyRef.current = true;

    const handle: MapViewHandle = {
      moveCamera(move) {
        const currentPitch = (viewStateRef.current ?? initialViewState).pitch;
        // The call rejects when the view unmounts first, and then no camera is left to move.
        cameraRef.current?.setStop(toCameraStop(move, currentPitch)).catch(() => undefined);
      },
      async queryFeatures([topLeft, bottomRight], layerIds) {
        // The library reads an empty layer list as "all layers".
        if (!mapRef.current || layerIds.length === 0) return [];
        return mapRef.current.queryRenderedFeatures(
          [
            [topLeft.x, topLeft.y],
            [bottomRight.x, bottomRight.y],
          ],
          { layers: layerIds },
        );
      },
    };
    props.onReady(handle);

    const viewState = await mapRef.current?.getViewState().catch(() => undefined);
    if (viewState && !viewStateRef.current) reportViewState(viewState, props.onCameraIdle);
  }

  return (
    <Map
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      testID="native-map"
      mapStyle={style.baseStyleJson}
      attribution={false}
      logo={false}
      compass={false}
      touchPitch={false}
      touchRotate={props.isRotationEnabled}
      onDidFinishLoadingStyle={handleStyleLoad}
      onRegionWillChange={({ nativeEvent }) => {
        if (nativeEvent.userInteraction) props.onGestureStart();
      }}
      onRegionIsChanging={({ nativeEvent }) => reportViewState(nativeEvent, props.onCameraMove)}
      onRegionDidChange={({ nativeEvent }) => reportViewState(nativeEvent, props.onCameraIdle)}
      onPress={({ nativeEvent }) => props.onPress(toMapPress(nativeEvent))}
      onLongPress={({ nativeEvent }) => props.onLongPress(toMapPress(nativeEvent))}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={props.minZoom}
        maxZoom={props.maxZoom}
      />
      {style.overlays.map((definition) => (
        <OverlaySource
          key={definition.sourceId}
          definition={definition}
          store={overlays[definition.sourceId]}
        />
      ))}
    </Map>
  );
}
