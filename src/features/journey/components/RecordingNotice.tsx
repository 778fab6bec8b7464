import { Banner } from "@/src/components/common/Banner";
import { useLocationPermissions } from "@/src/hooks/useLocation";
import { useRequestLocationAccess } from "@/src/hooks/useRequestLocationAccess";
import { useSetting } from "@/src/hooks/useSetting";
import { useStore } from "@/src/hooks/useStore";
import { useUpdateSettings } from "@/src/hooks/useUpdateSettings";
import { useServices } from "@/src/services/ServicesContext";

import { JOURNEY_STRINGS } from "../constants/strings";
import { getRecordingFailure } from "../recording/recorder";

/** Says why nothing is being recorded, and renders nothing while recording works. */
export function RecordingNotice() {
  const permissions = useLocationPermissions();
  const requestLocationAccess = useRequestLocationAccess();
  const isRecordingOn = useSetting("recordJourney");
  const updateSettings = useUpdateSettings();
  const hasFailed = useStore(getRecordingFailure(useServices()));

  if (!isRecordingOn) {
    return (
      <Banner
        icon="pause-circle"
        title={JOURNEY_STRINGS.recordingOffTitle}
        message={JOURNEY_STRINGS.recordingOffMessage}
        action={{
          label: JOURNEY_STRINGS.turnOn,
          onPress: () => updateSettings({ recordJourney: true }),
        }}
      />
    );
  }

  if (hasFailed) {
    return (
      <Banner
        icon="alert-circle"
        title={JOURNEY_STRINGS.recordingFailedTitle}
        message={JOURNEY_STRINGS.recordingFailedMessage}
      />
    );
  }

  const isGranted = permissions?.foreground === "granted";
  if (!permissions || (isGranted && permissions.isPrecise)) return null;

  return (
    <Banner
      icon="mdi:map-marker-off"
      title={isGranted ? JOURNEY_STRINGS.approximateTitle : JOURNEY_STRINGS.locationOffTitle}
      message={JOURNEY_STRINGS.locationOffMessage}
      action={{ label: JOURNEY_STRINGS.turnOn, onPress: requestLocationAccess }}
    />
  );
}
