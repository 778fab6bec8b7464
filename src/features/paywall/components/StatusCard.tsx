import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/src/components/common/Card";
import { IllustratedMessage } from "@/src/components/common/StateViews";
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
    <Card style={styles.card}>
      <IllustratedMessage title={title} message={message}>
        {illustration}
      </IllustratedMessage>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 2 * TICKET_HEIGHT + SPACING.sm, padding: 0 },
});
