import type {Speech, SpeechOptions} from '../../src/services/cuePlayers';

/**
 * 'end' resolves each utterance at once and 'fail' rejects it. 'manual' waits
 * for `endUtterance`, `failUtterance` or `stop`. 'hang' never settles, even
 * after `stop`. 'unavailable' is a phone without an engine.
 */
export type SpeechMode = 'end' | 'fail' | 'manual' | 'hang' | 'unavailable';

export interface FakeSpeech extends Speech {
  mode: SpeechMode;
  /** The text of every `speak` call, rejected ones included. */
  readonly texts: string[];
  /** The options of every `speak` call, in the order of `texts`. */
  readonly options: SpeechOptions[];
  stopCount: number;
  isDucking: boolean;
  endUtterance(): void;
  failUtterance(): void;
}

export function createFakeSpeech(mode: SpeechMode = 'end'): FakeSpeech {
  let utterance: {resolve(): void; reject(error: Error): void} | undefined;

  const speech: FakeSpeech = {
    mode,
    texts: [],
    options: [],
    stopCount: 0,
    isDucking: false,
    isAvailable: async () => speech.mode !== 'unavailable',
    speak(text, options) {
      speech.texts.push(text);
      speech.options.push(options);
      speech.isDucking = options.duckOtherAudio;
      return new Promise((resolve, reject) => {
        utterance = speech.mode === 'hang' ? undefined : {resolve, reject};
        if (speech.mode === 'end') {
          speech.endUtterance();
        } else if (speech.mode === 'fail' || speech.mode === 'unavailable') {
          speech.failUtterance();
        }
      });
    },
    async stop() {
      speech.stopCount++;
      speech.endUtterance();
    },
    endUtterance() {
      speech.isDucking = false;
      utterance?.resolve();
    },
    failUtterance() {
      speech.isDucking = false;
      utterance?.reject(new Error('The speech engine rejected the utterance'));
    },
  };
  return speech;
}
