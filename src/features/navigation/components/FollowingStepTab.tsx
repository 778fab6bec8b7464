import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/src/constant/theme";
import { SkinnedCard } from "@/src/features/skins/components/SkinnedCard";
import { SkinnedText } from "@/src/features/skins/components/SkinnedText";
import { useControlTheme } from "@/src/features/skins/hooks/useControlTheme";
import type { Step } from "@/src/services/types/router.types";

import { ManeuverArrow } from "./ManeuverArrow";
import { NAVIGATION_STRINGS } from "../constants/strings";
import { getStepLabel } from "../utils/tripProgress";

/** The banner covers this much of the tab, and with it the tab's top border. */
const OVERLAP = RADII.card;

interface Props {
  step: Step;
  destinationName: string;
}

export function FollowingStepTab({ step, destinationName }: Props) {
  const { textColor } = useControlTheme();

  return (
    <SkinnedCard
      accessible
      aria-label={`${NAVIGATION_STRINGS.then}: ${step.instruction}`}
      style={styles.tab}
    >
      <SkinnedText>{NAVIGATION_STRINGS.then}</SkinnedText>
      <View>
        <ManeuverArrow step={step} size={20} color={textColor} />
      </View>
      <SkinnedText numberOfLines={2} style={styles.label}>
        {getStepLabel(step, destinationName)}
      </SkinnedText>
    </SkinnedCard>
  );
}

const styles = StyleSheet.create({
  tab: {
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    maxWidth: "88%",
    marginTop: -OVERLAP,
    marginLeft: SPACING.lg,
    paddingTop: OVERLAP + SPACING.sm,
    paddingBottom: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADII.thumbnail,
  },
  label: { flexShrink: 1 },
});
