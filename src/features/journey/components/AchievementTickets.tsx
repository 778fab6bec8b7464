import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Ticket } from "@/src/components/common/Ticket";
import { SPACING } from "@/src/constant/theme";
import { useServices } from "@/src/services/ServicesContext";

import { AchievementBadge } from "./AchievementBadge";
import { ACHIEVEMENT_STRINGS, JOURNEY_STRINGS } from "../constants/strings";
import { getJourney } from "../data/journey";
import { useJourneyOverview } from "../hooks/useJourneyQuery";
import type { AchievementId } from "../types/journey.types";
import { partitionAchievements } from "../utils/achievementDisplay";
import { playAchievementHaptic } from "../utils/playAchievementHaptic";

const TICKET_BADGE_SIZE = 88;

interface Props {
  /** Epoch milliseconds at which the navigation started. */
  startedAt: number;
}

/** Shows the achievements of a trip on the arrival sheet, in place of their toasts. */
export function AchievementTickets({ startedAt }: Props) {
  const [result] = useJourneyOverview();
  if (result.status !== "ready") return null;

  return partitionAchievements(result.value.achievements)
    .earned.filter(({ earnedAt }) => Number(earnedAt) >= startedAt)
    .map(({ id }) => <AchievementTicket key={id} id={id} />);
}

function AchievementTicket({ id }: { id: AchievementId }) {
  const journey = getJourney(useServices());

  useEffect(() => {
    if (!journey.unannouncedAchievementIds.getState().includes(id)) return;
    journey.markAchievementsAnnounced([id]);
    playAchievementHaptic();
  }, [journey, id]);

  return (
    <Ticket
      fill="navy"
      tearLineColor="heatmapMedium"
      stubSide="left"
      stub={<AchievementBadge id={id} isLocked={false} size={TICKET_BADGE_SIZE} />}
    >
      <View accessible style={styles.text}>
        <AppText variant="overline" color="accent">
          {JOURNEY_STRINGS.achievementEarned}
        </AppText>
        <AppText variant="section" color="onNavy">
          {ACHIEVEMENT_STRINGS[id].title}
        </AppText>
        <AppText variant="small" color="onNavySecondary">
          {JOURNEY_STRINGS.addedToJourney}
        </AppText>
      </View>
    </Ticket>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACING.xs },
});
