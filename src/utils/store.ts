export type Unsubscribe = () => void;

/** Observable state that lives outside React. Components read it with `useStore`. */
export interface ReadableStore<State> {
  getState: () => State;
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface Store<State> extends ReadableStore<State> {
  setState: (state: State) => void;
}

export function createStore<State>(initialState: State): Store<State> {
  let state = initialState;
  const listeners = new Set<() => void>();

  return {
    getState: () => state,
    setState(nextState) {
      if (Object.is(state, nextState)) return;
      state = nextState;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
