import type { PlaceSearch } from "@/src/services/types/place.types";
import { createStore } from "@/src/utils/store";

import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH, SEARCH_DEBOUNCE_MS } from "../constants/searchLimits";
import type { SearchContext, SearchSession, SearchState } from "../types/searchSession.types";

/** Holds the state of one visit to the Search screen. A new text aborts the previous search. */
export function createSearchSession(
  placeSearch: Pick<PlaceSearch, "searchPlaces">,
  getContext: () => SearchContext,
): SearchSession {
  const store = createStore<SearchState>({ text: "", status: "idle", results: null, view: "list" });
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let abortController: AbortController | undefined;
  let scrollOffset = 0;

  function updateState(changes: Partial<SearchState>) {
    store.setState({ ...store.getState(), ...changes });
  }

  async function runSearch(text: string) {
    abortController = new AbortController();
    const { signal } = abortController;
    const updateUnlessAborted = (changes: Partial<SearchState>) => {
      if (!signal.aborted) updateState(changes);
    };

    try {
      const results = await placeSearch.searchPlaces(
        { ...getContext(), text },
        {
          signal,
          onPartialResults(partialResults) {
            if (partialResults.places.length === 0) return;
            updateUnlessAborted({ results: { ...partialResults, text } });
          },
        },
      );
      updateUnlessAborted({ status: "ready", results: { ...results, text } });
    } catch {
      updateUnlessAborted({ status: "failed", results: null });
    }
  }

  /** Stores `fieldText` and returns the text to search for, or null when it is too short. */
  function replaceText(fieldText: string): string | null {
    clearTimeout(debounceTimer);
    abortController?.abort();
    scrollOffset = 0;

    const text = fieldText.slice(0, MAX_QUERY_LENGTH);
    const queryText = text.trim();
    if ([...queryText].length < MIN_QUERY_LENGTH) {
      updateState({ text, status: "idle", results: null, view: "list" });
      return null;
    }
    updateState({ text, status: "searching", view: "list" });
    return queryText;
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    changeText(text) {
      const queryText = replaceText(text);
      if (queryText) debounceTimer = setTimeout(() => runSearch(queryText), SEARCH_DEBOUNCE_MS);
    },
    submitText(text) {
      const queryText = replaceText(text);
      if (queryText) void runSearch(queryText);
    },
    setView: (view) => updateState({ view }),
    getScrollOffset: () => scrollOffset,
    setScrollOffset(offset) {
      scrollOffset = offset;
    },
  };
}
