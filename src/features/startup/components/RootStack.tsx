import { Stack } from "expo-router";

import { useSetting } from "@/src/hooks/useSetting";
import { useTheme } from "@/src/hooks/useTheme";

export function RootStack() {
  const { colors } = useTheme();
  const hasCompletedOnboarding = useSetting("hasCompletedOnboarding");

  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      <Stack.Protected guard={hasCompletedOnboarding}>
        <Stack.Screen name="(tabs)" options={{ animation: "fade" }} />
      </Stack.Protected>
      <Stack.Protected guard={!hasCompletedOnboarding}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
