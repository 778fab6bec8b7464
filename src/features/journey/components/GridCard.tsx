import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/src/components/common/Card";
import { SPACING } from "@/src/constant/theme";

import { GRID_CARD_PADDING } from "../hooks/useGridMetrics";

interface Props {
  /** Cells sized by `useGridMetrics`. */
  children: ReactNode;
}

export function GridCard({ children }: Props) {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: SPACING.md,
    padding: GRID_CARD_PADDING,
    paddingVertical: SPACING.lg,
  },
});
