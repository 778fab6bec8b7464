import type { Services } from "@/src/services/types/services.types";

import type { Prompt } from "../types/guidance.types";

/** Returns a function that speaks prompts while the voice setting is on. */
export function createPromptSpeaker({ settings, speech }: Pick<Services, "settings" | "speech">) {
  settings.subscribe(() => {
    if (!settings.getState().voice) speech.stopSpeaking();
  });

  return function speakPrompts(prompts: readonly Prompt[]): void {
    if (!settings.getState().voice) return;
    // A batch can yield several prompts, and those before an interrupting one are stale.
    const interruptionIndex = prompts.findLastIndex((prompt) => prompt.interrupts);
    if (interruptionIndex >= 0) speech.stopSpeaking();
    for (const prompt of prompts.slice(Math.max(0, interruptionIndex))) {
      speech.speakText(prompt.text);
    }
  };
}
