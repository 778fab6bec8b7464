import { Tabs } from "expo-router/js-tabs";

import { AppTabBar } from "@/src/components/AppTabBar";
import { useAchievementToasts } from "@/src/features/journey/hooks/useAchievementToasts";
import { useRecordingFailureToast } from "@/src/features/journey/hooks/useRecordingFailureToast";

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
