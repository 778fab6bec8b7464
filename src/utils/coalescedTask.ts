/**
 * Returns a function that requests a run of `task`, which must not reject. Requests that arrive
 * during a run cause exactly one further run.
 */
export function createCoalescedTask(task: () => Promise<void>): () => void {
  let isRunning = false;
  let isRequested = false;

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      await task();
    }
    isRunning = false;
  }

  return () => {
    isRequested = true;
    if (!isRunning) void runWhileRequested();
  };
}
