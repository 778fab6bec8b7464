import { usePathname } from "expo-router";
import { useEffect } from "react";

import { showToast } from "@/src/components/common/toast";
import { useNavigationController } from "@/src/features/navigation/hooks/useNavigationController";
import { useStore, useStoreSelector } from "@/src/hooks/useStore";
import { useServices } from "@/src/services/ServicesContext";

import { ACHIEVEMENT_STRINGS, JOURNEY_STRINGS } from "../constants/strings";
import { getJourney } from "../data/journey";
import { playAchievementHaptic } from "../utils/playAchievementHaptic";

/** Announces earned achievements, once the app is in the foreground and no navigation is open. */
export function useAchievementToasts(): void {
  const services = useServices();
  const journey = getJourney(services);
  const ids = useStore(journey.unannouncedAchievementIds);
  const isForeground = useStore(services.deviceStatus.isForeground);
  const isNavigating = useStoreSelector(useNavigationController().session, Boolean);
  const isJourneyOpen = usePathname() === "/journey";
  // The first fix earns "countries-1". Alone it waits for Journey, so as not to cover a new user's map.
  const shouldAnnounce = ids.some((id) => id !== "countries-1" || isJourneyOpen);

  useEffect(() => {
    if (!shouldAnnounce || !isForeground || isNavigating) return;
    journey.markAchievementsAnnounced(ids);
    playAchievementHaptic();
    showToast({
      icon: "trophy",
      message:
        ids.length === 1
          ? JOURNEY_STRINGS.achievementEarned
          : JOURNEY_STRINGS.formatAchievementsEarned(ids.length),
      detail: ids.map((id) => ACHIEVEMENT_STRINGS[id].title).join(", "),
    });
  }, [ids, shouldAnnounce, isForeground, isNavigating, journey]);
}
