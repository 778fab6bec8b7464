import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/src/constant/theme";
import { SkinButton } from "@/src/features/skins/components/SkinButton";
import { useSkinPicker } from "@/src/features/skins/hooks/useSkinPicker";
import { useLocationPermissions } from "@/src/hooks/useLocation";
import { useTabBarLayout } from "@/src/hooks/useTabBarLayout";

import { CompassButton } from "../components/CompassButton";
import { LocationOffBanner } from "../components/LocationOffBanner";
import { MapAttribution } from "../components/MapAttribution";
import { RecenterButton } from "../components/RecenterButton";
import { SearchBarButton } from "../components/SearchBarButton";
import { useLocationFollower } from "../hooks/useLocationFollower";
import { useMapEvent } from "../hooks/useMapEvent";
import type { MapPlace } from "../types/map.types";

/** Slots for the controls of features that this one cannot import. */
interface Props {
  /** Under the search bar. */
  topChip?: ReactNode;
  /** Between the skin and recenter buttons. */
  extraButton?: ReactNode;
  /** Above the attribution. */
  bottomChip?: ReactNode;
}

function openPlace({ lat, lon, name }: MapPlace) {
  router.navigate({ pathname: "/place", params: { lat, lon, ...(name && { name }) } });
}

export function MapScreen({ topChip, extraButton, bottomChip }: Props) {
  const insets = useSafeAreaInsets();
  const { clearance } = useTabBarLayout();
  const permissionStatus = useLocationPermissions()?.foreground;
  const follower = useLocationFollower();
  const { isOpen: isPickerOpen } = useSkinPicker();
  const isLocationOff = permissionStatus === "denied" || permissionStatus === "undetermined";

  useMapEvent("placePress", openPlace);
  useMapEvent("longPress", openPlace);

  // The picker brings its own attribution, and leaves the rest of the map free as a preview.
  if (isPickerOpen) return null;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: Math.max(insets.top, SPACING.md), paddingBottom: clearance + SPACING.md },
      ]}
    >
      <View style={styles.top}>
        <SearchBarButton onPress={() => router.navigate("/search")} />
        {isLocationOff && <LocationOffBanner isDenied={permissionStatus === "denied"} />}
        <View style={styles.chips}>{topChip}</View>
      </View>
      <View style={styles.bottom}>
        <View style={[styles.chips, styles.bottomChips]}>
          {bottomChip}
          <MapAttribution />
        </View>
        <View style={styles.buttons}>
          <CompassButton />
          <SkinButton />
          {extraButton}
          <RecenterButton follower={follower} isLocationOff={isLocationOff} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: "space-between",
    paddingHorizontal: SPACING.screenMargin,
    pointerEvents: "box-none",
  },
  top: { flexShrink: 1, gap: SPACING.sm, pointerEvents: "box-none" },
  bottom: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: SPACING.md,
    pointerEvents: "box-none",
  },
  chips: { alignItems: "flex-start", gap: SPACING.sm, pointerEvents: "box-none" },
  bottomChips: { flex: 1 },
  buttons: { gap: SPACING.md, marginBottom: SPACING.xs, pointerEvents: "box-none" },
});
