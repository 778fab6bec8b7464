import { router, useIsFocused } from "expo-router";
import { useEffect, useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";

import { useMapEvent } from "@/src/features/map/hooks/useMapEvent";
import { useMaxControlFontScale } from "@/src/features/skins/hooks/useMaxControlFontScale";
import { useSkinPicker } from "@/src/features/skins/hooks/useSkinPicker";
import { useStore, useStoreSelector } from "@/src/hooks/useStore";
import { clamp } from "@/src/utils/clamp";

import { type ArrivalSlots, ArrivalView } from "../components/ArrivalView";
import { GuidanceView } from "../components/GuidanceView";
import { useBackConfirmation } from "../hooks/useBackConfirmation";
import { useNavigationController } from "../hooks/useNavigationController";
import { useScreenPadding } from "../hooks/useScreenPadding";
import { useTripOnMap } from "../hooks/useTripOnMap";
import type { Trip } from "../types/navigation.types";

/** The puck sits this far above the bottom padding, which leaves most of the map ahead of it. */
const PUCK_BOTTOM_OFFSET = 215;
/** The part of `PUCK_BOTTOM_OFFSET` that text takes, in the trip bar and the street name. */
const BOTTOM_TEXT_HEIGHT = 60;
const BANNER_CLEARANCE = 110;

function TripView({ trip, ...arrivalSlots }: ArrivalSlots & { trip: Trip }) {
  const arrivedSession = useStoreSelector(useNavigationController().session, (session) =>
    session?.state === "arrived" ? session : null,
  );
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const textScale = clamp(fontScale, 1, useMaxControlFontScale());
  const { paddingTop, paddingBottom } = useScreenPadding();
  const { isOpen: isPickerOpen } = useSkinPicker();
  const [isFollowing, setIsFollowing] = useState(true);
  const [arrivalSheetHeight, setArrivalSheetHeight] = useState(0);

  const puckHeight = paddingBottom + PUCK_BOTTOM_OFFSET + BOTTOM_TEXT_HEIGHT * (textScale - 1);

  const cameraPadding = useMemo(() => {
    if (!isFollowing) return null;
    if (isPickerOpen || arrivalSheetHeight > 0) {
      return { top: paddingTop + BANNER_CLEARANCE, bottom: arrivalSheetHeight };
    }
    return { top: Math.max(0, windowHeight - 2 * puckHeight) };
  }, [isFollowing, isPickerOpen, arrivalSheetHeight, paddingTop, puckHeight, windowHeight]);

  useTripOnMap(trip, cameraPadding);
  useMapEvent("gesture", () => setIsFollowing(false));
  useBackConfirmation();

  return arrivedSession ? (
    <ArrivalView
      trip={trip}
      session={arrivedSession}
      onSheetHeightChange={setArrivalSheetHeight}
      {...arrivalSlots}
    />
  ) : (
    <GuidanceView trip={trip} isFollowing={isFollowing} onFollowingChange={setIsFollowing} />
  );
}

/** Returns to the Map screen as soon as there is no trip. */
export function NavigationScreen(arrivalSlots: ArrivalSlots) {
  const trip = useStore(useNavigationController().trip);
  const isFocused = useIsFocused();

  // `dismissTo` has no effect while another tab is focused.
  useEffect(() => {
    if (!trip && isFocused) router.dismissTo("/");
  }, [trip, isFocused]);

  return trip && <TripView trip={trip} {...arrivalSlots} />;
}
