import { Stack, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";

import { SkinnedMap } from "@/src/features/map/components/SkinnedMap";
import { createMapController } from "@/src/features/map/controller/createMapController";
import { useMainMap } from "@/src/features/map/hooks/useMainMap";
import type { MapSize } from "@/src/features/map/types/map.types";

import { SelectionOverlay } from "../components/SelectionOverlay";
import { parseAreaParam } from "../utils/areaParam";

/** iOS's swipe to go back would take the drags of the left handles and of the map. */
const SCREEN_OPTIONS = { gestureEnabled: false };
/** Frames a town. At the main map's street zoom the first selection would be a few blocks. */
const MAX_INITIAL_ZOOM = 12.5;

export function RegionSelectorScreen() {
  const mainMap = useMainMap();
  const { area } = useLocalSearchParams();
  const [proposedBounds] = useState(() => parseAreaParam(area));
  const [map] = useState(() => {
    const { center, zoom } = mainMap.viewport.getState();
    return createMapController({
      center,
      zoom: Math.min(zoom, MAX_INITIAL_ZOOM),
      bearing: 0,
      pitch: 0,
    });
  });
  const [mapSize, setMapSize] = useState<MapSize | null>(null);

  // Only the first size counts, so that a keyboard that resizes the window keeps the selection.
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height > 0) setMapSize((size) => size ?? layout);
  }

  return (
    <View onLayout={handleLayout} style={styles.screen} testID="region-selector">
      <Stack.Screen options={SCREEN_OPTIONS} />
      {mapSize && (
        <>
          <View style={[styles.map, { width: mapSize.width, height: mapSize.height }]}>
            <SkinnedMap map={map} isFlat />
          </View>
          <SelectionOverlay map={map} mapSize={mapSize} proposedBounds={proposedBounds} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  map: { position: "absolute" },
});
