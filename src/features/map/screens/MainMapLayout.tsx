import { usePathname } from "expo-router";
import { type ReactNode, useCallback, useEffect } from "react";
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

/** Keeps one map mounted under every route of the Map tab, and the Skin Picker above them. */
export function MainMapLayout({ children }: Props) {
  const map = useMainMap();
  const pathname = usePathname();
  const { isOpen: isPickerOpen, setIsOpen: setIsPickerOpen } = useSkinPicker();
  const closePicker = useCallback(() => setIsPickerOpen(false), [setIsPickerOpen]);

  useEffect(() => closePicker, [pathname, closePicker]);

  return (
    <View style={styles.layout}>
      <SkinnedMap map={map} />
      <LocationPuck />
      {children}
      {isPickerOpen && (
        <SkinPickerSheet
          accessory={<MapAttribution style={styles.attribution} />}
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
