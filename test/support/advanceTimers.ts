/** Advances Jest's fake timers and flushes promises. A component test uses `advanceTime`. */
export function advanceTimers(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}
