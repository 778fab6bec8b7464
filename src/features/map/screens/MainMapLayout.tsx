import { usePathname, useSegments } from "expo-router";
import { type ReactNode, useCallback, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { useSkinPicker } from "@/src/features/skins/hooks/useSkinPicker";
import { SkinPickerSheet } from "@/src/features/skins/screens/SkinPickerSheet";

import { LocationPuck } from "../components/LocationPuck";
import { MapAttribution } from "../components/MapAttribution";
import { SkinnedMap } from "../components/SkinnedMap";
import { useMainMap } from "../hooks/useMainMap";

interface Props {
  /** The current route. It must let touches through wherever it shows the map. */
  children: ReactNode;
}

/** Calls `listener` when the Map tab shows another route, but not for a screen pushed over it. */
function useMapRouteChange(listener: () => void) {
  const pathname = usePathname();
  const isMapRoute = useSegments().some((segment) => segment === "(map)");
  const lastPathnameRef = useRef(pathname);

  useEffect(() => {
    if (!isMapRoute || pathname === lastPathnameRef.current) return;
    lastPathnameRef.current = pathname;
    listener();
  }, [isMapRoute, pathname, listener]);
}

/** Keeps one map mounted under every route of the Map tab, and the Skin Picker above them. */
export function MainMapLayout({ children }: Props) {
  const map = useMainMap();
  const { isOpen: isPickerOpen, setIsOpen: setIsPickerOpen } = useSkinPicker();
  const closePicker = useCallback(() => setIsPickerOpen(false), [setIsPickerOpen]);

  useMapRouteChange(closePicker);
  useEffect(() => {
    if (!isPickerOpen) map.setCoveredHeight(0);
  }, [map, isPickerOpen]);

  return (
    <View style={styles.layout}>
      <SkinnedMap map={map} />
      <LocationPuck />
      {children}
      {isPickerOpen && (
        <SkinPickerSheet
          accessory={<MapAttribution style={styles.attribution} />}
          onHeightChange={map.setCoveredHeight}
          onClose={closePicker}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, overflow: "hidden" },
  attribution: { alignSelf: "flex-end" },
});
