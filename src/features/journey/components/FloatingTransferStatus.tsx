import { Card } from "@/src/components/common/Card";
import { SPACING } from "@/src/constant/theme";
import { useTabBarLayout } from "@/src/hooks/useTabBarLayout";
import { createThemedStyles } from "@/src/hooks/useTheme";

import { TransferStatus } from "./TransferStatus";
import type { TransferControls } from "../hooks/useTransfer";

interface Props {
  transfer: TransferControls;
}

/** Floats above the tab bar, so it stays in view when an import lengthens the screen. */
export function FloatingTransferStatus({ transfer }: Props) {
  const styles = useStyles();
  const { clearance } = useTabBarLayout();
  if (transfer.state.status === "idle") return null;

  return (
    <Card style={[styles.card, { bottom: clearance + SPACING.sm }]}>
      <TransferStatus state={transfer.state} onDismiss={transfer.dismissTransfer} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    position: "absolute",
    left: SPACING.screenMargin,
    right: SPACING.screenMargin,
    padding: SPACING.sm,
    borderWidth: 1.5,
    borderColor: colors.outline,
    boxShadow: shadows.summary,
  },
}));
