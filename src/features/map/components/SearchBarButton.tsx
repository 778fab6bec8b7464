import { StyleSheet } from "react-native";

import { Icon } from "@/src/components/common/Icon";
import { Touchable } from "@/src/components/common/Touchable";
import { RADII, SIZES, SPACING } from "@/src/constant/theme";
import { SkinnedText } from "@/src/features/skins/components/SkinnedText";
import { getSurfaceStyle, useControlTheme } from "@/src/features/skins/hooks/useControlTheme";

import { MAP_STRINGS } from "../constants/strings";

interface Props {
  onPress: () => void;
}

export function SearchBarButton({ onPress }: Props) {
  const theme = useControlTheme();

  return (
    <Touchable
      aria-label={MAP_STRINGS.searchPrompt}
      accessibilityHint={MAP_STRINGS.searchHint}
      onPress={onPress}
      style={[styles.bar, getSurfaceStyle(theme)]}
    >
      <Icon name="search" size={22} color={theme.textColor} />
      <SkinnedText font="display" size={19} numberOfLines={1} style={styles.prompt}>
        {MAP_STRINGS.searchPrompt}
      </SkinnedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZES.searchBar,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
  // Script faces overhang their line box, which a one-line Text clips.
  prompt: { flex: 1, padding: SPACING.xs },
});
