import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { useState } from "react";

import { AppText } from "@/src/components/common/AppText";
import { showErrorToast } from "@/src/components/common/toast";

import { PanelSection, type SectionProps } from "./PanelSection";
import { WALKING_SPEED_MPS } from "../journey/createFixesAlong";
import { findMonacoWalk } from "../journey/findMonacoWalk";
import { loadDemoJourney } from "../journey/loadDemoJourney";

const WALK_TIME_SCALE = 40;

export function JourneySection({ environment: { services, clock, location } }: SectionProps) {
  const [clockTime, setClockTime] = useState(clock.getTime);
  const [walkCount, setWalkCount] = useState(0);
  const [isLoadingDemo, setIsLoadingDemo] = useState(false);

  function advanceClock(durationMs: number) {
    clock.advanceTime(durationMs);
    setClockTime(clock.getTime());
  }

  function replayWalk() {
    setWalkCount(walkCount + 1);
    const options = { speedMps: WALKING_SPEED_MPS, timeScale: WALK_TIME_SCALE };
    findMonacoWalk(services.router, walkCount)
      .then((line) => location.travelLine(line, options))
      .catch((error) => showErrorToast(String(error)));
  }

  function loadDemo() {
    setIsLoadingDemo(true);
    loadDemoJourney(services)
      .catch((error) => showErrorToast(String(error)))
      .finally(() => setIsLoadingDemo(false));
  }

  return (
    <PanelSection
      title="Journey"
      actions={[
        { label: "Replay a walk", onPress: replayWalk },
        { label: "Load a demo journey", onPress: loadDemo, disabled: isLoadingDemo },
        { label: "Clock +1 hour", onPress: () => advanceClock(millisecondsInHour) },
        { label: "Clock +1 day", onPress: () => advanceClock(millisecondsInDay) },
      ]}
    >
      <AppText color="textSecondary">Clock: {new Date(clockTime).toLocaleString("en-GB")}</AppText>
    </PanelSection>
  );
}
