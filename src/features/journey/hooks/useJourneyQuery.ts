import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";

import { useServices } from "@/src/services/ServicesContext";
import { createCoalescedTask } from "@/src/utils/coalescedTask";

import { getJourney } from "../data/journey";
import type { Journey } from "../types/journey.types";

type QueryResult<Value> = { status: "loading" | "failed" } | { status: "ready"; value: Value };

/**
 * Runs the memoized `query` when the screen gains focus and after each change to the journey, and
 * keeps the previous value meanwhile. Nothing runs while the screen or the app is hidden, so
 * background recording causes no reads.
 */
export function useJourneyQuery<Value>(
  query: (journey: Journey) => Promise<Value>,
): [result: QueryResult<Value>, retry: () => void] {
  const services = useServices();
  const [result, setResult] = useState<QueryResult<Value>>({ status: "loading" });
  const refreshRef = useRef<() => void>(null);

  useFocusEffect(
    useCallback(() => {
      const journey = getJourney(services);
      const { isForeground } = services.deviceStatus;
      let isFocused = true;

      const refreshResult = createCoalescedTask(async () => {
        if (!isFocused || !isForeground.getState()) return;
        const nextResult: QueryResult<Value> = await query(journey).then(
          (value) => ({ status: "ready", value }),
          () => ({ status: "failed" }),
        );
        if (isFocused) setResult(nextResult);
      });

      const unsubscribers = [journey.revision, isForeground].map((store) =>
        store.subscribe(refreshResult),
      );
      refreshRef.current = refreshResult;
      refreshResult();

      return () => {
        isFocused = false;
        for (const unsubscribe of unsubscribers) unsubscribe();
      };
    }, [query, services]),
  );

  return [result, useCallback(() => refreshRef.current?.(), [])];
}

const queryOverview = (journey: Journey) => journey.getOverview();

export function useJourneyOverview() {
  return useJourneyQuery(queryOverview);
}
