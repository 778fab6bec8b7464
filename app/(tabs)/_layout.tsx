import { Tabs } from "expo-router/js-tabs";

import { useAchievementToasts } from "@/src/features/journey/hooks/useAchievementToasts";
import { useRecordingFailureToast } from "@/src/features/journey/hooks/useRecordingFailureToast";
import { AppTabBar } from "@/src/features/startup/components/AppTabBar";

export default function TabsLayout() {
  useAchievementToasts();
  useRecordingFailureToast();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <AppTabBar {...props} />}>
      <Tabs.Screen name="(map)" />
      <Tabs.Screen name="journey" />
      <Tabs.Screen name="offline" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
