import type { Analytics, AnalyticsEvent, CrashReport } from "@/src/services/types/analytics.types";
import { createStore, type ReadableStore } from "@/src/utils/store";

export interface AnalyticsLog extends Analytics {
  entries: ReadableStore<(AnalyticsEvent | CrashReport)[]>;
}

export function createAnalyticsLog(): AnalyticsLog {
  const entries = createStore<(AnalyticsEvent | CrashReport)[]>([]);
  const addEntry = (entry: AnalyticsEvent | CrashReport) =>
    entries.setState([...entries.getState(), entry]);
  return { entries, trackEvent: addEntry, reportCrash: addEntry };
}
