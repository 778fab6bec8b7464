import { useCallback } from "react";
import { View } from "react-native";
import Svg, { Circle, Polyline } from "react-native-svg";

import { Icon } from "@/src/components/common/Icon";
import { RADII } from "@/src/constant/theme";
import { useAsyncResult } from "@/src/hooks/useAsyncResult";
import { createThemedStyles, useTheme } from "@/src/hooks/useTheme";
import { useServices } from "@/src/services/ServicesContext";

import { getJourney } from "../data/journey";
import type { DayKey } from "../types/journey.types";
import { projectOutline } from "../utils/projectOutline";

const TILE_SIZE = 48;
const TRACK_SIZE = 30;

interface Props {
  dayKey: DayKey;
}

/** Loads the day's outline once. Change its `key` to load it again. */
export function TrackThumbnail({ dayKey }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const journey = getJourney(useServices());
  const [result] = useAsyncResult(
    useCallback(
      async () => projectOutline(await journey.getDayOutline(dayKey), TRACK_SIZE),
      [journey, dayKey],
    ),
  );
  const segments = result.status === "ready" ? result.value : [];
  const start = segments.at(0)?.at(0);
  const end = segments.at(-1)?.at(-1);

  if (!start || !end) {
    return (
      <View style={styles.tile}>{result.status !== "loading" && <Icon name="footsteps" />}</View>
    );
  }

  return (
    <View aria-hidden style={styles.tile}>
      <Svg
        width={TILE_SIZE}
        height={TILE_SIZE}
        viewBox={`${-TILE_SIZE / 2} ${-TILE_SIZE / 2} ${TILE_SIZE} ${TILE_SIZE}`}
      >
        {segments.map((points, index) => (
          <Polyline
            key={index}
            points={points.map(([x, y]) => `${x.toFixed(1)},${y.toFixed(1)}`).join(" ")}
            fill="none"
            stroke={colors.inkBlue}
            strokeWidth={2.2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
        <Circle cx={start[0]} cy={start[1]} r={2.5} fill={colors.inkBlue} />
        <Circle
          cx={end[0]}
          cy={end[1]}
          r={3.4}
          fill={colors.accent}
          stroke={colors.navy}
          strokeWidth={1.4}
        />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.tint,
  },
}));
