import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { COMMON_STRINGS } from "@/src/constant/strings";
import { SPACING } from "@/src/constant/theme";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface Props {
  title: string;
  /** Shown under the title. */
  children?: ReactNode;
  onClose?: () => void;
}

export function SheetHeader({ title, children, onClose }: Props) {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {children}
      </View>
      {onClose && (
        <IconButton icon="close" accessibilityLabel={COMMON_STRINGS.close} onPress={onClose} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", gap: SPACING.md, paddingLeft: SPACING.xs },
  text: { flex: 1, justifyContent: "center", gap: 2 },
});
