/** Splits a long computation on the JS thread into slices, so that input and rendering can run. */
export interface TimeSlicer {
  /** Returns true once the current slice has run for its full duration. */
  isExpired: () => boolean;
  /** Resolves in a later macrotask and starts a new slice. */
  yieldToEventLoop: () => Promise<void>;
}

export function createTimeSlicer(sliceDurationMs: number): TimeSlicer {
  let deadline = performance.now() + sliceDurationMs;

  return {
    isExpired: () => performance.now() >= deadline,
    async yieldToEventLoop() {
      await new Promise((resolve) => setTimeout(resolve, 0));
      deadline = performance.now() + sliceDurationMs;
    },
  };
}
