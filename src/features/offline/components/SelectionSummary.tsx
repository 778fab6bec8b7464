import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Icon } from "@/src/components/common/Icon";
import { QuantityText } from "@/src/components/common/QuantityText";
import { SPACING, TYPOGRAPHY } from "@/src/constant/theme";
import { useIsLargeText } from "@/src/hooks/useIsLargeText";
import { useSetting } from "@/src/hooks/useSetting";
import { useTheme } from "@/src/hooks/useTheme";
import type { Bounds } from "@/src/types/geo.types";
import { formatArea, formatBytes, getBytesQuantity } from "@/src/utils/format";

import { MAX_REGION_AREA_KM2, MAX_REGION_SIZE, MIN_FREE_SPACE } from "../constants/limits";
import { SELECTOR_STRINGS } from "../constants/strings";
import type { SizeEstimate } from "../hooks/useSizeEstimate";
import { getAreaKm2 } from "../utils/regionGeometry";
import { getTotalSize, type SelectionProblem } from "../utils/regionRules";

const SIZE_LIMIT_TEXT = `${MAX_REGION_SIZE / 1e9} GB`;

interface Props {
  bounds: Bounds;
  estimate: SizeEstimate;
  problem: SelectionProblem | null;
  freeSpace: number;
}

export function SelectionSummary({ bounds, estimate, problem, freeSpace }: Props) {
  const { colors } = useTheme();
  const units = useSetting("units");
  const isStacked = useIsLargeText();
  const align = isStacked ? "left" : "right";
  const areaLimitText = formatArea(MAX_REGION_AREA_KM2, units);
  const totalSize =
    estimate.status === "ready" && estimate.size.hasMapData ? getTotalSize(estimate.size) : null;
  const statusColor = problem ? "danger" : "success";

  function getNote(): string {
    const { problems } = SELECTOR_STRINGS;
    if (problem === "areaTooLarge") return problems.formatAreaTooLarge(areaLimitText);
    if (problem === "sizeTooLarge") return problems.formatSizeTooLarge(SIZE_LIMIT_TEXT);
    if (problem === "outsideMapData") return problems.outsideMapData;
    if (problem === "noRoom") {
      return problems.formatNoRoom(formatBytes(MIN_FREE_SPACE + (totalSize ?? 0) - freeSpace));
    }
    if (estimate.status === "offline") return SELECTOR_STRINGS.sizeUnavailable;
    if (estimate.status === "failed") return SELECTOR_STRINGS.hostUnavailable;
    return SELECTOR_STRINGS.formatLimits(areaLimitText, SIZE_LIMIT_TEXT);
  }

  return (
    <View style={styles.summary}>
      <AppText variant="overline" color="textSecondary">
        {SELECTOR_STRINGS.estimatedSize}
      </AppText>
      <View style={!isStacked && styles.row}>
        <View style={styles.size} testID="estimated-size">
          {estimate.status === "loading" ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <QuantityText
              variant="statistic"
              unitColor="primary"
              quantity={
                totalSize === null
                  ? { value: SELECTOR_STRINGS.unknownSize, unit: "" }
                  : getBytesQuantity(totalSize)
              }
            />
          )}
        </View>
        <View style={!isStacked && styles.details}>
          <View style={styles.area}>
            <Icon
              name={problem ? "alert-circle" : "checkmark-circle"}
              size={16}
              color={colors[statusColor]}
            />
            <AppText weight="bold" color={statusColor} align={align} style={styles.areaText}>
              {SELECTOR_STRINGS.formatSelectedArea(formatArea(getAreaKm2(bounds), units))}
            </AppText>
          </View>
          <AppText
            aria-live="polite"
            variant="small"
            align={align}
            weight={problem ? "bold" : undefined}
            color={problem || estimate.status === "failed" ? "danger" : "textSecondary"}
          >
            {getNote()}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.xs },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  size: {
    minHeight: TYPOGRAPHY.statistic.lineHeight,
    alignItems: "flex-start",
    justifyContent: "center",
  },
  details: { flex: 1, alignItems: "flex-end" },
  area: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, maxWidth: "100%" },
  areaText: { flexShrink: 1 },
});
