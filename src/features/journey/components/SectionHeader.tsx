import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Icon } from "@/src/components/common/Icon";
import { Touchable } from "@/src/components/common/Touchable";
import { SIZES, SPACING } from "@/src/constant/theme";

import { JOURNEY_STRINGS } from "../constants/strings";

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
        <AppText variant="small" color="textSecondary" align="right" style={styles.note}>
          {note}
        </AppText>
      )}
      {onSeeAll && (
        <Touchable
          aria-label={JOURNEY_STRINGS.seeAllLabel(title)}
          onPress={onSeeAll}
          style={styles.link}
        >
          <AppText variant="small" weight="bold" color="primary">
            {JOURNEY_STRINGS.seeAll}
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
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  titleGroup: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
  note: { maxWidth: "50%" },
  link: { minHeight: SIZES.touchTarget, flexDirection: "row", alignItems: "center", gap: 2 },
});
