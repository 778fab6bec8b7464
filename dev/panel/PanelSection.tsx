import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Button } from "@/src/components/common/Button";
import { SPACING } from "@/src/constant/theme";

import type { DevEnvironment } from "../createDevEnvironment";

export interface SectionProps {
  environment: DevEnvironment;
}

interface Props {
  title: string;
  actions?: { label: string; onPress: () => void; disabled?: boolean }[];
  children?: ReactNode;
}

export function PanelSection({ title, actions = [], children }: Props) {
  return (
    <View style={styles.section}>
      <AppText variant="overline" color="textSecondary" role="heading">
        {title}
      </AppText>
      {children}
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} variant="secondary" size="compact" {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
