import type { ErrorBoundaryProps } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { View } from "react-native";

import { ErrorView } from "@/src/components/common/StateViews";
import { createThemedStyles } from "@/src/hooks/useTheme";
import { createCrashReport } from "@/src/services/analytics/createCrashReport";
import { useServices } from "@/src/services/ServicesContext";

import { STARTUP_STRINGS } from "../constants/strings";

/** Replaces the app after a rendering error. Guidance and recording continue outside React. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps) {
  const styles = useStyles();
  const { analytics } = useServices();

  useEffect(() => analytics.reportCrash(createCrashReport(error)), [analytics, error]);

  return (
    <View style={styles.screen}>
      <StatusBar style="auto" />
      <ErrorView
        title={STARTUP_STRINGS.crashTitle}
        message={STARTUP_STRINGS.crashMessage}
        onRetry={retry}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
