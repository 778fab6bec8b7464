import { usePathname } from "expo-router";
import { useEffect, useRef } from "react";

import { showToast } from "@/src/components/common/toast";
import { useStore } from "@/src/hooks/useStore";
import { useServices } from "@/src/services/ServicesContext";

import { JOURNEY_STRINGS } from "../constants/strings";
import { getRecordingFailure } from "../recording/recorder";

/** Shows one toast per run of failed writes, once the app is in the foreground. */
export function useRecordingFailureToast(): void {
  const services = useServices();
  const hasFailed = useStore(getRecordingFailure(services));
  const isForeground = useStore(services.deviceStatus.isForeground);
  // Journey shows the same text in `RecordingNotice`.
  const isJourneyOpen = usePathname() === "/journey";
  const wasShown = useRef(false);

  useEffect(() => {
    if (!hasFailed) wasShown.current = false;
    if (!hasFailed || !isForeground || wasShown.current) return;
    wasShown.current = true;
    if (isJourneyOpen) return;
    showToast({
      icon: "alert-circle",
      message: JOURNEY_STRINGS.recordingFailedTitle,
      detail: JOURNEY_STRINGS.recordingFailedMessage,
    });
  }, [hasFailed, isForeground, isJourneyOpen]);
}
