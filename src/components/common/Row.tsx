import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { SIZES, SPACING } from "@/src/constant/theme";
import { useIsLargeText } from "@/src/hooks/useIsLargeText";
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
  /** Decorative: large text takes its space. */
  leading?: ReactNode;
  /** A value or a wide control after the text, which large text moves under it. */
  detail?: ReactNode;
  /** A small control that stays at the end of the row. */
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
  detail,
  trailing,
  hasChevron = false,
  onPress,
  disabled,
  accessibilityLabel,
  style,
  testID,
}: Props) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const containerProps = { "aria-label": accessibilityLabel, style: [styles.row, style], testID };

  const content = (
    <>
      {!isLargeText && (icon ? <IconTile icon={icon} /> : leading)}
      <View style={styles.text}>
        <AppText weight="bold">{title}</AppText>
        {!!caption && (
          <AppText variant="small" color="textSecondary">
            {caption}
          </AppText>
        )}
        {isLargeText && detail}
      </View>
      {!isLargeText && detail}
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
