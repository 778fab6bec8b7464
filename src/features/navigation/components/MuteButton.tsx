import { SkinnedButton } from "@/src/features/skins/components/SkinnedButton";
import { useSetting } from "@/src/hooks/useSetting";
import { useServices } from "@/src/services/ServicesContext";

import { NAVIGATION_STRINGS } from "../constants/strings";

/** Toggles the voice setting. */
export function MuteButton() {
  const { settings } = useServices();
  const isVoiceOn = useSetting("voice");

  return (
    <SkinnedButton
      icon={isVoiceOn ? "volume-high" : "volume-mute"}
      accessibilityLabel={isVoiceOn ? NAVIGATION_STRINGS.mute : NAVIGATION_STRINGS.unmute}
      isActive={!isVoiceOn}
      onPress={() => settings.updateSettings({ voice: !isVoiceOn })}
    />
  );
}
