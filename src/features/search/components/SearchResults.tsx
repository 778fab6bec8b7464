import { StyleSheet } from "react-native";

import { Banner } from "@/src/components/common/Banner";
import { EmptyView, ErrorView, LoadingView } from "@/src/components/common/StateViews";
import { SPACING } from "@/src/constant/theme";
import { useStore } from "@/src/hooks/useStore";
import { useServices } from "@/src/services/ServicesContext";
import type { Place } from "@/src/services/types/place.types";

import { ListSection } from "./ListSection";
import { PlaceRows } from "./PlaceRows";
import { SEARCH_STRINGS } from "../constants/strings";
import type { SearchState } from "../types/searchSession.types";

const ORDER_NOTES = {
  distance: SEARCH_STRINGS.nearestFirst,
  relevance: SEARCH_STRINGS.bestMatchFirst,
};

interface Props {
  state: SearchState;
  onRetry: () => void;
  onSelectPlace: (place: Place) => void;
  onShowMap: () => void;
}

export function SearchResults({ state, onRetry, onSelectPlace, onShowMap }: Props) {
  const isOnline = useStore(useServices().deviceStatus.isOnline);
  const { status, results } = state;
  const isSearching = status === "searching";

  if (status === "failed") return <ErrorView title={SEARCH_STRINGS.errorTitle} onRetry={onRetry} />;
  if (!results || (isSearching && results.places.length === 0)) {
    return <LoadingView label={SEARCH_STRINGS.searching} />;
  }

  const isLimited = results.isLimited || !isOnline;
  return (
    <>
      {isLimited && (
        <Banner icon="cloud-offline" title={SEARCH_STRINGS.limitedResults} style={styles.banner} />
      )}
      {results.places.length === 0 ? (
        <EmptyView
          title={SEARCH_STRINGS.emptyTitle}
          message={isLimited ? SEARCH_STRINGS.emptyOfflineMessage : SEARCH_STRINGS.emptyMessage}
        />
      ) : (
        <ListSection
          title={SEARCH_STRINGS.formatPlaceCount(results.places.length)}
          note={isSearching ? SEARCH_STRINGS.searching : ORDER_NOTES[results.order]}
          action={{
            label: SEARCH_STRINGS.map,
            accessibilityLabel: SEARCH_STRINGS.showOnMap,
            icon: "map-outline",
            onPress: onShowMap,
          }}
        >
          <PlaceRows places={results.places} queryText={results.text} onSelect={onSelectPlace} />
        </ListSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: SPACING.sm },
});
