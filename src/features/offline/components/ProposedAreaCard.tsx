import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Button } from "@/src/components/common/Button";
import { Card } from "@/src/components/common/Card";
import { IconButton } from "@/src/components/common/IconButton";
import { IconTile } from "@/src/components/common/IconTile";
import { SPACING } from "@/src/constant/theme";
import { useIsLargeText } from "@/src/hooks/useIsLargeText";
import { useSetting } from "@/src/hooks/useSetting";
import type { Bounds } from "@/src/types/geo.types";
import { formatArea } from "@/src/utils/format";

import { OFFLINE_STRINGS } from "../constants/strings";
import { getAreaKm2 } from "../utils/regionGeometry";

interface Props {
  bounds: Bounds;
  onAccept: () => void;
  onDismiss: () => void;
}

export function ProposedAreaCard({ bounds, onAccept, onDismiss }: Props) {
  const units = useSetting("units");
  const isLargeText = useIsLargeText();

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {!isLargeText && <IconTile icon="scan" tone="accent" size={48} />}
        <View style={styles.text}>
          <AppText variant="button">{OFFLINE_STRINGS.proposalTitle}</AppText>
          <AppText variant="small" color="textSecondary">
            {OFFLINE_STRINGS.formatProposalMessage(formatArea(getAreaKm2(bounds), units))}
          </AppText>
        </View>
        <IconButton
          icon="close"
          tone="plain"
          accessibilityLabel={OFFLINE_STRINGS.proposalDismiss}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      </View>
      <Button label={OFFLINE_STRINGS.proposalAction} icon="cloud-download" onPress={onAccept} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: 14 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  dismissButton: { marginHorizontal: -SPACING.sm },
});
