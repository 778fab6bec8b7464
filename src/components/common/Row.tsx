import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { SIZES, SPACING } from "@/src/constant/theme";
import { useTheme } from "@/src/hooks/useTheme";
import type { IconName } from "@/src/types/icon.types";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { Touchable } from "./Touchable";

interface Props {
  title: ReactNode;
  caption?: string;
  /** Shorthand for a navy `IconTile` as `leading`. */
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Row({
  title,
  caption,
  icon,
  leading,
  trailing,
  hasChevron = false,
  onPress,
  disabled,
  accessibilityLabel,
  style,
  testID,
}: Props) {
  const { colors } = useTheme();
  const containerProps = { "aria-label": accessibilityLabel, style: [styles.row, style], testID };

  const content = (
    <>
      {icon ? <IconTile icon={icon} /> : leading}
      <View style={styles.text}>
        <AppText weight="bold">{title}</AppText>
        {!!caption && (
          <AppText variant="small" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color={colors.textSecondary} />}
    </>
  );

  if (!onPress) return <View {...containerProps}>{content}</View>;
  return (
    <Touchable onPress={onPress} disabled={disabled} {...containerProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
  },
  text: { flex: 1 },
});
