import type { ErrorBoundaryProps } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";

import { createCrashReport } from "@/src/services/analytics/createCrashReport";
import { useServices } from "@/src/services/ServicesContext";

import { ErrorScreen } from "../components/ErrorScreen";
import { STARTUP_STRINGS } from "../constants/strings";

/** Replaces the app after a rendering error. Guidance and recording continue outside React. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps) {
  const { analytics } = useServices();

  useEffect(() => analytics.reportCrash(createCrashReport(error)), [analytics, error]);

  return (
    <>
      <StatusBar style="auto" />
      <ErrorScreen
        title={STARTUP_STRINGS.crashTitle}
        message={STARTUP_STRINGS.crashMessage}
        onRetry={retry}
      />
    </>
  );
}
