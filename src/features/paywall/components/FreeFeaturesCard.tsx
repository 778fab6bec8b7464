import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Card } from "@/src/components/common/Card";
import { IconTile } from "@/src/components/common/IconTile";
import { SPACING } from "@/src/constant/theme";

import { FREE_FEATURES, PAYWALL_STRINGS } from "../constants/strings";

const MIN_FEATURE_WIDTH = 140;

export function FreeFeaturesCard() {
  const { fontScale } = useWindowDimensions();

  return (
    <Card style={styles.card}>
      <AppText weight="bold" role="heading">
        {PAYWALL_STRINGS.freeTitle}
      </AppText>
      <View style={styles.grid}>
        {FREE_FEATURES.map(({ icon, label }) => (
          <View key={label} style={[styles.feature, { flexBasis: MIN_FEATURE_WIDTH * fontScale }]}>
            <IconTile icon={icon} tone="success" />
            <AppText variant="small" style={styles.label}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  feature: { flexGrow: 1, flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 10 },
  label: { flex: 1 },
});
