import { usePathname } from "expo-router";
import type { BottomTabBarProps } from "expo-router/js-tabs";

import { TabBar, type TabBarAppearance, type TabBarItem } from "@/src/components/common/TabBar";
import { FONT_FAMILIES, type Theme } from "@/src/constant/theme";
import { getSurfaceStyle, useControlTheme } from "@/src/features/skins/hooks/useControlTheme";
import { useSkinPicker } from "@/src/features/skins/hooks/useSkinPicker";
import type { ControlTheme } from "@/src/features/skins/types/skin.types";
import { useTheme } from "@/src/hooks/useTheme";

import { TAB_STRINGS } from "../constants/strings";

const MAP_ROUTE_NAME = "(map)";
const LABEL_FONT_SIZE = 11;

const ITEMS_BY_ROUTE_NAME: Record<string, TabBarItem> = {
  [MAP_ROUTE_NAME]: { label: TAB_STRINGS.map, icon: "map-outline", selectedIcon: "map" },
  journey: { label: TAB_STRINGS.journey, icon: "footsteps-outline", selectedIcon: "footsteps" },
  offline: {
    label: TAB_STRINGS.offline,
    icon: "cloud-download-outline",
    selectedIcon: "cloud-download",
  },
  settings: { label: TAB_STRINGS.settings, icon: "settings-outline", selectedIcon: "settings" },
};

/** Takes the active look's controls on the Map tab, and hides under that tab's other routes. */
export function AppTabBar({ state, navigation }: BottomTabBarProps) {
  const theme = useTheme();
  const controlTheme = useControlTheme();
  const pathname = usePathname();
  const skinPicker = useSkinPicker();

  const isMapTab = state.routes[state.index].name === MAP_ROUTE_NAME;
  if (isMapTab && (pathname !== "/" || skinPicker.isOpen)) return null;

  function selectTab(index: number) {
    if (index !== state.index) navigation.navigate(state.routes[index].name);
  }

  return (
    <TabBar
      items={state.routes.map((route) => ITEMS_BY_ROUTE_NAME[route.name])}
      selectedIndex={state.index}
      onSelect={selectTab}
      appearance={isMapTab ? getSkinAppearance(controlTheme) : getThemeAppearance(theme)}
    />
  );
}

function getThemeAppearance({ colors, shadows }: Theme): TabBarAppearance {
  return {
    surfaceStyle: {
      backgroundColor: colors.card,
      borderWidth: 1,
      borderColor: colors.divider,
      boxShadow: shadows.tabBar,
    },
    labelStyle: { fontFamily: FONT_FAMILIES.bold, fontSize: LABEL_FONT_SIZE },
    contentColor: colors.textSecondary,
    indicatorColor: colors.primary,
    selectedContentColor: colors.onPrimary,
  };
}

function getSkinAppearance(controlTheme: ControlTheme): TabBarAppearance {
  const { family, sizeScale } = controlTheme.bodyFont;
  return {
    surfaceStyle: getSurfaceStyle(controlTheme),
    labelStyle: { fontFamily: family, fontSize: LABEL_FONT_SIZE * sizeScale },
    contentColor: controlTheme.textColor,
    indicatorColor: controlTheme.activeColor,
    selectedContentColor: controlTheme.activeTextColor,
  };
}
