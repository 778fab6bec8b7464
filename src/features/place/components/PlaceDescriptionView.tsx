import { Image } from "expo-image";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { RADII, SPACING } from "@/src/constant/theme";
import { createThemedStyles } from "@/src/hooks/useTheme";
import type { PlaceDescription } from "@/src/services/types/place.types";

import { PLACE_STRINGS } from "../constants/strings";

const MAX_IMAGE_HEIGHT = 160;
/** Keeps the image from filling the sheet on a short screen. */
const MAX_IMAGE_HEIGHT_RATIO = 0.19;

interface Props extends PlaceDescription {
  placeName: string;
}

/** An image that fails to load is left out, with its credit. */
export function PlaceDescriptionView({ placeName, description, image }: Props) {
  const styles = useStyles();
  const height = Math.min(MAX_IMAGE_HEIGHT, useWindowDimensions().height * MAX_IMAGE_HEIGHT_RATIO);
  const [failedUri, setFailedUri] = useState<string>();

  return (
    <>
      {image && image.uri !== failedUri && (
        <View style={styles.figure}>
          <Image
            accessible
            accessibilityLabel={PLACE_STRINGS.formatImageLabel(placeName)}
            source={{ uri: image.uri }}
            contentFit="cover"
            onError={() => setFailedUri(image.uri)}
            style={[styles.image, { height }]}
          />
          <AppText variant="caption" weight="medium" color="textSecondary" style={styles.text}>
            {PLACE_STRINGS.formatImageCredit(image.author, image.license)}
          </AppText>
        </View>
      )}
      {!!description && <AppText style={styles.text}>{description}</AppText>}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  figure: { gap: 6 },
  image: { borderRadius: RADII.button, backgroundColor: colors.tint },
  text: { marginHorizontal: SPACING.xs },
}));
