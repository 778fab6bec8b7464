import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Card } from "@/src/components/common/Card";
import { Icon } from "@/src/components/common/Icon";
import { IconButton } from "@/src/components/common/IconButton";
import { ProgressBar } from "@/src/components/common/ProgressBar";
import type { Tone } from "@/src/components/common/tones";
import { Touchable } from "@/src/components/common/Touchable";
import { type ColorName, SIZES, SPACING } from "@/src/constant/theme";
import { useIsLargeText } from "@/src/hooks/useIsLargeText";
import { useScaledWindowWidth } from "@/src/hooks/useScaledWindowWidth";
import { useTheme } from "@/src/hooks/useTheme";
import type { IconName } from "@/src/types/icon.types";

import { RegionThumbnail } from "./RegionThumbnail";
import { REGION_STRINGS } from "../constants/strings";
import type { Region, RegionState } from "../types/region.types";
import { describeRegion, type RegionAction } from "../utils/describeRegion";

/** Below this width, in multiples of the font scale, the text takes the thumbnail's space. */
const MIN_WIDTH_FOR_THUMBNAIL = 340;

const STATE_STYLES: Record<RegionState["name"], { icon: IconName; color: ColorName }> = {
  queued: { icon: "ellipsis-horizontal-circle", color: "textSecondary" },
  downloading: { icon: "arrow-down-circle", color: "primary" },
  paused: { icon: "pause-circle", color: "textSecondary" },
  ready: { icon: "checkmark-circle", color: "success" },
  outdated: { icon: "time", color: "warning" },
  failed: { icon: "alert-circle", color: "danger" },
};

const ACTION_STYLES: Record<RegionAction, { icon: IconName; tone: Tone }> = {
  pause: { icon: "pause", tone: "tint" },
  resume: { icon: "play", tone: "tint" },
  retry: { icon: "mdi:refresh", tone: "danger" },
  update: { icon: "mdi:update", tone: "warning" },
};

interface Props {
  region: Region;
  state: RegionState;
  now: number;
  onAction: (action: RegionAction) => void;
  onOpenMenu: () => void;
}

export function RegionCard({ region, state, now, onAction, onOpenMenu }: Props) {
  const { colors } = useTheme();
  const scaledWidth = useScaledWindowWidth();
  const isStacked = useIsLargeText();
  const { status, captions, progress, action } = describeRegion(region, state, now);
  const { icon, color } = STATE_STYLES[state.name];

  return (
    <Card style={styles.card} testID="region-card">
      <View style={!isStacked && styles.row}>
        {scaledWidth >= MIN_WIDTH_FOR_THUMBNAIL && <RegionThumbnail paths={region.thumbnail} />}
        <View accessible style={[styles.text, !isStacked && styles.rowText]}>
          <AppText variant="button">{region.name}</AppText>
          <View style={styles.status}>
            <Icon name={icon} size={16} color={colors[color]} />
            <AppText variant="small" weight="bold" color={color} style={styles.statusText}>
              {status}
            </AppText>
          </View>
          {captions.map((caption) => (
            <AppText key={caption} variant="small" color="textSecondary">
              {caption}
            </AppText>
          ))}
        </View>
        <View style={styles.buttons}>
          {action && (
            <IconButton
              {...ACTION_STYLES[action]}
              accessibilityLabel={REGION_STRINGS.actionLabels[action](region.name)}
              onPress={() => onAction(action)}
            />
          )}
          <Touchable
            aria-label={REGION_STRINGS.formatMenuLabel(region.name)}
            onPress={onOpenMenu}
            style={styles.menuButton}
          >
            <Icon name="ellipsis-vertical" size={18} color={colors.textSecondary} />
          </Touchable>
        </View>
      </View>
      {progress !== null && (
        <ProgressBar
          progress={progress}
          color={state.name === "paused" ? "outline" : "primary"}
          accessibilityLabel={REGION_STRINGS.formatProgressLabel(region.name)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: 14 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { gap: 2 },
  rowText: { flex: 1 },
  status: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  statusText: { flexShrink: 1 },
  buttons: {
    flexDirection: "row",
    justifyContent: "flex-end",
    marginLeft: -SPACING.sm,
    marginRight: -SPACING.md,
  },
  menuButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
