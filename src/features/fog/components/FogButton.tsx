import { SkinnedButton } from "@/src/features/skins/components/SkinnedButton";
import { useUpdateSettings } from "@/src/hooks/useUpdateSettings";

import { FOG_STRINGS } from "../constants/strings";
import { useIsFogAvailable, useIsFogVisible } from "../hooks/useIsFogVisible";

export function FogButton() {
  const isAvailable = useIsFogAvailable();
  const isVisible = useIsFogVisible();
  const updateSettings = useUpdateSettings();

  return (
    <SkinnedButton
      icon={isVisible ? "mdi:weather-fog" : "mdi:cloud-off-outline"}
      accessibilityLabel={FOG_STRINGS.toggle}
      isActive={isVisible}
      isDisabled={!isAvailable}
      onPress={() => updateSettings({ fogEnabled: !isVisible })}
    />
  );
}
