import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Card } from "@/src/components/common/Card";
import { SPACING } from "@/src/constant/theme";

import { TICKET_HEIGHT } from "./PlanTicket";

interface Props {
  illustration: ReactNode;
  title: string;
  message?: string;
}

/** Replaces the two plan tickets, at their height, so that nothing moves when prices arrive. */
export function StatusCard({ illustration, title, message }: Props) {
  return (
    <Card aria-live="polite" style={styles.card}>
      {illustration}
      <View style={styles.text}>
        <AppText variant="section" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="small" color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 2 * TICKET_HEIGHT + SPACING.sm,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
  },
  text: { maxWidth: 300, gap: SPACING.xs },
});
