import { StyleSheet } from "react-native";

import { SkinnedText } from "@/src/features/skins/components/SkinnedText";
import { useControlTheme } from "@/src/features/skins/hooks/useControlTheme";
import { useSetting } from "@/src/hooks/useSetting";
import type { Step } from "@/src/services/types/router.types";
import { formatQuantity, getDistanceQuantity } from "@/src/utils/format";

import { BannerCard } from "./BannerCard";
import { ManeuverArrow } from "./ManeuverArrow";
import { NAVIGATION_STRINGS } from "../constants/strings";
import { useIsCompact } from "../hooks/useIsCompact";
import { getStepLabel } from "../utils/tripProgress";

const REGULAR_SIZES = { tile: 80, arrow: 56, distance: 44, label: 21 };
const COMPACT_SIZES = { tile: 64, arrow: 46, distance: 34, label: 17 };

interface Props {
  step: Step;
  distanceM: number;
  destinationName: string;
  maxLabelLineCount: number;
}

export function ManeuverBanner({ step, distanceM, destinationName, maxLabelLineCount }: Props) {
  const { bannerTextColor } = useControlTheme();
  const sizes = useIsCompact() ? COMPACT_SIZES : REGULAR_SIZES;
  const distance = getDistanceQuantity(distanceM, useSetting("units"));
  const isNow = distance.value === "0";

  return (
    <BannerCard
      testID="maneuver-banner"
      accessibilityLabel={
        isNow
          ? step.instruction
          : NAVIGATION_STRINGS.formatManeuverLabel(formatQuantity(distance), step.instruction)
      }
      tileSize={sizes.tile}
      renderIcon={(color) => <ManeuverArrow step={step} size={sizes.arrow} color={color} />}
    >
      <SkinnedText
        size={sizes.distance}
        color={bannerTextColor}
        numberOfLines={1}
        adjustsFontSizeToFit

        style={styles.distance}
      >
        {isNow ? NAVIGATION_STRINGS.now : distance.value}
        <SkinnedText size={sizes.label} color={bannerTextColor} style={styles.unit}>
          {!isNow && ` ${distance.unit}`}
        </SkinnedText>
      </SkinnedText>
      <SkinnedText size={sizes.label} color={bannerTextColor} numberOfLines={maxLabelLineCount}>
        {getStepLabel(step, destinationName)}
      </SkinnedText>
    </BannerCard>
  );
}

const styles = StyleSheet.create({
  distance: { marginBottom: -8, fontVariant: ["tabular-nums"] },
  // Android applies a nested line height to the whole line, which would clip the digits.
  unit: { lineHeight: undefined },
});
