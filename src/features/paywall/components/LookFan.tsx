import { Image } from "expo-image";
import { useWindowDimensions, View } from "react-native";

import { RADII } from "@/src/constant/theme";
import { getSkinLibrary } from "@/src/features/skins/catalog/skinLibrary";
import { useSetting } from "@/src/hooks/useSetting";
import { useStore } from "@/src/hooks/useStore";
import { createThemedStyles } from "@/src/hooks/useTheme";
import { useServices } from "@/src/services/ServicesContext";

import { getShowcaseLooks } from "../utils/getShowcaseLooks";

/** The position of each look in the fan, in steps from the center. */
const FAN_OFFSETS = [0, -1, 1, -2, 2];
const CARD_ASPECT_RATIO = 0.7;
const CARD_HEIGHT_RATIO = 0.155;
const MAX_CARD_HEIGHT = 138;

/** Decorative thumbnails of paid looks, with the one that the user chose in front. */
export function LookFan() {
  const styles = useStyles();
  const entries = useStore(getSkinLibrary(useServices()).entries);
  const skins = entries.flatMap(({ installedSkin }) => installedSkin ?? []);
  const looks = getShowcaseLooks(skins, useSetting("activeLookId"));
  const height = Math.min(MAX_CARD_HEIGHT, useWindowDimensions().height * CARD_HEIGHT_RATIO);
  const width = height * CARD_ASPECT_RATIO;

  return (
    <View aria-hidden style={[styles.fan, { height: height * 1.16 }]}>
      {looks.map((look, index) => {
        const offset = FAN_OFFSETS[index];
        const distance = Math.abs(offset);
        const transform = [
          { translateX: offset * width * 0.7 },
          { translateY: distance ** 1.5 * height * 0.07 },
          { rotate: `${offset * 7}deg` },
          { scale: 1 - distance * 0.09 },
        ];
        return (
          <View
            key={look.id}
            style={[styles.card, { width, height, transform, zIndex: 2 - distance }]}
          >
            <Image source={look.loadThumbnail()} style={styles.thumbnail} />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fan: { alignSelf: "stretch", alignItems: "center", pointerEvents: "none" },
  card: {
    position: "absolute",
    padding: 3,
    borderRadius: RADII.button,
    backgroundColor: colors.onNavy,
    boxShadow: "0 8px 18px #00000059",
  },
  thumbnail: { flex: 1, borderRadius: RADII.button - 3 },
}));
