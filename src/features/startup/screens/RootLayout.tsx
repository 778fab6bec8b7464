import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { DialogHost } from "@/src/components/common/DialogHost";
import { ToastHost } from "@/src/components/common/ToastHost";
import { createThemedStyles } from "@/src/hooks/useTheme";

import { ErrorScreen } from "../components/ErrorScreen";
import { RootStack } from "../components/RootStack";
import { STARTUP_STRINGS } from "../constants/strings";
import { useStartup } from "../hooks/useStartup";

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const styles = useStyles();
  const { status, retryStartup } = useStartup();

  useEffect(() => {
    if (status !== "loading") SplashScreen.hide();
  }, [status]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="auto" />
      {status === "ready" && <RootStack />}
      {status === "storageError" && (
        <ErrorScreen
          title={STARTUP_STRINGS.storageErrorTitle}
          message={STARTUP_STRINGS.storageErrorMessage}
          onRetry={retryStartup}
        />
      )}
      <DialogHost />
      <ToastHost />
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
