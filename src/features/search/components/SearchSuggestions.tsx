import { Fragment, useCallback } from "react";

import { Banner } from "@/src/components/common/Banner";
import { Divider } from "@/src/components/common/Divider";
import { Icon } from "@/src/components/common/Icon";
import { Row } from "@/src/components/common/Row";
import { EmptyView } from "@/src/components/common/StateViews";
import { showErrorToast } from "@/src/components/common/toast";
import { COMMON_STRINGS } from "@/src/constant/strings";
import { useSavedPlaces } from "@/src/features/place/hooks/useSavedPlaces";
import { useAsyncResult } from "@/src/hooks/useAsyncResult";
import { useIsLargeText } from "@/src/hooks/useIsLargeText";
import { useTheme } from "@/src/hooks/useTheme";
import { useServices } from "@/src/services/ServicesContext";
import type { Place } from "@/src/services/types/place.types";

import { ListSection } from "./ListSection";
import { PlaceRows } from "./PlaceRows";
import { SEARCH_STRINGS } from "../constants/strings";
import { deleteRecentSearches, selectRecentSearches } from "../storage/recentSearchesTable";

const RECENT_ROW_TEXT_INSET = 44;

interface Props {
  onSelectText: (text: string) => void;
  onSelectPlace: (place: Place) => void;
}

/** Recent searches and saved places, shown while there is no query. */
export function SearchSuggestions({ onSelectText, onSelectPlace }: Props) {
  const { colors } = useTheme();
  const { database } = useServices();
  const dividerInset = useIsLargeText() ? 0 : RECENT_ROW_TEXT_INSET;
  const { savedPlaces, loadStatus, retryLoad } = useSavedPlaces();
  const [recentResult, reloadRecent] = useAsyncResult(
    useCallback(() => selectRecentSearches(database), [database]),
  );
  const recentTexts = recentResult.status === "ready" ? recentResult.value : [];
  const statuses = [loadStatus, recentResult.status];
  const isEmpty =
    statuses.every((status) => status === "ready") && recentTexts.length + savedPlaces.length === 0;

  function reloadAll() {
    retryLoad();
    reloadRecent();
  }

  function clearRecent() {
    deleteRecentSearches(database).then(reloadRecent, () =>
      showErrorToast(SEARCH_STRINGS.clearRecentFailedToast),
    );
  }

  if (isEmpty) {
    return (
      <EmptyView
        icon="search"
        title={SEARCH_STRINGS.introTitle}
        message={SEARCH_STRINGS.introMessage}
      />
    );
  }
  return (
    <>
      {statuses.includes("failed") && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={SEARCH_STRINGS.loadFailed}
          action={{ label: COMMON_STRINGS.retry, onPress: reloadAll }}
        />
      )}
      {recentTexts.length > 0 && (
        <ListSection
          title={SEARCH_STRINGS.recentSearches}
          action={{
            label: SEARCH_STRINGS.clearRecent,
            accessibilityLabel: SEARCH_STRINGS.clearRecentLabel,
            onPress: clearRecent,
          }}
        >
          {recentTexts.map((text, index) => (
            <Fragment key={text}>
              {index > 0 && <Divider inset={dividerInset} />}
              <Row
                title={text}
                leading={<Icon name="time-outline" color={colors.textSecondary} />}
                onPress={() => onSelectText(text)}
              />
            </Fragment>
          ))}
        </ListSection>
      )}
      {savedPlaces.length > 0 && (
        <ListSection title={SEARCH_STRINGS.savedPlaces}>
          <PlaceRows places={savedPlaces} onSelect={onSelectPlace} />
        </ListSection>
      )}
    </>
  );
}
