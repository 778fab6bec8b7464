import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon } from "@/src/components/common/Icon";
import { Touchable } from "@/src/components/common/Touchable";
import { RADII, SIZES, SPACING } from "@/src/constant/theme";
import { SkinnedCard } from "@/src/features/skins/components/SkinnedCard";
import { SkinnedText } from "@/src/features/skins/components/SkinnedText";
import { useControlTheme } from "@/src/features/skins/hooks/useControlTheme";
import { useRequestLocationAccess } from "@/src/hooks/useRequestLocationAccess";

import { NAVIGATION_STRINGS } from "../constants/strings";
import type { GuidanceNotice } from "../utils/guidanceNotice";

const MIN_TEXT_WIDTH = 110;

interface Props {
  notice: GuidanceNotice;
}

export function NoticeCard({ notice: { icon, title, message, isWarning, opensSettings } }: Props) {
  const theme = useControlTheme();
  const requestLocationAccess = useRequestLocationAccess();
  const { fontScale } = useWindowDimensions();
  const color = isWarning ? theme.warningTextColor : theme.textColor;
  const warningStyle = { backgroundColor: theme.warningColor, borderColor: theme.warningColor };

  return (
    <SkinnedCard testID="guidance-notice" style={[styles.card, isWarning && warningStyle]}>
      <Icon name={icon} size={26} color={color} />
      <View
        accessible
        style={[styles.text, opensSettings && { minWidth: MIN_TEXT_WIDTH * fontScale }]}
      >
        <SkinnedText size={16} color={color}>
          {title}
        </SkinnedText>
        <SkinnedText size={13} color={color}>
          {message}
        </SkinnedText>
      </View>
      {opensSettings && (
        <Touchable
          onPress={requestLocationAccess}
          style={[styles.button, { backgroundColor: color }]}
        >
          <SkinnedText color={theme.warningColor}>{NAVIGATION_STRINGS.openSettings}</SkinnedText>
        </Touchable>
      )}
    </SkinnedCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACING.md,
    marginTop: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  text: { flex: 1 },
  button: {
    justifyContent: "center",
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
  },
});
