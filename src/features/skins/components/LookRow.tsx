import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Touchable } from "@/src/components/common/Touchable";
import { SPACING } from "@/src/constant/theme";

import { RING_INSET, ThumbnailFrame } from "./ThumbnailFrame";
import type { ActiveLook, InstalledLook } from "../catalog/skinLibrary.types";
import { SKIN_STRINGS } from "../constants/strings";

/** The row is pinned under the grid, which needs the rest of a small screen. */
const MAX_FONT_SCALE = 1.4;

interface Props {
  activeLook: ActiveLook;
  isPro: boolean;
  onSelect: (look: InstalledLook) => void;
}

/** The looks of the active skin. */
export function LookRow({ activeLook: { skin, look: selectedLook }, isPro, onSelect }: Props) {
  const title = SKIN_STRINGS.formatLooksTitle(skin.name);
  const lockedLooks = isPro ? [] : skin.looks.filter(({ isFree }) => !isFree);

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText variant="section" role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </AppText>
        {lockedLooks.length > 0 && (
          <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {SKIN_STRINGS.formatLockedCount(lockedLooks.length)}
          </AppText>
        )}
      </View>
      <View role="radiogroup" aria-label={title} style={styles.row}>
        {skin.looks.map((look) => {
          const isSelected = look === selectedLook;
          const isLocked = lockedLooks.includes(look);
          const { formatLockedLookLabel, formatLookLabel } = SKIN_STRINGS;
          return (
            <Touchable
              key={look.id}
              role="radio"
              aria-checked={isSelected}
              aria-label={isLocked ? formatLockedLookLabel(look.name) : formatLookLabel(look.name)}
              onPress={() => onSelect(look)}
              style={styles.look}
            >
              <ThumbnailFrame isSelected={isSelected} isLocked={isLocked}>
                <Image source={look.loadThumbnail()} style={styles.thumbnail} />
              </ThumbnailFrame>
              <AppText
                variant="caption"
                weight={isSelected ? "extraBold" : "semiBold"}
                color={isSelected ? "primary" : "text"}
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {look.name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    paddingHorizontal: SPACING.xs,
  },
  row: { flexDirection: "row", marginHorizontal: -RING_INSET },
  look: { flex: 1 },
  thumbnail: { width: "100%", aspectRatio: 1.9 },
});
