import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/src/constant/theme";
import { SkinnedCard } from "@/src/features/skins/components/SkinnedCard";
import { useControlTheme } from "@/src/features/skins/hooks/useControlTheme";

interface Props {
  renderIcon: (color: string) => ReactNode;
  tileSize: number;
  accessibilityLabel: string;
  children: ReactNode;
  testID: string;
}

/** The card at the top of the Navigation screen: an icon tile beside lines of text. */
export function BannerCard({ renderIcon, tileSize, accessibilityLabel, children, testID }: Props) {
  const theme = useControlTheme();
  // The colors swap in a skin whose banner already has the active color.
  const [tileColor, iconColor] =
    theme.activeColor === theme.bannerColor
      ? [theme.activeTextColor, theme.activeColor]
      : [theme.activeColor, theme.activeTextColor];

  return (
    <SkinnedCard
      accessible
      role="heading"
      aria-label={accessibilityLabel}
      testID={testID}
      style={[styles.card, { backgroundColor: theme.bannerColor }]}
    >
      <View
        style={[styles.tile, { width: tileSize, height: tileSize, backgroundColor: tileColor }]}
      >
        {renderIcon(iconColor)}
      </View>
      <View style={styles.text}>{children}</View>
    </SkinnedCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    zIndex: 1,
  },
  tile: {
    alignItems: "center",
    justifyContent: "center",
    marginVertical: 6,
    borderRadius: RADII.thumbnail,
  },
  text: { flex: 1 },
});
