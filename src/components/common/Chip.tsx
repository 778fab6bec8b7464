import { RADII, SIZES, SPACING } from "@/src/constant/theme";
import { createThemedStyles, useTheme } from "@/src/hooks/useTheme";
import type { IconName } from "@/src/types/icon.types";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** The icon's color value while the chip is not selected. */
  iconColor?: string;
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, iconColor, isSelected = false }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {icon && <Icon name={icon} size={16} color={isSelected ? colors.iconOnPrimary : iconColor} />}
      <AppText variant="caption" weight="bold" color={isSelected ? "onPrimary" : "text"}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
