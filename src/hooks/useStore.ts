import { useSyncExternalStore } from "react";

import type { ReadableStore } from "@/src/utils/store";

export function useStore<State>(store: ReadableStore<State>): State {
  return useSyncExternalStore(store.subscribe, store.getState);
}

/**
 * Re-renders only when the selected value changes. `select` must return a primitive or an object
 * that the state already holds, because values are compared by identity.
 */
export function useStoreSelector<State, Value>(
  store: ReadableStore<State>,
  select: (state: State) => Value,
): Value {
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
