import { Image } from "expo-image";
import { StyleSheet, Text, View } from "react-native";

import { Touchable } from "@/src/components/common/Touchable";
import { SPACING } from "@/src/constant/theme";
import { formatBytes } from "@/src/utils/format";

import { DownloadStatus } from "./DownloadStatus";
import { ThumbnailFrame } from "./ThumbnailFrame";
import type { SkinEntry } from "../catalog/skinLibrary.types";
import { SKIN_STRINGS } from "../constants/strings";
import { useLookFont } from "../hooks/useLookFont";

const NAME_FONT_SIZE = 14;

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
            style={{
              color: bannerTextColor,
              fontFamily: font.family,
              fontSize: NAME_FONT_SIZE * font.sizeScale,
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
