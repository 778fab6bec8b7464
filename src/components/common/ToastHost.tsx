import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import Animated, { FadeInUp, FadeOutUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SIZES, SPACING } from "@/src/constant/theme";
import { useIsLargeText } from "@/src/hooks/useIsLargeText";
import { useStoreSelector } from "@/src/hooks/useStore";
import { createThemedStyles, useTheme } from "@/src/hooks/useTheme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { dismissToast, toastQueue } from "./toast";

const TOAST_DURATION_MS = 3500;

/** Shows the toasts that `showToast` queues, one at a time. Touches pass through them. */
export function ToastHost() {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const toast = useStoreSelector(toastQueue, (queue) => queue.at(0));
  const announcement = [toast?.message, toast?.detail].filter(Boolean).join(". ");

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(announcement);
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, announcement]);

  return (
    <View style={[styles.host, { top: insets.top + SPACING.sm }]}>
      {toast && (
        <Animated.View
          key={announcement}
          entering={FadeInUp}
          exiting={FadeOutUp}
          role="alert"
          style={styles.toast}
        >
          {!isLargeText && (
            <Icon name={toast.icon ?? "checkmark-circle"} size={24} color={colors.accent} />
          )}
          <View style={styles.text}>
            <AppText weight="bold" color="onNavy">
              {toast.message}
            </AppText>
            {toast.detail !== undefined && (
              <AppText variant="small" color="onNavySecondary">
                {toast.detail}
              </AppText>
            )}
          </View>
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  host: {
    position: "absolute",
    left: SPACING.screenMargin,
    right: SPACING.screenMargin,
    pointerEvents: "none",
  },
  toast: {
    minHeight: SIZES.button,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    // Separates the toast from a navy card beneath it.
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.navy,
    boxShadow: shadows.summary,
  },
  text: { flex: 1 },
}));
