import { Fragment } from "react";

import { Divider } from "@/src/components/common/Divider";
import { useSavedPlaces } from "@/src/features/place/hooks/useSavedPlaces";
import { useIsLargeText } from "@/src/hooks/useIsLargeText";
import { useLastFix } from "@/src/hooks/useLocation";
import type { Place } from "@/src/services/types/place.types";

import { PLACE_ROW_TEXT_INSET, PlaceRow } from "./PlaceRow";

interface Props {
  places: readonly Place[];
  /** The text whose matches are highlighted. */
  queryText?: string;
  onSelect: (place: Place) => void;
}

export function PlaceRows({ places, queryText = "", onSelect }: Props) {
  const fix = useLastFix();
  const dividerInset = useIsLargeText() ? 0 : PLACE_ROW_TEXT_INSET;
  const { isSaved } = useSavedPlaces();

  return places.map((place, index) => (
    <Fragment key={place.id}>
      {index > 0 && <Divider inset={dividerInset} />}
      <PlaceRow
        place={place}
        queryText={queryText}
        userPosition={fix}
        isSaved={isSaved(place.id)}
        onPress={() => onSelect(place)}
      />
    </Fragment>
  ));
}
