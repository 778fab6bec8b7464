import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Card } from "@/src/components/common/Card";
import { Icon } from "@/src/components/common/Icon";
import { Touchable } from "@/src/components/common/Touchable";
import { SIZES, SPACING } from "@/src/constant/theme";
import type { IconName } from "@/src/types/icon.types";

interface Props {
  title: string;
  note?: string;
  action?: { label: string; accessibilityLabel: string; icon?: IconName; onPress: () => void };
  children: ReactNode;
}

/** A card of rows under a heading with an optional note and action. */
export function ListSection({ title, note, action, children }: Props) {
  return (
    <View>
      <View style={styles.header}>
        <View aria-live="polite" style={styles.heading}>
          <AppText variant="overline" color="textSecondary" role="heading">
            {title}
          </AppText>
          {note !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {note}
            </AppText>
          )}
        </View>
        {action && (
          <Touchable
            aria-label={action.accessibilityLabel}
            onPress={action.onPress}
            style={styles.action}
          >
            {action.icon && <Icon name={action.icon} size={16} />}
            <AppText variant="small" weight="bold" color="primary">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
  },
  heading: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 10,
  },
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 6,
    paddingLeft: SPACING.md,
  },
  card: { padding: 0, paddingVertical: 2 },
});
