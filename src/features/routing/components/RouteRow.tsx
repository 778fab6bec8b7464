import { addMinutes } from "date-fns/addMinutes";
import { View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { QuantityText } from "@/src/components/common/QuantityText";
import { Tag } from "@/src/components/common/Tag";
import { Touchable } from "@/src/components/common/Touchable";
import { RADII, SPACING } from "@/src/constant/theme";
import { useIsLargeText } from "@/src/hooks/useIsLargeText";
import { useScaledWindowWidth } from "@/src/hooks/useScaledWindowWidth";
import { useSetting } from "@/src/hooks/useSetting";
import { createThemedStyles } from "@/src/hooks/useTheme";
import type { Route } from "@/src/services/types/router.types";
import {
  formatDistance,
  formatDuration,
  getDurationQuantities,
  roundToMinutes,
} from "@/src/utils/format";
import { formatClockTime } from "@/src/utils/formatClockTime";

import { ROUTE_PREVIEW_STRINGS } from "../constants/strings";
import type { RouteComparison } from "../utils/routeSummary";

/** Below this width, in points at the default text size, the comparison is only spoken. */
const MIN_COMPARISON_WINDOW_WIDTH = 370;

interface Props {
  route: Route;
  /** Epoch milliseconds. */
  departureTime: number;
  viaStreet?: string;
  comparison?: RouteComparison;
  isSelected: boolean;
  onPress: () => void;
}

export function RouteRow({
  route,
  departureTime,
  viaStreet,
  comparison,
  isSelected,
  onPress,
}: Props) {
  const styles = useStyles();
  const units = useSetting("units");
  const scaledWidth = useScaledWindowWidth();
  const isLargeText = useIsLargeText();
  const summary = ROUTE_PREVIEW_STRINGS.formatSummary(
    formatDistance(route.distanceM, units),
    formatClockTime(addMinutes(departureTime, roundToMinutes(route.durationS)).getTime()),
  );
  const via = viaStreet && ROUTE_PREVIEW_STRINGS.formatVia(viaStreet);
  const visibleComparison = scaledWidth >= MIN_COMPARISON_WINDOW_WIDTH ? comparison : undefined;

  const duration = (
    <QuantityText
      quantity={getDurationQuantities(route.durationS)}
      color={isSelected ? "primary" : "text"}
    />
  );

  return (
    <Touchable
      testID="route-row"
      role="radio"
      aria-checked={isSelected}
      aria-label={[formatDuration(route.durationS), summary, via, comparison?.label]
        .filter(Boolean)
        .join(", ")}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <View style={[styles.marker, isSelected && styles.selectedMarker]} />
      {!isLargeText && <View style={styles.duration}>{duration}</View>}
      <View style={styles.text}>
        {isLargeText && duration}
        <AppText variant="small" weight="bold">
          {summary}
        </AppText>
        {!!via && (
          <AppText variant="small" color="textSecondary">
            {via}
          </AppText>
        )}
      </View>
      {visibleComparison?.isHighlighted === true && <Tag label={visibleComparison.label} />}
      {visibleComparison?.isHighlighted === false && (
        <AppText variant="small" weight="semiBold" color="textSecondary">
          {visibleComparison.label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 58,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: RADII.button,
  },
  selectedRow: { borderColor: colors.primary, backgroundColor: `${colors.accent}1F` },
  marker: { width: 5, height: 30, borderRadius: 3, backgroundColor: colors.illustrationDark },
  selectedMarker: { backgroundColor: colors.primary },
  duration: { minWidth: 60 },
  text: { flex: 1, gap: 1 },
}));
