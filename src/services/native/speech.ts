import { setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio";
import * as ExpoSpeech from "expo-speech";
import { Platform } from "react-native";

import type { Speech } from "@/src/services/types/speech.types";
import { createSerialQueue } from "@/src/utils/serialQueue";

// Android passes the value to `Locale(language)`, which does not parse a region.
const LANGUAGE = Platform.select({ ios: "en-GB", default: "en" });

/**
 * expo-speech configures no iOS audio session, so the silent switch and the lock screen would mute
 * it. Other audio stays ducked for as long as the session is active.
 */
async function setAudioSessionActive(isActive: boolean): Promise<void> {
  if (Platform.OS !== "ios") return;
  if (isActive) {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: "duckOthers",
    });
  }
  await setIsAudioActiveAsync(isActive);
}

export function createNativeSpeech(): Speech {
  const enqueueTask = createSerialQueue();
  const pendingUtterances = new Set<symbol>();

  /** A rejection, e.g. of the session during a phone call, must not affect later calls. */
  function enqueueCall(call: () => Promise<void>): void {
    enqueueTask(call).catch(() => undefined);
  }

  function releaseIdleSession(): void {
    enqueueCall(async () => {
      if (pendingUtterances.size === 0) await setAudioSessionActive(false);
    });
  }

  return {
    speakText(text) {
      const utterance = Symbol(text);
      const handleEnd = () => {
        pendingUtterances.delete(utterance);
        releaseIdleSession();
      };
      pendingUtterances.add(utterance);
      enqueueCall(() => setAudioSessionActive(true));
      enqueueCall(async () => {
        if (!pendingUtterances.has(utterance)) return;
        ExpoSpeech.speak(text, {
          language: LANGUAGE,
          onDone: handleEnd,
          onStopped: handleEnd,
          onError: handleEnd,
        });
      });
    },
    stopSpeaking() {
      if (pendingUtterances.size === 0) return;
      pendingUtterances.clear();
      enqueueCall(ExpoSpeech.stop);
      releaseIdleSession();
    },
  };
}
