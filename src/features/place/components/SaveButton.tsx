import type { StyleProp, ViewStyle } from "react-native";

import { Button } from "@/src/components/common/Button";
import { showErrorToast } from "@/src/components/common/toast";
import type { Place } from "@/src/services/types/place.types";

import { PLACE_STRINGS } from "../constants/strings";
import { useSavedPlaces } from "../hooks/useSavedPlaces";

interface Props {
  place: Place;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SaveButton({ place, disabled, style }: Props) {
  const { isSaved, savePlace, unsavePlace } = useSavedPlaces();
  const isPlaceSaved = isSaved(place.id);

  function toggleSaved() {
    const write = isPlaceSaved ? unsavePlace(place.id) : savePlace(place);
    write.catch(() => showErrorToast(PLACE_STRINGS.saveFailedToast));
  }

  return (
    <Button
      variant="secondary"
      icon={isPlaceSaved ? "bookmark" : "bookmark-outline"}
      label={isPlaceSaved ? PLACE_STRINGS.unsave : PLACE_STRINGS.save}
      disabled={disabled}
      onPress={toggleSaved}
      style={style}
    />
  );
}
