import { StyleSheet, View } from "react-native";

import { RADII, SIZES } from "@/src/constant/theme";
import { useTheme } from "@/src/hooks/useTheme";
import type { IconName } from "@/src/types/icon.types";

import { Icon } from "./Icon";
import { type Tone, TONES } from "./tones";

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  /** Color values that override `tone`. */
  color?: string;
  backgroundColor?: string;
}

export function IconTile({
  icon,
  tone = "navy",
  size = SIZES.iconTile,
  color,
  backgroundColor,
}: Props) {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: backgroundColor ?? colors[fill] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={color ?? colors[content]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADII.tile, alignItems: "center", justifyContent: "center" },
});
