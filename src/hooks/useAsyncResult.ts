import { useCallback, useEffect, useState } from "react";

type AsyncResult<Value> =
  { status: "loading" } | { status: "ready"; value: Value } | { status: "failed"; error: unknown };

type Load<Value> = (signal: AbortSignal) => Promise<Value>;

interface Settlement<Value> {
  load: Load<Value>;
  attemptIndex: number;
  result: AsyncResult<Value>;
}

const LOADING = { status: "loading" } as const;

/**
 * Calls `load` on mount and whenever its identity changes, so the caller must memoize it. The
 * previous call is aborted and its result is discarded. A null `load` stays in "loading".
 */
export function useAsyncResult<Value>(
  load: Load<Value> | null,
): [result: AsyncResult<Value>, retry: () => void] {
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [settlement, setSettlement] = useState<Settlement<Value> | null>(null);

  useEffect(() => {
    if (!load) return;
    const abortController = new AbortController();
    const storeResult = (result: AsyncResult<Value>) => {
      if (!abortController.signal.aborted) setSettlement({ load, attemptIndex, result });
    };

    load(abortController.signal).then(
      (value) => storeResult({ status: "ready", value }),
      (error: unknown) => storeResult({ status: "failed", error }),
    );
    return () => abortController.abort();
  }, [load, attemptIndex]);

  const retry = useCallback(() => setAttemptIndex((index) => index + 1), []);
  const isCurrent = settlement?.load === load && settlement.attemptIndex === attemptIndex;
  return [isCurrent ? settlement.result : LOADING, retry];
}
