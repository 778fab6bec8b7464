import { Image } from "expo-image";
import { StyleSheet, Text, useWindowDimensions, View } from "react-native";

import { Touchable } from "@/src/components/common/Touchable";
import { SPACING } from "@/src/constant/theme";
import { formatBytes } from "@/src/utils/format";

import { DownloadStatus } from "./DownloadStatus";
import { ThumbnailFrame } from "./ThumbnailFrame";
import type { SkinEntry } from "../catalog/skinLibrary.types";
import { SKIN_STRINGS } from "../constants/strings";
import { useLookFont } from "../hooks/useLookFont";

const MAX_NAME_FONT_SIZE = 14;
/** The name band has a fixed height. */
const MAX_NAME_FONT_SCALE = 1.3;
/** Cards are a quarter of the window wide, so names shrink with it. */
const NAME_FONT_SIZE_PER_WINDOW_WIDTH = 0.034;

interface Props {
  entry: SkinEntry;
  isSelected: boolean;
  onPress: () => void;
}

function getAccessibilityLabel({ assetState, name, downloadBytes }: SkinEntry): string {
  switch (assetState) {
    case "notDownloaded":
      return SKIN_STRINGS.formatDownloadLabel(name, formatBytes(downloadBytes));
    case "downloading":
      return SKIN_STRINGS.formatProgressLabel(name);
    case "failed":
      return SKIN_STRINGS.formatRetryLabel(name);
    default:
      return SKIN_STRINGS.formatSkinLabel(name);
  }
}

export function SkinCard({ entry, isSelected, onPress }: Props) {
  const font = useLookFont(entry.installedSkin?.looks[0], "displayFont");
  const { width } = useWindowDimensions();
  const fontSize = Math.min(MAX_NAME_FONT_SIZE, width * NAME_FONT_SIZE_PER_WINDOW_WIDTH);
  const { bannerColor, bannerTextColor } = entry.controls;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={getAccessibilityLabel(entry)}
      onPress={onPress}
    >
      <ThumbnailFrame isSelected={isSelected}>
        <View style={styles.thumbnail}>
          <Image source={entry.loadThumbnail()} style={StyleSheet.absoluteFill} />
          <DownloadStatus entry={entry} />
        </View>
        <View style={[styles.nameBand, { backgroundColor: bannerColor }]}>
          <Text
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
            style={{
              color: bannerTextColor,
              fontFamily: font.family,
              fontSize: fontSize * font.sizeScale,
            }}
          >
            {entry.name}
          </Text>
        </View>
      </ThumbnailFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: "100%", aspectRatio: 1.15 },
  nameBand: {
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
  },
});
