import { StyleSheet, Text, type TextStyle, View, type ViewStyle } from "react-native";

import { RADII, SIZES, SPACING } from "@/src/constant/theme";
import { useTabBarLayout } from "@/src/hooks/useTabBarLayout";
import type { IconName } from "@/src/types/icon.types";

import { Icon } from "./Icon";
import { SlidingIndicator } from "./SlidingIndicator";
import { Touchable } from "./Touchable";

const INDICATOR_HEIGHT = 46;
const BAR_PADDING = (SIZES.tabBar - INDICATOR_HEIGHT) / 2;

export interface TabBarItem {
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}

export interface TabBarAppearance {
  surfaceStyle: ViewStyle;
  labelStyle: TextStyle;
  contentColor: string;
  indicatorColor: string;
  selectedContentColor: string;
}

interface Props {
  items: TabBarItem[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  appearance: TabBarAppearance;
}

/** A pill that floats over the screen. Screens clear it with `useTabBarLayout`. */
export function TabBar({ items, selectedIndex, onSelect, appearance }: Props) {
  const { bottomOffset } = useTabBarLayout();

  return (
    <View style={[styles.bar, { bottom: bottomOffset }]}>
      {/* A separate view, so that a skin's border width does not move the tabs. */}
      <View style={[StyleSheet.absoluteFill, styles.surface, appearance.surfaceStyle]} />
      <View role="tablist" style={styles.tabs}>
        <SlidingIndicator
          selectedIndex={selectedIndex}
          segmentCount={items.length}
          color={appearance.indicatorColor}
        />
        {items.map(({ label, icon, selectedIcon }, index) => {
          const isSelected = index === selectedIndex;
          const color = isSelected ? appearance.selectedContentColor : appearance.contentColor;
          return (
            <Touchable
              key={label}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => onSelect(index)}
              style={styles.tab}
            >
              <Icon name={isSelected ? selectedIcon : icon} size={21} color={color} />
              <Text
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={[styles.label, appearance.labelStyle, { color }]}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: SPACING.screenMargin,
    right: SPACING.screenMargin,
    padding: BAR_PADDING,
  },
  surface: { borderRadius: RADII.pill },
  tabs: { height: INDICATOR_HEIGHT, flexDirection: "row" },
  tab: { flex: 1, alignItems: "center", justifyContent: "center" },
  label: { lineHeight: 16 },
});
