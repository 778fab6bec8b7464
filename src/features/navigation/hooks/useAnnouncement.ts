import { useEffect, useEffectEvent } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader say the current `text`, unless it is null, whenever `subject` changes. */
export function useAnnouncement(subject: unknown, text: string | null): void {
  const announceText = useEffectEvent(() => {
    if (text !== null) AccessibilityInfo.announceForAccessibility(text);
  });

  useEffect(() => announceText(), [subject]);
}
