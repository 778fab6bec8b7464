import { Stack } from "expo-router";

import { useSetting } from "@/src/hooks/useSetting";
import { useTheme } from "@/src/hooks/useTheme";

/** A route that is missing here can be opened by a deep link before First launch. */
const PUSHED_ROUTE_NAMES = [
  "backup",
  "credits",
  "journey/achievements",
  "journey/countries",
  "journey/day/[dayKey]",
  "journey/history",
  "paywall",
  "privacy",
  "region-selector",
  "terms",
  "widget-help",
];

export function RootStack() {
  const { colors } = useTheme();
  const hasCompletedOnboarding = useSetting("hasCompletedOnboarding");

  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      <Stack.Protected guard={hasCompletedOnboarding}>
        <Stack.Screen name="(tabs)" options={{ animation: "fade" }} />
        {PUSHED_ROUTE_NAMES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={!hasCompletedOnboarding}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
