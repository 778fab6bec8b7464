import { View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Icon } from "@/src/components/common/Icon";
import { ProgressBar } from "@/src/components/common/ProgressBar";
import { SPACING } from "@/src/constant/theme";
import { createThemedStyles, useTheme } from "@/src/hooks/useTheme";
import { formatBytes } from "@/src/utils/format";

import type { SkinEntry } from "../catalog/skinLibrary.types";
import { SKIN_STRINGS } from "../constants/strings";

/** The text must fit a thumbnail; the card's accessibility label repeats it. */
const MAX_FONT_SCALE = 1.3;

interface Props {
  entry: SkinEntry;
}

/** Covers the thumbnail of a skin that is not downloaded, is downloading or failed to. */
export function DownloadStatus({ entry: { assetState, name, progress, downloadBytes } }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  if (assetState === "bundled" || assetState === "ready") return null;

  const caption = {
    notDownloaded: formatBytes(downloadBytes),
    downloading: `${Math.round(progress * 100)}%`,
    failed: SKIN_STRINGS.retry,
  }[assetState];

  return (
    <View style={styles.scrim}>
      {assetState !== "downloading" && (
        <Icon
          name={assetState === "failed" ? "mdi:refresh" : "cloud-download"}
          size={24}
          color={colors.accent}
        />
      )}
      <AppText
        variant="caption"
        weight="bold"
        color="onNavy"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {caption}
      </AppText>
      {assetState === "downloading" && (
        <View style={styles.progress}>
          <ProgressBar
            progress={progress}
            color="accent"
            accessibilityLabel={SKIN_STRINGS.formatProgressLabel(name)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    backgroundColor: colors.scrim,
  },
  progress: { alignSelf: "stretch", paddingHorizontal: SPACING.sm },
}));
