import { Image } from "expo-image";
import { View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { RADII, SPACING } from "@/src/constant/theme";
import { useActiveLook } from "@/src/features/skins/hooks/useActiveLook";
import { createThemedStyles } from "@/src/hooks/useTheme";

import { ProTicket } from "./ProTicket";
import { SETTINGS_STRINGS } from "../constants/strings";

const THUMBNAIL_SIZE = 52;

/** The active look, and the offer or the state of Pro. */
export function AppSummaryCard() {
  const styles = useStyles();
  const { skin, look } = useActiveLook();

  return (
    <View style={styles.card}>
      <View accessible style={styles.look}>
        <Image source={look.loadThumbnail()} alt="" style={styles.thumbnail} />
        <View style={styles.text}>
          <AppText variant="overline" color="onNavySecondary">
            {SETTINGS_STRINGS.yourMap}
          </AppText>
          <AppText variant="section" color="onNavy">
            {`${skin.name} · ${look.name}`}
          </AppText>
        </View>
      </View>
      <ProTicket />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.sheet,
    backgroundColor: colors.navy,
    boxShadow: shadows.summary,
  },
  look: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.thumbnail },
  text: { flex: 1, gap: 2 },
}));
