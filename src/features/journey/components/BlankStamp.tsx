import { View } from "react-native";

import { Icon } from "@/src/components/common/Icon";
import { createThemedStyles, useTheme } from "@/src/hooks/useTheme";

interface Props {
  size: number;
}

/** The outline of an unearned stamp. It completes a row of `CountryStamp`s. */
export function BlankStamp({ size }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View
      aria-hidden
      style={[styles.outline, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <Icon name="mdi:airplane" size={size / 3} color={colors.heatmapLow} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outline: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.heatmapLow,
  },
}));
