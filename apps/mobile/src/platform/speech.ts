export interface Voice {
  /** Valid on this device only: never sync it. */
  id: string;
  name: string;
}

export interface SpeakOptions {
  /** A story's `language`, such as `en`. */
  language: string;
  /** 1 is the voice's normal rate. */
  rate: number;
  /** If absent or no longer installed, the best voice for `language` is used. */
  voiceId?: string;
  /** The word being spoken is `text.slice(start, end)`. Some Android voices never report it. */
  onWord?: (range: { start: number; end: number }) => void;
  signal: AbortSignal;
}

/** Text to speech with on-device voices only, so that no text leaves the device. */
export interface Speech {
  /** Best first. Empty if the device cannot speak `language`. */
  listVoices(language: string): Promise<Voice[]>;
  /**
   * Replaces any current speech. Resolves when it ends, `signal` aborts or the app moves to the background.
   * Rejects if there is no voice for `language`.
   */
  speak(text: string, options: SpeakOptions): Promise<void>;
}
