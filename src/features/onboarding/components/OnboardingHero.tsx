import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { VerticalFade } from "@/src/components/common/VerticalFade";
import { DARK_THEME, RADII, SPACING } from "@/src/constant/theme";
import { MapAttribution } from "@/src/features/map/components/MapAttribution";

const SCRIM_COLOR = DARK_THEME.colors.background;
const SCRIM_FADE_HEIGHT = 40;
const SCRIM_STOPS = [
  { offset: 0.3, opacity: 0.75 },
  { offset: 1, opacity: 0 },
];
const MIN_VISIBLE_HEIGHT = 96;

/** The skin collage. It takes the free height, and extends under the panel's rounded corners. */
export function OnboardingHero() {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.hero, { minHeight: insets.top + MIN_VISIBLE_HEIGHT }]}>
      <Image
        source={require("@/assets/images/onboarding-skins.jpg")}
        contentFit="cover"
        accessible={false}
        alt=""
        style={StyleSheet.absoluteFill}
      />
      <VerticalFade
        edge="top"
        height={insets.top + SCRIM_FADE_HEIGHT}
        color={SCRIM_COLOR}
        stops={SCRIM_STOPS}
      />
      <MapAttribution style={styles.attribution} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, marginBottom: -RADII.sheet },

  attribution: { position: "absolute", right: SPACING.sm, bottom: RADII.sheet + SPACING.sm },
});
