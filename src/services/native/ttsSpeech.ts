import {Platform} from 'react-native';
import Tts, {type TtsEvent, type Voice} from 'react-native-tts';
import type {Speech, SpeechOptions} from '../cuePlayers';

const DEFAULT_LANGUAGE = 'en-US';

interface Utterance {
  /** Set when the text is sent. The engine can end it before this resolves. */
  id?: Promise<TtsEvent['utteranceId'] | void>;
  resolve(): void;
  reject(error: unknown): void;
}

/**
 * Prefers `locale` among the English languages that have an offline voice.
 * Android's `voices` can be incomplete, so no match is not a failure.
 */
function selectLanguage(voices: Voice[], locale: string): string {
  const languages = voices
    .filter(voice => !voice.networkConnectionRequired && !voice.notInstalled)
    .map(voice => voice.language)
    .filter(language => language.startsWith('en'));
  return (
    [locale, DEFAULT_LANGUAGE].find(language => languages.includes(language)) ??
    languages[0] ??
    DEFAULT_LANGUAGE
  );
}

export function createTtsSpeech(locale: string): Speech {
  let isConfigured = false;
  let activeUtterance: Utterance | null = null;

  async function configureEngine(): Promise<void> {
    if (isConfigured) {
      return;
    }
    await Tts.getInitStatus();
    // Selects the playback category, which iOS also requires under a locked screen.
    await Tts.setIgnoreSilentSwitch('ignore');
    await Tts.setDefaultLanguage(selectLanguage(await Tts.voices(), locale));
    isConfigured = true;
  }

  async function sendUtterance(
    utterance: Utterance,
    text: string,
    {duckOtherAudio}: SpeechOptions,
  ): Promise<void> {
    await configureEngine();
    await Tts.setDucking(duckOtherAudio);
    if (utterance === activeUtterance) {
      // `speak` returns a promise, although its type says otherwise.
      utterance.id = Promise.resolve(Tts.speak(text)).catch(utterance.reject);
    }
  }

  function addEndListener(
    eventName: string,
    settle: (utterance: Utterance) => void,
  ): void {
    Tts.addListener(eventName, async ({utteranceId}: TtsEvent) => {
      const utterance = activeUtterance;
      if (utterance && (await utterance.id) === utteranceId) {
        settle(utterance);
      }
    });
  }

  addEndListener('tts-finish', utterance => utterance.resolve());
  addEndListener('tts-cancel', utterance => utterance.resolve());
  // On iOS, subscribing to this event is an error.
  if (Platform.OS === 'android') {
    addEndListener('tts-error', utterance =>
      utterance.reject(new Error('The speech engine emitted tts-error')),
    );
  }

  return {
    isAvailable: () =>
      configureEngine().then(
        () => true,
        () => false,
      ),
    speak: (text, options) =>
      new Promise((resolve, reject) => {
        activeUtterance = {resolve, reject};
        sendUtterance(activeUtterance, text, options).catch(reject);
      }),
    async stop() {
      activeUtterance?.resolve();
      activeUtterance = null;
      // Rejects only without an engine, where there is nothing to stop.
      await Tts.stop(false).catch(() => undefined);
    },
  };
}
