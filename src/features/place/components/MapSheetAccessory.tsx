import { StyleSheet, View } from "react-native";

import { MapAttribution } from "@/src/features/map/components/MapAttribution";
import { SkinButton } from "@/src/features/skins/components/SkinButton";

/** The attribution and the skin button, for a sheet's `accessory`. */
export function MapSheetAccessory() {
  return (
    <View style={styles.row}>
      <MapAttribution style={styles.attribution} />
      <SkinButton />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-between", pointerEvents: "box-none" },
  attribution: { alignSelf: "flex-end", flexShrink: 1 },
});
