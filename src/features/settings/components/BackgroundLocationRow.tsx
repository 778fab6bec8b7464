import { Row } from "@/src/components/common/Row";
import { showErrorToast } from "@/src/components/common/toast";
import { COMMON_STRINGS } from "@/src/constant/strings";
import { useLocationPermissions, useLocationPipeline } from "@/src/hooks/useLocation";
import { useRequestLocationAccess } from "@/src/hooks/useRequestLocationAccess";
import { useUpdateSettings } from "@/src/hooks/useUpdateSettings";
import type { LocationPermissions } from "@/src/services/types/location.types";

import { SETTINGS_STRINGS } from "../constants/strings";

function getCaption(permissions: LocationPermissions | null): string {
  if (permissions?.foreground !== "granted") return SETTINGS_STRINGS.locationOff;
  return permissions.background === "granted"
    ? SETTINGS_STRINGS.backgroundLocationOn
    : SETTINGS_STRINGS.backgroundLocationOff;
}

/** The system prompts once; after that, only system settings can change the permission. */
export function BackgroundLocationRow() {
  const pipeline = useLocationPipeline();
  const permissions = useLocationPermissions();
  const requestLocationAccess = useRequestLocationAccess();
  const updateSettings = useUpdateSettings();

  function handlePress() {
    if (permissions?.foreground === "granted" && permissions.background === "undetermined") {
      updateSettings({ hasAskedBackgroundLocation: true });
      pipeline
        .requestBackgroundPermission()
        .catch(() => showErrorToast(COMMON_STRINGS.systemSettingsUnavailable));
    } else {
      requestLocationAccess();
    }
  }

  return (
    <Row
      icon="navigate"
      title={SETTINGS_STRINGS.backgroundLocation}
      caption={getCaption(permissions)}
      hasChevron
      onPress={handlePress}
    />
  );
}
