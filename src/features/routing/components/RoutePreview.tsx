import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/src/components/common/Banner";
import { Button } from "@/src/components/common/Button";
import { PillToggle } from "@/src/components/common/PillToggle";
import { Sheet } from "@/src/components/common/Sheet";
import { SPACING } from "@/src/constant/theme";
import { useMainMap } from "@/src/features/map/hooks/useMainMap";
import { MapSheetAccessory } from "@/src/features/place/components/MapSheetAccessory";
import { usePinOverlay } from "@/src/features/place/hooks/usePinOverlay";
import { useResolvedPlace } from "@/src/features/place/hooks/useResolvedPlace";
import { useSheetPadding } from "@/src/features/place/hooks/useSheetPadding";
import type { PlaceTarget } from "@/src/features/place/utils/placeParams";
import { useRequestLocationAccess } from "@/src/hooks/useRequestLocationAccess";
import { useSetting } from "@/src/hooks/useSetting";
import { useServices } from "@/src/services/ServicesContext";
import type { TravelMode } from "@/src/services/types/router.types";
import type { LatLon } from "@/src/types/geo.types";

import { EndpointsBar } from "./EndpointsBar";
import { OriginCrosshair } from "./OriginCrosshair";
import { PreviewStatus } from "./PreviewStatus";
import { RouteList } from "./RouteList";
import { ROUTE_PREVIEW_STRINGS, TRAVEL_MODE_LABELS } from "../constants/strings";
import { useRoutePreview } from "../hooks/useRoutePreview";
import { useRoutesOnMap } from "../hooks/useRoutesOnMap";
import type { NavigationProps } from "../types/routePreview.types";

const MAX_HEIGHT_RATIO = 0.56;
const MIN_DESTINATION_ZOOM = 13;
const MODE_OPTIONS = [
  { value: "drive", label: TRAVEL_MODE_LABELS.drive, icon: "car" },
  { value: "walk", label: TRAVEL_MODE_LABELS.walk, icon: "walk" },
  { value: "cycle", label: TRAVEL_MODE_LABELS.cycle, icon: "bicycle" },
] as const;

interface Props extends NavigationProps {
  target: PlaceTarget;
  /** The origin to use without precise location. When null, the user picks one on the map. */
  initialMapOrigin: LatLon | null;
}

export function RoutePreview({ target, initialMapOrigin, startUnavailableReason, onStart }: Props) {
  const { settings } = useServices();
  const map = useMainMap();
  const requestLocationAccess = useRequestLocationAccess();
  const mode = useSetting("travelMode");
  const [mapOrigin, setMapOrigin] = useState(initialMapOrigin);
  const { place: destination } = useResolvedPlace(target);
  const { state, usesMapOrigin, retry } = useRoutePreview(destination, mode, mapOrigin);
  const routes = state.status === "ready" ? state.routes : null;
  const { padding, setSheetHeight, setTopBarHeight } = useSheetPadding();
  const { selectedIndex, selectRoute } = useRoutesOnMap(routes, padding);
  const showsDestinationOnly = state.status === "failed" || state.status === "waitingForFix";
  const { lat, lon } = destination;

  usePinOverlay(destination);

  // With no route to fit, the sheet could cover the destination.
  useEffect(() => {
    if (!showsDestinationOnly || !padding) return;
    const zoom = Math.max(MIN_DESTINATION_ZOOM, map.liveViewport.getState().zoom);
    map.moveCamera({ center: { lat, lon }, zoom, padding });
  }, [map, showsDestinationOnly, lat, lon, padding]);

  function changeMode(travelMode: TravelMode) {
    // The mode applies at once; a failed write only loses it as the default after a restart.
    settings.updateSettings({ travelMode }).catch(() => undefined);
  }

  return (
    <>
      {state.status === "choosingOrigin" && padding && <OriginCrosshair padding={padding} />}
      <EndpointsBar
        originName={
          usesMapOrigin ? ROUTE_PREVIEW_STRINGS.mapCenter : ROUTE_PREVIEW_STRINGS.myLocation
        }
        destinationName={destination.name}
        onHeightChange={setTopBarHeight}
      />
      <Sheet
        testID="route-preview"
        accessory={<MapSheetAccessory />}
        maxHeightRatio={MAX_HEIGHT_RATIO}
        onHeightChange={setSheetHeight}
        footer={
          <View style={styles.footer}>
            {usesMapOrigin && startUnavailableReason !== null && (
              <Banner
                icon="mdi:crosshairs-off"
                title={startUnavailableReason}
                action={{
                  label: ROUTE_PREVIEW_STRINGS.openSettings,
                  onPress: requestLocationAccess,
                }}
              />
            )}
            <Button
              icon="mdi:navigation"
              label={ROUTE_PREVIEW_STRINGS.start}
              disabled={!routes || startUnavailableReason !== null}
              onPress={() => routes && onStart(routes[selectedIndex], destination)}
            />
          </View>
        }
      >
        {state.status !== "choosingOrigin" && (
          <PillToggle
            accessibilityLabel={ROUTE_PREVIEW_STRINGS.travelMode}
            options={MODE_OPTIONS}
            value={mode}
            onChange={changeMode}
          />
        )}
        {state.status === "ready" ? (
          <RouteList routes={state.routes} selectedIndex={selectedIndex} onSelect={selectRoute} />
        ) : (
          <PreviewStatus
            state={state}
            onRetry={retry}
            onConfirmOrigin={() => setMapOrigin(map.liveViewport.getState().center)}
          />
        )}
        {usesMapOrigin && mapOrigin && (
          <Button
            variant="secondary"
            size="compact"
            icon="mdi:crosshairs"
            label={ROUTE_PREVIEW_STRINGS.changeOrigin}
            onPress={() => setMapOrigin(null)}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm },
});
