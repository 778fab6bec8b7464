import type { ReactNode } from "react";
import { View } from "react-native";

import { RADII } from "@/src/constant/theme";
import { createThemedStyles } from "@/src/hooks/useTheme";

import { Divider } from "./Divider";

interface Props {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive rows join into one card. */
export function ListCardItem({ index, itemCount, children }: Props) {
  const styles = useStyles();

  return (
    <View
      style={[styles.item, index === 0 && styles.first, index === itemCount - 1 && styles.last]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
