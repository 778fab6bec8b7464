import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppIcon from "@/assets/icons/app-icon.svg";
import { AppText } from "@/src/components/common/AppText";
import { Button } from "@/src/components/common/Button";
import { IconTile } from "@/src/components/common/IconTile";
import { Row } from "@/src/components/common/Row";
import { showErrorToast } from "@/src/components/common/toast";
import { RADII, SPACING } from "@/src/constant/theme";
import { useLocationPipeline } from "@/src/hooks/useLocation";
import { createThemedStyles, useTheme } from "@/src/hooks/useTheme";
import { useUpdateSettings } from "@/src/hooks/useUpdateSettings";

import { OnboardingHero } from "../components/OnboardingHero";
import { ONBOARDING_STRINGS as STRINGS } from "../constants/strings";

const APP_ICON_SIZE = 80;
const APP_ICON_BORDER_WIDTH = 4;

const HIGHLIGHTS = [
  { icon: "footsteps", title: STRINGS.exploreTitle, caption: STRINGS.exploreCaption },
  { icon: "lock-closed", title: STRINGS.privacyTitle, caption: STRINGS.privacyCaption },
  { icon: "map", title: STRINGS.mapDataTitle, caption: STRINGS.mapDataCaption },
] as const;

/** The root layout replaces this screen with the tabs once `hasCompletedOnboarding` is set. */
export function OnboardingScreen() {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const locationPipeline = useLocationPipeline();
  const updateSettings = useUpdateSettings();
  const [isRequesting, setIsRequesting] = useState(false);

  function completeOnboarding() {
    updateSettings({ hasCompletedOnboarding: true });
  }

  async function requestLocation() {
    setIsRequesting(true);
    try {
      await locationPipeline.requestForegroundPermission();
    } catch {
      showErrorToast(STRINGS.permissionFailed);
    }
    completeOnboarding();
  }

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <OnboardingHero />
        <View style={styles.panel}>
          <View aria-hidden style={styles.appIconFrame}>
            <View style={styles.appIcon}>
              <AppIcon width="100%" height="100%" />
            </View>
          </View>
          <AppText variant="title" color="primary" role="heading" style={styles.title}>
            {STRINGS.title}
          </AppText>
          {HIGHLIGHTS.map(({ icon, title, caption }) => (
            <Row
              key={title}
              leading={<IconTile icon={icon} color={colors.accent} />}
              title={title}
              caption={caption}
              style={styles.highlight}
            />
          ))}
        </View>
      </ScrollView>
      <View style={[styles.actions, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
        <Button
          label={STRINGS.useLocation}
          icon="navigate"
          isLoading={isRequesting}
          onPress={requestLocation}
        />
        <Button
          label={STRINGS.skip}
          variant="plain"
          size="compact"
          disabled={isRequesting}
          onPress={completeOnboarding}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  content: { flexGrow: 1 },
  panel: {
    paddingHorizontal: SPACING.xxl,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  appIconFrame: {
    width: APP_ICON_SIZE,
    height: APP_ICON_SIZE,
    marginTop: -APP_ICON_SIZE / 2,
    marginLeft: -APP_ICON_BORDER_WIDTH,
    padding: APP_ICON_BORDER_WIDTH,
    borderRadius: RADII.card + APP_ICON_BORDER_WIDTH,
    backgroundColor: colors.card,
    boxShadow: shadows.summary,
  },
  appIcon: { flex: 1, borderRadius: RADII.card, overflow: "hidden" },
  title: { marginTop: SPACING.md, marginBottom: SPACING.sm },
  highlight: { paddingHorizontal: 0, paddingVertical: SPACING.xs },
  actions: { gap: SPACING.xs, paddingTop: SPACING.lg, paddingHorizontal: SPACING.xxl },
}));
