import { SkinnedButton } from "@/src/features/skins/components/SkinnedButton";
import { useSetting } from "@/src/hooks/useSetting";
import { useUpdateSettings } from "@/src/hooks/useUpdateSettings";

import { NAVIGATION_STRINGS } from "../constants/strings";

/** Toggles the voice setting. */
export function MuteButton() {
  const updateSettings = useUpdateSettings();
  const isVoiceOn = useSetting("voice");

  return (
    <SkinnedButton
      icon={isVoiceOn ? "volume-high" : "volume-mute"}
      accessibilityLabel={isVoiceOn ? NAVIGATION_STRINGS.mute : NAVIGATION_STRINGS.unmute}
      isActive={!isVoiceOn}
      onPress={() => updateSettings({ voice: !isVoiceOn })}
    />
  );
}
