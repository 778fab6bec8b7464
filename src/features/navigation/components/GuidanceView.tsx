import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { SIZES, SPACING } from "@/src/constant/theme";
import { MapAttribution } from "@/src/features/map/components/MapAttribution";
import { useMainMap } from "@/src/features/map/hooks/useMainMap";
import { SkinButton } from "@/src/features/skins/components/SkinButton";
import { SkinnedButton } from "@/src/features/skins/components/SkinnedButton";
import { useSkinPicker } from "@/src/features/skins/hooks/useSkinPicker";
import { useIsLargeText } from "@/src/hooks/useIsLargeText";
import { useServices } from "@/src/services/ServicesContext";
import { getLineBounds } from "@/src/utils/geo/bounds";
import { sliceLine } from "@/src/utils/geo/measuredLine";
import { toCoordinate } from "@/src/utils/geo/spherical";

import { CurrentStreetPill } from "./CurrentStreetPill";
import { GuidanceHeader } from "./GuidanceHeader";
import { MuteButton } from "./MuteButton";
import { TRIP_BAR_HEIGHT, TripBar } from "./TripBar";
import { NAVIGATION_STRINGS } from "../constants/strings";
import { useIsCompact } from "../hooks/useIsCompact";
import { useNavigationController } from "../hooks/useNavigationController";
import { useScreenPadding } from "../hooks/useScreenPadding";
import type { Trip } from "../types/navigation.types";
import { offerBackgroundLocation } from "../utils/offerBackgroundLocation";
import { getPuckPose } from "../utils/puckPose";

const OVERVIEW_MARGIN = 48;
const BUTTON_COLUMN_WIDTH = SIZES.mapButton + SPACING.sm;

interface Props {
  trip: Trip;
  isFollowing: boolean;
  onFollowingChange: (isFollowing: boolean) => void;
}

export function GuidanceView({ trip, isFollowing, onFollowingChange }: Props) {
  const services = useServices();
  const map = useMainMap();
  const navigation = useNavigationController();
  const screenPadding = useScreenPadding();
  const { isOpen: isPickerOpen } = useSkinPicker();
  const isCompact = useIsCompact();
  const isLargeText = useIsLargeText();
  const headerHeightRef = useRef(0);

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => void offerBackgroundLocation(services), [services]);

  function showOverview() {
    const session = navigation.session.getState();
    if (!session) return;
    const remainingLine = [
      toCoordinate(getPuckPose(session, trip).position),
      ...sliceLine(trip.line, session.progressM, trip.line.lengthM),
      toCoordinate(trip.destination),
    ];
    onFollowingChange(false);
    map.fitBounds(getLineBounds(remainingLine), {
      padding: {
        top: screenPadding.paddingTop + headerHeightRef.current + OVERVIEW_MARGIN,
        bottom: screenPadding.paddingBottom + TRIP_BAR_HEIGHT + OVERVIEW_MARGIN,
        left: OVERVIEW_MARGIN,
        right: OVERVIEW_MARGIN + BUTTON_COLUMN_WIDTH,
      },
    });
  }

  return (
    <View style={[styles.screen, screenPadding]}>
      <GuidanceHeader
        trip={trip}
        isCollapsed={isPickerOpen}
        onLayout={(event) => (headerHeightRef.current = event.nativeEvent.layout.height)}
      />
      {!isPickerOpen && (
        <View style={styles.footer}>
          <View style={styles.controls}>
            <View style={styles.labels}>
              <View style={[styles.street, !isCompact && !isLargeText && styles.centeredStreet]}>
                {isFollowing && <CurrentStreetPill trip={trip} />}
              </View>
              <MapAttribution />
            </View>
            <View style={styles.buttons}>
              <SkinnedButton
                icon={isFollowing ? "mdi:map-marker-path" : "navigate"}
                accessibilityLabel={
                  isFollowing ? NAVIGATION_STRINGS.showOverview : NAVIGATION_STRINGS.recenter
                }
                isActive={!isFollowing}
                onPress={isFollowing ? showOverview : () => onFollowingChange(true)}
              />
              <MuteButton />
              <SkinButton />
            </View>
          </View>
          <TripBar trip={trip} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, pointerEvents: "box-none" },
  // It grows upwards from the bottom, so that large text in the header never displaces End.
  footer: { flex: 1, justifyContent: "flex-end", gap: 10, pointerEvents: "box-none" },
  controls: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: SPACING.sm,
    pointerEvents: "box-none",
  },
  labels: { flex: 1, gap: SPACING.xxl, pointerEvents: "none" },
  street: { alignItems: "center" },
  centeredStreet: { marginLeft: BUTTON_COLUMN_WIDTH },
  buttons: { gap: SPACING.md, marginBottom: SPACING.xs, pointerEvents: "box-none" },
});
