import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { Icon } from "@/src/components/common/Icon";
import { Touchable } from "@/src/components/common/Touchable";
import { RADII, SIZES, SPACING } from "@/src/constant/theme";
import { useMainMap } from "@/src/features/map/hooks/useMainMap";
import { SkinnedText } from "@/src/features/skins/components/SkinnedText";
import { getSurfaceStyle, useControlTheme } from "@/src/features/skins/hooks/useControlTheme";

import { OFFLINE_STRINGS } from "../constants/strings";
import { useIsViewUnavailable } from "../hooks/useIsViewUnavailable";
import { createAreaParam } from "../utils/areaParam";

/** Floats over the main map while its view cannot load, and proposes that view as a region. */
export function OfflineChip() {
  const theme = useControlTheme();
  const { viewport } = useMainMap();
  if (!useIsViewUnavailable()) return null;

  function proposeArea() {
    router.navigate({
      pathname: "/offline",
      params: { area: createAreaParam(viewport.getState()) },
    });
  }

  return (
    <Touchable
      aria-live="polite"
      onPress={proposeArea}
      style={[styles.chip, getSurfaceStyle(theme), { backgroundColor: theme.warningColor }]}
    >
      <Icon name="cloud-offline" size={18} color={theme.warningTextColor} />
      <SkinnedText size={14} color={theme.warningTextColor} style={styles.label}>
        {OFFLINE_STRINGS.chip}
      </SkinnedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZES.touchTarget,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sheet,
  },
  label: { flexShrink: 1 },
});
