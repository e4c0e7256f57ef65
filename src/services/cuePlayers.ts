export interface SpeechOptions {
  duckOtherAudio: boolean;
}

export interface Speech {
  /** Resolves to false when the phone has no usable engine. Never rejects. */
  isAvailable(): Promise<boolean>;
  /**
   * Resolves when the utterance ends or is cancelled, and rejects when it is
   * refused or fails. It may never settle. Send one utterance at a time.
   */
  speak(text: string, options: SpeechOptions): Promise<void>;
  /** Cancels the current utterance and releases ducking. Never rejects. */
  stop(): Promise<void>;
}

export interface Vibrator {
  vibrate(pulseCount: number): void;
}
