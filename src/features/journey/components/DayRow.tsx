import { useRouter } from "expo-router";
import { StyleSheet } from "react-native";

import { QuantityText } from "@/src/components/common/QuantityText";
import { Row } from "@/src/components/common/Row";
import { useSetting } from "@/src/hooks/useSetting";
import { formatQuantity, getDistanceQuantity } from "@/src/utils/format";

import { TrackThumbnail } from "./TrackThumbnail";
import { JOURNEY_STRINGS } from "../constants/strings";
import { getCountryName } from "../data/countryNames";
import type { DayKey, JourneyDay } from "../types/journey.types";
import { formatDayTitle } from "../utils/dayLabels";

interface Props {
  day: JourneyDay;
  todayKey: DayKey;
}

export function DayRow({ day: { dayKey, distanceM, routeCount, countryCodes }, todayKey }: Props) {
  const router = useRouter();
  const distance = getDistanceQuantity(distanceM, useSetting("units"));
  const title = formatDayTitle(dayKey, todayKey);
  const details = [
    JOURNEY_STRINGS.formatRouteCount(routeCount),
    countryCodes.map(getCountryName).join(", "),
  ].filter(Boolean);

  return (
    <Row
      leading={<TrackThumbnail key={distanceM} dayKey={dayKey} />}
      title={title}
      caption={details.join(" · ")}
      detail={<QuantityText quantity={distance} variant="section" />}
      hasChevron
      accessibilityLabel={[title, formatQuantity(distance), ...details].join(", ")}
      onPress={() => router.navigate({ pathname: "/journey/day/[dayKey]", params: { dayKey } })}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: 10, paddingVertical: 10 },
});
