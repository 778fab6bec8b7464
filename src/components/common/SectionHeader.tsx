import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { COMMON_STRINGS } from "@/src/constant/strings";
import { SIZES, SPACING } from "@/src/constant/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  title: string;
  /** Shown directly after the title. */
  badge?: ReactNode;
  /** Shown at the end of the row. */
  note?: string;
  onSeeAll?: () => void;
}

export function SectionHeader({ title, badge, note, onSeeAll }: Props) {
  return (
    <View style={styles.header}>
      <View style={styles.titleGroup}>
        <AppText variant="section" role="heading">
          {title}
        </AppText>
        {badge}
      </View>
      {note !== undefined && (
        <AppText variant="small" color="textSecondary" style={styles.note}>
          {note}
        </AppText>
      )}
      {onSeeAll && (
        <Touchable
          aria-label={COMMON_STRINGS.formatSeeAllLabel(title)}
          onPress={onSeeAll}
          style={styles.link}
        >
          <AppText variant="small" weight="bold" color="primary">
            {COMMON_STRINGS.seeAll}
          </AppText>
          <Icon name="chevron-forward" size={16} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  titleGroup: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  note: { paddingVertical: SPACING.xs },
  link: { minHeight: SIZES.touchTarget, flexDirection: "row", alignItems: "center", gap: 2 },
});
