export interface Speech {
  /** Queues `text` behind the utterances that are already queued. */
  speak: (text: string) => void;
  /** Interrupts the current utterance and clears the queue. */
  stop: () => void;
}
