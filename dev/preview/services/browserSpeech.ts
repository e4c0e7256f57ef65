import type {Clock} from '../../../src/services/clock';
import type {Speech} from '../../../src/services/cuePlayers';
import {logCue} from '../state/outputSlice';
import type {PreviewStore} from '../state/previewStore';

const DURATION_PER_CHARACTER_MS = 70;

/**
 * An utterance ends on `clock` and not on the browser's events, so cues keep
 * their timing under a speed-up and in a browser without voices.
 */
export function createBrowserSpeech(store: PreviewStore, clock: Clock): Speech {
  let endUtterance: (() => void) | undefined;

  return {
    isAvailable: async () => !store.getState().settings.isSpeechEngineMissing,
    async speak(text) {
      const {isSpeechEngineMissing, timeScale} = store.getState().settings;
      if (isSpeechEngineMissing) {
        throw new Error('No speech engine is installed');
      }
      store.dispatch(logCue({wallMs: clock.getWallMs(), text}));
      if (timeScale > 1) {
        // The voice speaks in real time and would accumulate a backlog.
        speechSynthesis.cancel();
      }
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = 'en-US';
      speechSynthesis.speak(utterance);
      await new Promise<void>(resolve => {
        endUtterance = resolve;
        clock.setTimeout(resolve, text.length * DURATION_PER_CHARACTER_MS);
      });
    },
    async stop() {
      speechSynthesis.cancel();
      endUtterance?.();
    },
  };
}
