import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { SPACING } from "@/src/constant/theme";
import { useIsLargeText } from "@/src/hooks/useIsLargeText";

export const ROW_ARTWORK_SIZE = 84;

interface Props {
  /** A stamp or a badge of `ROW_ARTWORK_SIZE`. Large text moves it above the text. */
  artwork: ReactNode;
  title: string;
  caption: string;
  accessibilityLabel?: string;
  /** Shown under the caption. */
  children?: ReactNode;
}

export function ArtworkRow({ artwork, title, caption, accessibilityLabel, children }: Props) {
  const isStacked = useIsLargeText();

  return (
    <View
      accessible
      aria-label={accessibilityLabel}
      style={[styles.container, !isStacked && styles.row]}
    >
      {artwork}
      <View style={[styles.text, !isStacked && styles.rowText]}>
        <AppText weight="bold">{title}</AppText>
        <AppText variant="small" color="textSecondary">
          {caption}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { columnGap: SPACING.lg, rowGap: SPACING.sm, padding: SPACING.md },
  row: { flexDirection: "row", alignItems: "center" },
  text: { gap: 2, paddingRight: SPACING.xs },
  rowText: { flex: 1 },
});
