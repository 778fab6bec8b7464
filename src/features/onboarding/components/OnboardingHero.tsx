import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { DARK_THEME, RADII, SPACING } from "@/src/constant/theme";
import { MapAttribution } from "@/src/features/map/components/MapAttribution";

const SCRIM_COLOR = DARK_THEME.colors.background;
const SCRIM_FADE_HEIGHT = 40;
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
      <Svg width="100%" height={insets.top + SCRIM_FADE_HEIGHT} style={styles.scrim}>
        <Defs>
          <LinearGradient id="statusBarScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.3" stopColor={SCRIM_COLOR} stopOpacity={0.75} />
            <Stop offset="1" stopColor={SCRIM_COLOR} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
      </Svg>
      <MapAttribution style={styles.attribution} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, marginBottom: -RADII.sheet },
  scrim: { position: "absolute" },
  attribution: { position: "absolute", right: SPACING.md, bottom: RADII.sheet + SPACING.sm },
});
