/** Settles as `promise` does, or rejects as soon as `signal` aborts. The work itself continues. */
export function rejectOnAbort<Value>(promise: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new Error("The operation was aborted"));
    if (signal.aborted) handleAbort();
    signal.addEventListener("abort", handleAbort);
    promise.then(resolve, reject).finally(() => signal.removeEventListener("abort", handleAbort));
  });
}

/** Resolves after `durationMs`, or rejects as soon as `signal` aborts. */
export async function waitForDelay(durationMs: number, signal: AbortSignal): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    await rejectOnAbort(
      new Promise<void>((resolve) => (timer = setTimeout(resolve, durationMs))),
      signal,
    );
  } finally {
    clearTimeout(timer);
  }
}
