import type { PlaceQuery, PlaceResults } from "@/src/services/types/place.types";
import type { ReadableStore } from "@/src/utils/store";

export interface SearchState {
  /** The field's text. */
  text: string;
  /** "idle" while `text` is too short; "searching" includes the debounce delay. */
  status: "idle" | "searching" | "ready" | "failed";
  /** While searching, the partial results or those of the previous text. */
  results: (PlaceResults & { text: string }) | null;
  view: "list" | "map";
}

/** The parts of a query that are read when its search starts. */
export type SearchContext = Omit<PlaceQuery, "text">;

export interface SearchSession extends ReadableStore<SearchState> {
  /** Searches for `text` after the debounce delay. */
  changeText: (text: string) => void;
  /** Searches for `text` immediately. */
  submitText: (text: string) => void;
  setView: (view: SearchState["view"]) => void;
  /** The list's scroll offset. It is outside the state because no render depends on it. */
  getScrollOffset: () => number;
  setScrollOffset: (offset: number) => void;
}
