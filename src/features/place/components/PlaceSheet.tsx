import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/components/common/Button";
import { Sheet } from "@/src/components/common/Sheet";
import { SheetHeader } from "@/src/components/common/SheetHeader";
import { SPACING } from "@/src/constant/theme";
import { useMapEvent } from "@/src/features/map/hooks/useMapEvent";
import type { MapPlace } from "@/src/features/map/types/map.types";
import { useSkinPicker } from "@/src/features/skins/hooks/useSkinPicker";
import { useGoBack } from "@/src/hooks/useGoBack";
import { getDistanceM } from "@/src/utils/geo/spherical";

import { MapSheetAccessory } from "./MapSheetAccessory";
import { PlaceDescriptionView } from "./PlaceDescriptionView";
import { PlaceFacts } from "./PlaceFacts";
import { PlaceSubtitle } from "./PlaceSubtitle";
import { SaveButton } from "./SaveButton";
import { PLACE_STRINGS } from "../constants/strings";
import { usePinOverlay } from "../hooks/usePinOverlay";
import { usePlaceCamera } from "../hooks/usePlaceCamera";
import { usePlaceDescription } from "../hooks/usePlaceDescription";
import { useResolvedPlace } from "../hooks/useResolvedPlace";
import { useSheetPadding } from "../hooks/useSheetPadding";
import { type PlaceTarget, toOriginParams, toPlaceParams } from "../utils/placeParams";

const MAX_HEIGHT_RATIO = 0.6;
const MIN_ORIGIN_ZOOM = 10;
const MIN_ORIGIN_DISTANCE_M = 50;

interface Props {
  target: PlaceTarget;
}

function replacePlace({ lat, lon, name }: MapPlace) {
  router.replace({ pathname: "/place", params: { lat, lon, ...(name && { name }) } });
}

export function PlaceSheet({ target }: Props) {
  const goBack = useGoBack();
  const skinPicker = useSkinPicker();
  const { place, isResolving } = useResolvedPlace(target);
  const description = usePlaceDescription(place);
  const { padding, setSheetHeight } = useSheetPadding();
  const initialViewport = usePlaceCamera(target, padding);

  usePinOverlay(place);
  useMapEvent("placePress", replacePlace);
  useMapEvent("longPress", replacePlace);
  useMapEvent("backgroundPress", skinPicker.isOpen ? () => skinPicker.setIsOpen(false) : goBack);

  function openRoutePreview() {
    // The map is now centered on the destination, so the fallback origin is its earlier center.
    const { center, zoom } = initialViewport;
    const isUsableOrigin =
      zoom >= MIN_ORIGIN_ZOOM && getDistanceM(center, place) >= MIN_ORIGIN_DISTANCE_M;
    router.navigate({
      pathname: "/route-preview",
      params: { ...toPlaceParams(place), ...(isUsableOrigin && toOriginParams(center)) },
    });
  }

  return (
    <Sheet
      testID="place-sheet"
      accessory={<MapSheetAccessory />}
      maxHeightRatio={MAX_HEIGHT_RATIO}
      onClose={goBack}
      onHeightChange={setSheetHeight}
      footer={
        <View style={styles.actions}>
          <Button
            icon="mdi:directions"
            label={PLACE_STRINGS.directions}
            onPress={openRoutePreview}
            style={styles.directions}
          />
          <SaveButton place={place} disabled={isResolving} style={styles.save} />
        </View>
      }
    >
      <SheetHeader title={place.name} onClose={goBack}>
        <PlaceSubtitle place={place} />
      </SheetHeader>
      {description && <PlaceDescriptionView placeName={place.name} {...description} />}
      <PlaceFacts place={place} isResolving={isResolving} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  directions: { flexGrow: 10, paddingHorizontal: SPACING.lg },
  save: { flexGrow: 1, minWidth: 120, paddingHorizontal: SPACING.lg },
});
