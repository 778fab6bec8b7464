import { router } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useRef } from "react";
import { Keyboard, KeyboardAvoidingView, type ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/src/constant/theme";
import { toPlaceParams } from "@/src/features/place/utils/placeParams";
import { useStore } from "@/src/hooks/useStore";
import { createThemedStyles } from "@/src/hooks/useTheme";
import { useServices } from "@/src/services/ServicesContext";
import type { Place } from "@/src/services/types/place.types";

import { CategoryChips } from "../components/CategoryChips";
import { ResultsMap } from "../components/ResultsMap";
import { SearchField } from "../components/SearchField";
import { SearchResults } from "../components/SearchResults";
import { SearchScrollView } from "../components/SearchScrollView";
import { SearchSuggestions } from "../components/SearchSuggestions";
import { useSearchSession } from "../hooks/useSearchSession";
import { insertRecentSearch } from "../storage/recentSearchesTable";

export function SearchScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { database } = useServices();
  const session = useSearchSession();
  const state = useStore(session);
  const scrollViewRef = useRef<ScrollView>(null);
  const { text, status, results, view } = state;

  function recordSearch() {
    // The history is optional: a failed write must not interrupt the search.
    if (status !== "idle") insertRecentSearch(database, text.trim()).catch(() => undefined);
  }

  function submitField() {
    recordSearch();
    session.submitText(text);
  }

  function selectText(selectedText: string) {
    Keyboard.dismiss();
    session.submitText(selectedText);
  }

  function leaveList() {
    Keyboard.dismiss();
    recordSearch();
    const list = scrollViewRef.current?.getNativeScrollRef();
    if (list) session.setScrollOffset(list.scrollTop);
  }

  function openPlace(place: Place) {
    leaveList();
    router.navigate({ pathname: "/place", params: toPlaceParams(place) });
  }

  function showMap() {
    leaveList();
    session.setView("map");
  }

  if (view === "map" && results && results.places.length > 0) {
    return (
      <ResultsMap
        places={results.places}
        queryText={results.text}
        onSelectPlace={openPlace}
        onShowList={() => session.setView("list")}
      />
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar style="auto" />
      <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
        <SearchField text={text} onChangeText={session.changeText} onSubmit={submitField} />
        <CategoryChips text={text} onSelect={selectText} />
      </View>
      <SearchScrollView
        key={results?.text}
        ref={scrollViewRef}
        initialOffset={session.getScrollOffset()}
      >
        {status === "idle" ? (
          <SearchSuggestions onSelectText={selectText} onSelectPlace={openPlace} />
        ) : (
          <SearchResults
            state={state}
            onRetry={() => session.submitText(text)}
            onSelectPlace={openPlace}
            onShowMap={showMap}
          />
        )}
      </SearchScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { gap: SPACING.md, paddingBottom: SPACING.xs },
}));
