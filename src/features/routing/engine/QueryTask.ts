import { RouteError } from "@/src/services/routeError";
import { createTimeSlicer } from "@/src/utils/timeSlicer";

/**
 * React Native resumes a yielded task on the next frame, so a short slice wastes the rest of the
 * frame. This one leaves room within 16 ms for the work between two checks.
 */
const SLICE_DURATION_MS = 12;

/** The life cycle of one route query: time slicing, cancellation and the timeout. */
export class QueryTask {
  private readonly slicer = createTimeSlicer(SLICE_DURATION_MS);
  private readonly abortController = new AbortController();
  private error: RouteError | null = null;
  private rejectAborted: (error: RouteError) => void = () => {};
  private readonly aborted = new Promise<never>((_, reject) => (this.rejectAborted = reject));

  constructor() {
    // The rejection reaches callers through `raceWithAbort` and `throwIfAborted`.
    this.aborted.catch(() => {});
  }

  get signal(): AbortSignal {
    return this.abortController.signal;
  }

  abort(error: RouteError): void {
    this.error ??= error;
    this.rejectAborted(error);
    this.abortController.abort();
  }

  throwIfAborted(): void {
    if (this.error) throw this.error;
  }

  raceWithAbort<Result>(promise: Promise<Result>): Promise<Result> {
    return Promise.race([this.aborted, promise]);
  }

  isYieldDue(): boolean {
    return this.slicer.isExpired();
  }

  /** Lets the UI run once the time slice is over. Never rejects, so a tile is never half added. */
  readonly yieldIfDue = async (): Promise<void> => {
    if (this.slicer.isExpired()) await this.slicer.yieldToEventLoop();
  };

  /** Like `yieldIfDue`, and rejects when the task has been aborted. */
  async runCheckpoint(): Promise<void> {
    await this.yieldIfDue();
    this.throwIfAborted();
  }
}
