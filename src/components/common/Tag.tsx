import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/src/constant/theme";
import { useTheme } from "@/src/hooks/useTheme";

import { AppText } from "./AppText";
import { type Tone, TONES } from "./tones";

interface Props {
  label: string;
  tone?: Tone;
}

/** A small static label, such as "Fastest". */
export function Tag({ label, tone = "accent" }: Props) {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];

  return (
    <View style={[styles.tag, { backgroundColor: colors[fill] }]}>
      <AppText variant="caption" weight="bold" color={content}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADII.pill },
});
