import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { RADII, SIZES, SPACING } from "@/src/constant/theme";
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
  const { fill, content } = TONES[tone];

  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon} size={18} color={colors[content]} />
      <View style={styles.text}>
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
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.tile,
  },
  text: { flex: 1, paddingVertical: 9 },
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  actionLabel: { textDecorationLine: "underline" },
});
