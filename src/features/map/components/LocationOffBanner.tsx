import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Icon } from "@/src/components/common/Icon";
import { Touchable } from "@/src/components/common/Touchable";
import { RADII, SIZES, SPACING } from "@/src/constant/theme";
import { SkinnedCard } from "@/src/features/skins/components/SkinnedCard";
import { SkinnedText } from "@/src/features/skins/components/SkinnedText";
import { useControlTheme } from "@/src/features/skins/hooks/useControlTheme";
import { useMaxControlFontScale } from "@/src/features/skins/hooks/useMaxControlFontScale";
import { useRequestLocationAccess } from "@/src/hooks/useRequestLocationAccess";

import { MAP_STRINGS } from "../constants/strings";

const MIN_MESSAGE_WIDTH = 160;

interface Props {
  /** False when the system prompt has not been shown yet, so the button can still show it. */
  isDenied: boolean;
}

export function LocationOffBanner({ isDenied }: Props) {
  const theme = useControlTheme();
  const requestLocationAccess = useRequestLocationAccess();
  const { fontScale } = useWindowDimensions();
  const maxFontScale = useMaxControlFontScale();

  return (
    <SkinnedCard aria-live="polite" style={styles.card}>
      <View style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <Icon name="mdi:map-marker-off" size={26} color={theme.textColor} />
        <View style={styles.text}>
          <SkinnedText>{MAP_STRINGS.locationOffTitle}</SkinnedText>
          <AppText
            variant="small"
            maxFontSizeMultiplier={maxFontScale}
            style={{ color: theme.textColor }}
          >
            {MAP_STRINGS.locationOffMessage}
          </AppText>
        </View>
      </View>
      <Touchable
        aria-label={isDenied ? MAP_STRINGS.openSettingsLabel : MAP_STRINGS.allowLocationLabel}
        onPress={requestLocationAccess}
        style={[styles.button, { backgroundColor: theme.activeColor }]}
      >
        <SkinnedText size={14} color={theme.activeTextColor}>
          {isDenied ? MAP_STRINGS.openSettings : MAP_STRINGS.allowLocation}
        </SkinnedText>
      </Touchable>
    </SkinnedCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
  button: {
    minHeight: SIZES.touchTarget,
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
});
