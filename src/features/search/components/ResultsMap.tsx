import { useEffect, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { Sheet } from "@/src/components/common/Sheet";
import { SPACING } from "@/src/constant/theme";
import { useMainMap } from "@/src/features/map/hooks/useMainMap";
import { useMapEvent } from "@/src/features/map/hooks/useMapEvent";
import { useMapOverlay } from "@/src/features/map/hooks/useMapOverlay";
import { createFeatureCollection, createPointFeature } from "@/src/features/map/utils/overlayData";
import { MapSheetAccessory } from "@/src/features/place/components/MapSheetAccessory";
import { MapTopBar } from "@/src/features/place/components/MapTopBar";
import { useSheetPadding } from "@/src/features/place/hooks/useSheetPadding";
import { SkinnedText } from "@/src/features/skins/components/SkinnedText";
import { useAndroidBackButton } from "@/src/hooks/useAndroidBackButton";
import type { Place } from "@/src/services/types/place.types";
import { getLineBounds } from "@/src/utils/geo/bounds";
import { getDistanceM, toCoordinate } from "@/src/utils/geo/spherical";

import { PlaceRows } from "./PlaceRows";
import { SEARCH_STRINGS } from "../constants/strings";

const MAX_HEIGHT_RATIO = 0.34;
/** A namesake farther than this from the best result stays outside the initial view. */
const MAX_FIT_DISTANCE_M = 30_000;

interface Props {
  /** At least one place, best first. */
  places: readonly Place[];
  queryText: string;
  onSelectPlace: (place: Place) => void;
  onShowList: () => void;
}

/** The results as pins on the main map, above a short list. */
export function ResultsMap({ places, queryText, onSelectPlace, onShowList }: Props) {
  const map = useMainMap();
  const { padding, setSheetHeight, setTopBarHeight } = useSheetPadding();
  const pins = useMemo(
    () =>
      createFeatureCollection(
        places.map((place) => createPointFeature(place, { placeId: place.id, name: place.name })),
      ),
    [places],
  );

  useAndroidBackButton(onShowList);
  useMapOverlay("results", pins);
  useMapEvent("overlayPress", ({ feature }) => {
    const place = places.find(({ id }) => id === feature.properties?.placeId);
    if (place) onSelectPlace(place);
  });

  useEffect(() => {
    if (!padding) return;
    const nearPlaces = places.filter(
      (place) => getDistanceM(places[0], place) <= MAX_FIT_DISTANCE_M,
    );
    map.fitBounds(getLineBounds(nearPlaces.map(toCoordinate)), { padding });
  }, [map, places, padding]);

  return (
    <>
      <MapTopBar onBack={onShowList} onHeightChange={setTopBarHeight}>
        <SkinnedText size={16} numberOfLines={2} style={styles.queryText}>
          {queryText}
        </SkinnedText>
        <SkinnedText size={13}>{SEARCH_STRINGS.formatPlaceCount(places.length)}</SkinnedText>
      </MapTopBar>
      <Sheet
        accessory={<MapSheetAccessory />}
        maxHeightRatio={MAX_HEIGHT_RATIO}
        onHeightChange={setSheetHeight}
      >
        <View style={styles.rows}>
          <PlaceRows places={places} queryText={queryText} onSelect={onSelectPlace} />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  queryText: { flexGrow: 1, flexShrink: 1 },
  rows: { marginHorizontal: -SPACING.md },
});
