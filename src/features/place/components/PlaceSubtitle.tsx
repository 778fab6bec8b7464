import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Icon } from "@/src/components/common/Icon";
import { useLastFix } from "@/src/hooks/useLocation";
import { useSetting } from "@/src/hooks/useSetting";
import type { Place } from "@/src/services/types/place.types";
import { formatDistance } from "@/src/utils/format";
import { getDistanceM } from "@/src/utils/geo/spherical";

import { getCategory } from "../constants/categories";
import { PLACE_STRINGS } from "../constants/strings";

interface Props {
  place: Place;
}

/** The category, unless it repeats the name, and the distance, when the position is known. */
export function PlaceSubtitle({ place }: Props) {
  const fix = useLastFix();
  const units = useSetting("units");
  const { icon, label } = getCategory(place.category);
  const hasCategory = label !== place.name;
  if (!hasCategory && !fix) return null;

  return (
    <View style={styles.subtitle}>
      <Icon name={`mdi:${icon}`} size={17} />
      <AppText color="textSecondary" style={styles.text}>
        {hasCategory && (
          <AppText weight="bold" color="primary">
            {label}
          </AppText>
        )}
        {hasCategory && fix && " · "}
        {fix && PLACE_STRINGS.formatDistanceAway(formatDistance(getDistanceM(fix, place), units))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: "row", alignItems: "center", gap: 6 },
  text: { flex: 1 },
});
