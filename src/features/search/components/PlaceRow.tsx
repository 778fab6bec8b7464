import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Icon } from "@/src/components/common/Icon";
import { IconTile } from "@/src/components/common/IconTile";
import { Touchable } from "@/src/components/common/Touchable";
import { SPACING } from "@/src/constant/theme";
import { getCategory } from "@/src/features/place/constants/categories";
import { useCategoryTints } from "@/src/features/place/hooks/useCategoryTints";
import { useIsLargeText } from "@/src/hooks/useIsLargeText";
import { useSetting } from "@/src/hooks/useSetting";
import { useTheme } from "@/src/hooks/useTheme";
import type { Place } from "@/src/services/types/place.types";
import type { LatLon } from "@/src/types/geo.types";
import { formatDistance } from "@/src/utils/format";
import { getBearingDegrees, getDistanceM } from "@/src/utils/geo/spherical";

import { SEARCH_STRINGS } from "../constants/strings";
import { getListAddress } from "../utils/getListAddress";
import { splitAtMatches } from "../utils/highlightMatches";

const TILE_SIZE = 44;
export const PLACE_ROW_TEXT_INSET = TILE_SIZE + 2 * SPACING.md;

interface Props {
  place: Place;
  queryText: string;
  userPosition: LatLon | null;
  isSaved: boolean;
  onPress: () => void;
}

export function PlaceRow({ place, queryText, userPosition, isSaved, onPress }: Props) {
  const { colors } = useTheme();
  const units = useSetting("units");
  const isLargeText = useIsLargeText();
  const getTint = useCategoryTints();
  const { label, icon, group } = getCategory(place.category);
  const caption = [label !== place.name && label, getListAddress(place, userPosition)]
    .filter(Boolean)
    .join(" · ");
  const distance = userPosition && formatDistance(getDistanceM(userPosition, place), units);
  const segments = splitAtMatches(place.name, queryText);
  const hasMatch = segments.some((segment) => segment.isMatch);

  const distanceView = userPosition && (
    <View style={isLargeText ? styles.stackedDistance : styles.distance}>
      <Icon
        name="mdi:navigation"
        size={15}
        color={colors.outline}
        style={{ transform: [{ rotate: `${getBearingDegrees(userPosition, place)}deg` }] }}
      />
      <AppText variant="small" weight="bold" color="primary">
        {distance}
      </AppText>
    </View>
  );

  return (
    <Touchable
      testID="place-row"
      aria-label={[place.name, caption, distance, isSaved && SEARCH_STRINGS.saved]
        .filter(Boolean)
        .join(", ")}
      onPress={onPress}
      style={styles.row}
    >
      {!isLargeText && <IconTile icon={`mdi:${icon}`} size={TILE_SIZE} {...getTint(group)} />}
      <View style={styles.text}>
        <View style={styles.title}>
          <AppText
            weight={hasMatch ? "medium" : "bold"}

            style={styles.name}
          >
            {segments.map(({ text, isMatch }, index) =>
              isMatch ? (
                <AppText key={index} weight="extraBold" color="primary">
                  {text}
                </AppText>
              ) : (
                text
              ),
            )}
          </AppText>
          {isSaved && <Icon name="bookmark" size={14} />}
        </View>
        {caption !== "" && (
          <AppText variant="small" color="textSecondary">
            {caption}
          </AppText>
        )}
        {isLargeText && distanceView}
      </View>
      {!isLargeText && distanceView}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 14,
  },
  text: { flex: 1, gap: 2 },
  title: { flexDirection: "row", alignItems: "center", gap: 6 },
  name: { flexShrink: 1 },
  distance: { alignItems: "flex-end", gap: 3, paddingRight: SPACING.xs },
  stackedDistance: { flexDirection: "row", alignItems: "center", gap: 6 },
});
