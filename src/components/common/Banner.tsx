import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { RADII, SIZES, SPACING } from "@/src/constant/theme";
import { useIsLargeText } from "@/src/hooks/useIsLargeText";
import { useTheme } from "@/src/hooks/useTheme";
import type { IconName } from "@/src/types/icon.types";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { type Tone, TONES } from "./tones";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ icon, title, message, tone = "warning", action, style }: Props) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { fill, content } = TONES[tone];

  return (
    <View
      aria-live="polite"
      style={[styles.banner, !isLargeText && styles.row, { backgroundColor: colors[fill] }, style]}
    >
      {!isLargeText && <Icon name={icon} size={18} color={colors[content]} />}
      <View style={[styles.text, !isLargeText && styles.rowText]}>
        <AppText variant="small" weight="bold" color={content}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="small" color={content}>
            {message}
          </AppText>
        )}
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="small" weight="extraBold" color={content} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: "flex-start", paddingHorizontal: SPACING.md, borderRadius: RADII.tile },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  text: { paddingVertical: 9 },
  rowText: { flex: 1 },
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  actionLabel: { textDecorationLine: "underline" },
});
