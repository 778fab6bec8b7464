export interface Speech {
  /** Queues `text` behind the utterances that are already queued. */
  speakText: (text: string) => void;
  /** Interrupts the current utterance and clears the queue. */
  stopSpeaking: () => void;
}
