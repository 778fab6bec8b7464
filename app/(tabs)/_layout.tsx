import { Tabs } from "expo-router/js-tabs";

import { AppTabBar } from "@/src/components/AppTabBar";

export default function TabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <AppTabBar {...props} />}>
      <Tabs.Screen name="(map)" />
      <Tabs.Screen name="journey" />
      <Tabs.Screen name="offline" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
