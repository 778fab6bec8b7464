import { createEmitter, type Unsubscribe } from "./emitter";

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
  const { subscribe, emitEvent } = createEmitter();

  return {
    getState: () => state,
    setState(nextState) {
      if (Object.is(state, nextState)) return;
      state = nextState;
      emitEvent();
    },
    subscribe,
  };
}
