export interface UtteranceOptions {
  /** A BCP 47 tag. `null`, or a language without an installed voice, selects the device's own. */
  language: string | null;
  rate: number;
  /** Aborting stops the voice. There is no pause, because Android has none. */
  signal: AbortSignal;
}

export interface Speech {
  /** Readies the speaker and the engine, and keeps the screen on until `signal` aborts. */
  prepare(signal: AbortSignal): Promise<void>;
  /** Resolves to whether `text` was spoken to its end. Android accepts 4,000 characters at most. */
  speak(text: string, options: UtteranceOptions): Promise<boolean>;
}
