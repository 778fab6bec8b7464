export type Unsubscribe = () => void;

/** Calls its listeners synchronously, in subscription order. */
export interface Emitter<Event> {
  subscribe: (listener: (event: Event) => void) => Unsubscribe;
  /** Calls the listeners that were subscribed when the call began. */
  emitEvent: (event: Event) => void;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitEvent(event) {
      for (const listener of [...listeners]) listener(event);
    },
  };
}
