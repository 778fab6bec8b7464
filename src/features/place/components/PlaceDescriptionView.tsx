import { Image } from "expo-image";
import { useState } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { RADII, SPACING } from "@/src/constant/theme";
import { createThemedStyles } from "@/src/hooks/useTheme";
import type { PlaceDescription } from "@/src/services/types/place.types";

import { PLACE_STRINGS } from "../constants/strings";

const IMAGE_HEIGHT = 160;

interface Props extends PlaceDescription {
  placeName: string;
}

/** An image that fails to load is left out, with its credit. */
export function PlaceDescriptionView({ placeName, description, image }: Props) {
  const styles = useStyles();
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
            style={styles.image}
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
  image: { height: IMAGE_HEIGHT, borderRadius: RADII.button, backgroundColor: colors.tint },
  text: { marginHorizontal: SPACING.xs },
}));
