import { StyleSheet, View } from "react-native";

import { Touchable } from "@/src/components/common/Touchable";
import { RADII, SPACING } from "@/src/constant/theme";
import { ROUTE_PREVIEW_STRINGS } from "@/src/features/routing/constants/strings";
import { SkinnedCard } from "@/src/features/skins/components/SkinnedCard";
import { SkinnedText } from "@/src/features/skins/components/SkinnedText";
import { useControlTheme } from "@/src/features/skins/hooks/useControlTheme";
import { useScaledWindowWidth } from "@/src/hooks/useScaledWindowWidth";
import { useSetting } from "@/src/hooks/useSetting";
import { useStoreSelector } from "@/src/hooks/useStore";
import { useServices } from "@/src/services/ServicesContext";
import { formatDistance, formatDuration, roundToMinutes } from "@/src/utils/format";
import { formatClockTime } from "@/src/utils/formatClockTime";

import { TripFigure } from "./TripFigure";
import { NAVIGATION_STRINGS } from "../constants/strings";
import { getRemainingDurationS } from "../guidance/measuredRoute";
import { useNavigationController } from "../hooks/useNavigationController";
import type { Trip } from "../types/navigation.types";

export const TRIP_BAR_HEIGHT = 78;
const MS_PER_MINUTE = 60_000;
/** In multiples of the font scale. A narrower bar puts the figures on two lines. */
const MIN_COLUMNS_WINDOW_WIDTH = 370;

interface Props {
  trip: Trip;
}

/** It selects rounded values, so that a fix renders it only when a figure changes. */
export function TripBar({ trip }: Props) {
  const { clock } = useServices();
  const { session, endNavigation } = useNavigationController();
  const theme = useControlTheme();
  const units = useSetting("units");
  const scaledWidth = useScaledWindowWidth();
  const distanceLeft = useStoreSelector(session, (current) =>
    formatDistance(trip.line.lengthM - (current?.progressM ?? 0), units),
  );
  const minutesLeft = useStoreSelector(session, (current) =>
    roundToMinutes(getRemainingDurationS(trip, current?.progressM ?? 0)),
  );
  // The session changes at least once a second, which keeps this minute current.
  const currentMinute = useStoreSelector(session, () =>
    Math.floor(clock.getTime() / MS_PER_MINUTE),
  );

  const duration = formatDuration(minutesLeft * 60);
  const arrivalTime = formatClockTime((currentMinute + minutesLeft) * MS_PER_MINUTE);
  const fitsInColumns = minutesLeft < 60 && scaledWidth >= MIN_COLUMNS_WINDOW_WIDTH;

  return (
    <SkinnedCard testID="trip-bar" style={styles.bar}>
      {fitsInColumns ? (
        <>
          <TripFigure isHighlighted value={duration} caption={NAVIGATION_STRINGS.timeLeft} />
          <TripFigure value={distanceLeft} caption={NAVIGATION_STRINGS.distanceLeft} />
          <TripFigure value={arrivalTime} caption={NAVIGATION_STRINGS.arrivalTime} />
        </>
      ) : (
        <View
          accessible
          aria-label={NAVIGATION_STRINGS.formatTripLabel(duration, distanceLeft, arrivalTime)}
          style={styles.lines}
        >
          <SkinnedText size={21}>{duration}</SkinnedText>
          <SkinnedText size={14} numberOfLines={1} adjustsFontSizeToFit>
            {ROUTE_PREVIEW_STRINGS.formatSummary(distanceLeft, arrivalTime)}
          </SkinnedText>
        </View>
      )}
      <Touchable
        aria-label={NAVIGATION_STRINGS.endLabel}
        onPress={endNavigation}
        style={[
          styles.endButton,
          fitsInColumns && styles.wideEndButton,
          {
            backgroundColor: theme.endButtonColor,
            borderColor: theme.borderColor,
            borderWidth: theme.borderWidth,
          },
        ]}
      >
        <SkinnedText font="display" size={19} color={theme.endButtonTextColor}>
          {NAVIGATION_STRINGS.end}
        </SkinnedText>
      </Touchable>
    </SkinnedCard>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    minHeight: TRIP_BAR_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: TRIP_BAR_HEIGHT / 2,
  },
  lines: { flex: 1, paddingLeft: SPACING.md },
  endButton: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
  wideEndButton: { minWidth: 80 },
});
