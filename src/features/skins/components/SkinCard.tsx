import { Image } from "expo-image";
import { StyleSheet, Text, View } from "react-native";

import { Touchable } from "@/src/components/common/Touchable";
import { SPACING } from "@/src/constant/theme";

import { ThumbnailFrame } from "./ThumbnailFrame";
import { SKIN_STRINGS } from "../constants/strings";
import { useLookControlTheme } from "../hooks/useControlTheme";
import type { BundledSkin } from "../types/skin.types";

const NAME_FONT_SIZE = 14;

interface Props {
  skin: BundledSkin;
  isSelected: boolean;
  onPress: () => void;
}

export function SkinCard({ skin, isSelected, onPress }: Props) {
  const [defaultLook] = skin.looks;
  const { bannerColor, bannerTextColor, displayFont } = useLookControlTheme(defaultLook);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={SKIN_STRINGS.getSkinLabel(skin.name)}
      onPress={onPress}
    >
      <ThumbnailFrame isSelected={isSelected}>
        <Image source={defaultLook.loadThumbnail()} style={styles.thumbnail} />
        <View style={[styles.nameBand, { backgroundColor: bannerColor }]}>
          <Text
            numberOfLines={1}
            adjustsFontSizeToFit
            style={{
              color: bannerTextColor,
              fontFamily: displayFont.family,
              fontSize: NAME_FONT_SIZE * displayFont.sizeScale,
            }}
          >
            {skin.name}
          </Text>
        </View>
      </ThumbnailFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: "100%", aspectRatio: 1.04 },
  nameBand: {
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
  },
});
