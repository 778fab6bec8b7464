import { StyleSheet, View, type ViewProps } from "react-native";

import { useLocationPermissions } from "@/src/hooks/useLocation";
import { useSetting } from "@/src/hooks/useSetting";
import { useStore } from "@/src/hooks/useStore";

import { FollowingStepTab } from "./FollowingStepTab";
import { ManeuverBanner } from "./ManeuverBanner";
import { NoticeCard } from "./NoticeCard";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useNavigationController } from "../hooks/useNavigationController";
import type { Trip } from "../types/navigation.types";
import { getGuidanceNotice } from "../utils/guidanceNotice";
import { getUpcomingSteps } from "../utils/tripProgress";

interface Props extends Pick<ViewProps, "onLayout"> {
  trip: Trip;
  /** Shows only a short banner, for a sheet that covers most of the screen. */
  isCollapsed: boolean;
}

/** The banner, and below it a notice or the following step. It renders on every fix. */
export function GuidanceHeader({ trip, isCollapsed, onLayout }: Props) {
  const { session: sessionStore, lastPrompt } = useNavigationController();
  const session = useStore(sessionStore);
  const prompt = useStore(lastPrompt);
  const permissions = useLocationPermissions();
  const isVoiceOn = useSetting("voice");
  const notice = session && getGuidanceNotice(session, permissions);

  useAnnouncement(notice?.title, notice?.title ?? null);
  // With `voice` on, the screen reader would duplicate the spoken prompt.
  useAnnouncement(prompt, prompt && !isVoiceOn ? prompt.text : null);

  if (!session) return null;
  const { step, distanceToStepM, followingStep } = getUpcomingSteps(session, trip);
  const destinationName = trip.destination.name;

  return (
    <View onLayout={onLayout} style={styles.header}>
      <ManeuverBanner
        step={step}
        distanceM={distanceToStepM}
        destinationName={destinationName}
        maxLabelLineCount={isCollapsed ? 1 : 3}
      />
      {!isCollapsed && notice && <NoticeCard notice={notice} />}
      {!isCollapsed && !notice && followingStep && (
        <FollowingStepTab step={followingStep} destinationName={destinationName} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { pointerEvents: "box-none" },
});
