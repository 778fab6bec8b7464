import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import AppIcon from "@/assets/icons/app-icon.svg";
import { AppText } from "@/src/components/common/AppText";
import { RADII, SPACING } from "@/src/constant/theme";
import { useTheme } from "@/src/hooks/useTheme";
import type { WidgetContent } from "@/src/services/types/homeWidget.types";

import { WidgetView } from "./WidgetView";
import { WIDGET_STRINGS } from "../constants/strings";

const WALLPAPER_COLOR = "#3B5587";
const PLACEHOLDER_ICON_COUNT = 3;

interface Props {
  content: WidgetContent;
  isLoading?: boolean;
}

function LabelledItem({ children }: { children: ReactNode }) {
  return (
    <View style={styles.item}>
      {children}
      <AppText variant="caption" color="onNavy" allowFontScaling={false} aria-hidden>
        {WIDGET_STRINGS.appName}
      </AppText>
    </View>
  );
}

/** Both widget sizes on a stylized home screen. */
export function HomeScreenPreview({ content, isLoading = false }: Props) {
  const { colors } = useTheme();

  return (
    <View style={styles.wallpaper}>
      <LabelledItem>
        <WidgetView content={content} size="medium" />
      </LabelledItem>
      <View style={styles.row}>
        <LabelledItem>
          <WidgetView content={content} size="small" />
        </LabelledItem>
        <View style={styles.icons} aria-hidden>
          <View style={styles.iconCell}>
            <View style={styles.icon}>
              <AppIcon width="100%" height="100%" />
            </View>
          </View>
          {Array.from({ length: PLACEHOLDER_ICON_COUNT }, (_, index) => (
            <View key={index} style={styles.iconCell}>
              <View style={[styles.icon, { backgroundColor: colors.navyDivider }]} />
            </View>
          ))}
        </View>
      </View>
      {isLoading && (
        <View aria-live="polite" style={[styles.loading, { backgroundColor: colors.navy }]}>
          <ActivityIndicator color={colors.accent} />
          <AppText weight="bold" color="onNavy">
            {WIDGET_STRINGS.drawingMap}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaper: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.sheet + SPACING.sm,
    backgroundColor: WALLPAPER_COLOR,
    overflow: "hidden",
  },
  item: { alignItems: "center", gap: SPACING.xs },
  row: { flexDirection: "row", gap: SPACING.sm },
  icons: { flex: 1, flexDirection: "row", flexWrap: "wrap" },
  iconCell: { width: "50%", height: 96, alignItems: "center" },
  icon: {
    width: "78%",
    maxWidth: 64,
    aspectRatio: 1,
    borderRadius: RADII.thumbnail,
    overflow: "hidden",
  },
  loading: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
  },
});
