import { act } from "@testing-library/react-native";

/** Advances Jest's fake timers, and flushes the promises and renders that result. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
