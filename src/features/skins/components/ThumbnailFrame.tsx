import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/src/components/common/Icon";
import { RADII } from "@/src/constant/theme";
import { createThemedStyles, useTheme } from "@/src/hooks/useTheme";

const RING_WIDTH = 2.5;
/** The space around the content that the selection ring takes. */
export const RING_INSET = 5;

interface Props {
  isSelected: boolean;
  isLocked?: boolean;
  children: ReactNode;
}

/** The rounded clip of a picker card, with a ring and a check mark or a lock. */
export function ThumbnailFrame({ isSelected, isLocked = false, children }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={[styles.ring, isSelected && styles.selectedRing]}>
      <View style={styles.content}>
        {children}
        {isSelected && (
          <View style={[styles.badge, styles.selectedBadge]}>
            <Icon name="mdi:check-bold" size={15} color={colors.onAccent} />
          </View>
        )}
        {isLocked && (
          <View style={styles.badge}>
            <Icon name="lock-closed" size={13} color={colors.accent} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    padding: RING_INSET - RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: "transparent",
    borderRadius: RADII.thumbnail + RING_INSET,
  },
  selectedRing: { borderColor: colors.primary },
  content: { overflow: "hidden", borderRadius: RADII.thumbnail, backgroundColor: colors.tint },
  badge: {
    position: "absolute",
    top: 5,
    right: 5,
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.navy,
  },
  selectedBadge: { backgroundColor: colors.accent },
}));
