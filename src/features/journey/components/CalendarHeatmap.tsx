import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect, Text as SvgText } from "react-native-svg";

import { FONT_FAMILIES } from "@/src/constant/theme";
import { useTheme } from "@/src/hooks/useTheme";

import { JOURNEY_STRINGS } from "../constants/strings";
import type { DayKey, JourneyDay } from "../types/journey.types";
import { DAYS_PER_WEEK, getCalendarWeeks } from "../utils/calendarWeeks";

export const HEATMAP_COLORS = [
  "heatmapNone",
  "heatmapLow",
  "heatmapMedium",
  "heatmapHigh",
] as const;

const WEEKDAY_LABEL_WIDTH = 17;
const MONTH_LABEL_HEIGHT = 18;
const MONTH_LABEL_WIDTH = 24;
const MIN_COLUMN_WIDTH = 17.5;
const ROW_HEIGHT = 16;
const CELL_GAP = 3;
const HEIGHT = MONTH_LABEL_HEIGHT + DAYS_PER_WEEK * ROW_HEIGHT;

interface Props {
  days: JourneyDay[];
  todayKey: DayKey;
}

/** One column per week, for as many weeks as fit. */
export function CalendarHeatmap({ days, todayKey }: Props) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const weekCount = Math.max(0, Math.floor((width - WEEKDAY_LABEL_WIDTH) / MIN_COLUMN_WIDTH));
  const weeks = useMemo(
    () => getCalendarWeeks(days, todayKey, weekCount),
    [days, todayKey, weekCount],
  );
  const activeDayCount = weeks
    .flatMap((week) => week.cells)
    .filter((cell) => cell.level > 0).length;
  const columnWidth = (width - WEEKDAY_LABEL_WIDTH) / weekCount;
  const getColumnX = (weekIndex: number) => WEEKDAY_LABEL_WIDTH + weekIndex * columnWidth;
  const getRowY = (dayIndex: number) => MONTH_LABEL_HEIGHT + dayIndex * ROW_HEIGHT;
  const labelProps = {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 11,
    fill: colors.textSecondary,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={JOURNEY_STRINGS.formatCalendarLabel(activeDayCount, weekCount)}
      // A hidden tab reports an empty layout.
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
      }
      style={styles.heatmap}
    >
      <Svg width="100%" height={HEIGHT}>
        {JOURNEY_STRINGS.weekdayInitials.map((initial, dayIndex) => (
          <SvgText
            key={dayIndex}
            x={6}
            y={getRowY(dayIndex) + 11}
            textAnchor="middle"
            {...labelProps}
          >
            {initial}
          </SvgText>
        ))}
        {weeks.map(
          ({ monthLabel }, weekIndex) =>
            monthLabel && (
              <SvgText
                key={weekIndex}
                x={Math.min(getColumnX(weekIndex), width - MONTH_LABEL_WIDTH)}
                y={11}
                {...labelProps}
              >
                {monthLabel}
              </SvgText>
            ),
        )}
        {weeks.flatMap(({ cells }, weekIndex) =>
          cells.map(({ dayKey, level }, dayIndex) => {
            const isToday = dayKey === todayKey;
            return (
              <Rect
                key={dayKey}
                x={getColumnX(weekIndex) + 1}
                y={getRowY(dayIndex)}
                width={columnWidth - CELL_GAP}
                height={ROW_HEIGHT - CELL_GAP}
                rx={4}
                fill={isToday && level > 0 ? colors.accent : colors[HEATMAP_COLORS[level]]}
                stroke={colors.primary}
                strokeWidth={isToday ? 1.5 : 0}
              />
            );
          }),
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  heatmap: { height: HEIGHT },
});
