import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { DialogHost } from "@/src/components/common/DialogHost";
import { ErrorView } from "@/src/components/common/StateViews";
import { ToastHost } from "@/src/components/common/ToastHost";
import { createThemedStyles } from "@/src/hooks/useTheme";

import { RootStack } from "../components/RootStack";
import { STARTUP_STRINGS } from "../constants/strings";
import { useStartup } from "../hooks/useStartup";

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const styles = useStyles();
  const { status, retry } = useStartup();

  useEffect(() => {
    if (status !== "loading") SplashScreen.hide();
  }, [status]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="auto" />
      {status === "ready" && <RootStack />}
      {status === "storageError" && (
        <ErrorView
          title={STARTUP_STRINGS.storageErrorTitle}
          message={STARTUP_STRINGS.storageErrorMessage}
          onRetry={retry}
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
