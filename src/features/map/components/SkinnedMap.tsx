import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { type GestureResponderEvent, type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { useActiveLook } from "@/src/features/skins/hooks/useActiveLook";
import { useLookStyle } from "@/src/features/skins/hooks/useLookStyle";
import { useDoubleTapGuard } from "@/src/hooks/useDoubleTapGuard";
import { useServices } from "@/src/services/ServicesContext";
import type { MapPress, MapViewHandle } from "@/src/services/types/mapView.types";

import { LookTransition } from "./LookTransition";
import { MapStatusBar } from "./MapStatusBar";
import { MAX_ZOOM, MIN_ZOOM } from "../constants/camera";
import type { MapController } from "../controller/createMapController";
import { dispatchMapPress } from "../controller/dispatchMapPress";
import type { MapSize } from "../types/map.types";

interface Props {
  /** Must not change while the component is mounted. */
  map: MapController;
  /** True keeps the map north up and untilted, so that a rectangle on screen is a bounding box. */
  isFlat?: boolean;
  /** False leaves the status bar alone, for a map that does not reach the top of the screen. */
  isUnderStatusBar?: boolean;
}

/** Draws `map` in the active look and fills its parent. The caller adds `MapAttribution`. */
export function SkinnedMap({ map, isFlat = false, isUnderStatusBar = true }: Props) {
  const { MapView } = useServices();
  const { skin, look } = useActiveLook();
  const mapStyle = useLookStyle(look);
  const isMotionReduced = useReducedMotion();
  const [view, setView] = useState<MapViewHandle | null>(null);
  const [size, setSize] = useState<MapSize | null>(null);
  const [initialCamera] = useState(() => {
    const { center, zoom, bearing, pitch } = map.liveViewport.getState();
    return { center, zoom, bearing, pitch };
  });
  const { binding } = map;
  const supports3D = skin.supports3D && !isFlat;
  const overlayImage = look.loadOverlayImage();

  useEffect(() => {
    if (!view || !size) return;
    binding.setEnvironment({ view, size, supports3D, isMotionReduced });
    return () => binding.setEnvironment(null);
  }, [binding, view, size, supports3D, isMotionReduced]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden tab reports an empty layout.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  const pressHandlers = useDoubleTapGuard((press: MapPress) => {
    if (view) void dispatchMapPress(press, view, mapStyle, binding.emitEvent);
  });

  /** Returns false, so that the map keeps its gestures. */
  function observeTouchStart(event: GestureResponderEvent) {
    pressHandlers.onPressIn(event);
    return false;
  }

  return (
    <View
      onLayout={handleLayout}
      onStartShouldSetResponderCapture={observeTouchStart}
      style={[StyleSheet.absoluteFill, { backgroundColor: look.controls.surfaceColor }]}
      testID="map"
    >
      <MapView
        mapStyle={mapStyle}
        overlays={map.overlays}
        initialCamera={initialCamera}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        isRotationEnabled={!isFlat}
        onReady={setView}
        onGestureStart={binding.handleGestureStart}
        onCameraMove={binding.handleCameraMove}
        onCameraIdle={binding.handleCameraIdle}
        onPress={pressHandlers.onPress}
        onLongPress={({ position }) => binding.emitEvent("longPress", position)}
      />
      {overlayImage !== null && (
        <View aria-hidden style={styles.overlayImage}>
          <Image source={overlayImage} contentFit="fill" style={StyleSheet.absoluteFill} />
        </View>
      )}
      <LookTransition look={look} />
      {isUnderStatusBar && <MapStatusBar />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlayImage: { position: "absolute", inset: 0, pointerEvents: "none" },
});
