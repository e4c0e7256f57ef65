import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {createTtsSpeech} from '../../src/services/native/ttsSpeech';
import {flushPromises} from './nativeModules';

jest.mock('react-native-tts', () => {
  require('./nativeModules').installNativeModule('TextToSpeech', [
    'getInitStatus',
    'setDefaultLanguage',
    'setDucking',
    'setIgnoreSilentSwitch',
    'speak',
    'stop',
    'voices',
  ]);
  return jest.requireActual('react-native-tts');
});

const UTTERANCE_ID = '-2078101964';
const OPTIONS = {duckOtherAudio: true};
const nativeModule = NativeModules.TextToSpeech;

function createSpeech({platform = 'android', locale = 'en-US'} = {}) {
  Platform.OS = platform;
  return createTtsSpeech(locale);
}

/** Returns an object whose `state` follows the promise of `speak`. */
async function startUtterance(speech, options = OPTIONS) {
  const utterance = {state: 'pending'};
  speech.speak('Speed up', options).then(
    () => (utterance.state = 'resolved'),
    () => (utterance.state = 'rejected'),
  );
  await flushPromises();
  return utterance;
}

async function emitEvent(eventName, utteranceId = UTTERANCE_ID) {
  DeviceEventEmitter.emit(eventName, {utteranceId});
  await flushPromises();
}

beforeEach(() => {
  jest.resetAllMocks();
  DeviceEventEmitter.removeAllListeners();
  nativeModule.voices.mockResolvedValue([{language: 'en-US'}]);
  nativeModule.speak.mockResolvedValue(UTTERANCE_ID);
  nativeModule.stop.mockResolvedValue(true);
});

describe('isAvailable', () => {
  test('is true with an engine and an English voice', async () => {
    expect(await createSpeech().isAvailable()).toBe(true);
  });

  test('is false without an engine', async () => {
    nativeModule.getInitStatus.mockRejectedValue(
      new Error('No TTS engine installed'),
    );
    expect(await createSpeech().isAvailable()).toBe(false);
  });

  test('is false until the English voice data is installed', async () => {
    nativeModule.setDefaultLanguage.mockRejectedValueOnce(
      new Error('Language data is missing'),
    );
    const speech = createSpeech();
    expect(await speech.isAvailable()).toBe(false);
    expect(await speech.isAvailable()).toBe(true);
  });
});

describe('language selection', () => {
  async function getSelectedLanguage(locale, voices) {
    nativeModule.voices.mockResolvedValue(voices);
    await createSpeech({locale}).isAvailable();
    return nativeModule.setDefaultLanguage.mock.lastCall[0];
  }

  test('prefers the English variant of the locale', async () => {
    const voices = [{language: 'en-US'}, {language: 'en-GB'}];
    expect(await getSelectedLanguage('en-GB', voices)).toBe('en-GB');
  });

  test('selects English in another locale', async () => {
    const voices = [
      {language: 'de-DE'},
      {language: 'en-AU'},
      {language: 'en-US'},
    ];
    expect(await getSelectedLanguage('de-DE', voices)).toBe('en-US');
  });

  test('skips languages without an installed offline voice', async () => {
    const voices = [
      {language: 'en-GB', networkConnectionRequired: true},
      {language: 'en-US', notInstalled: true},
      {language: 'en-IN'},
    ];
    expect(await getSelectedLanguage('en-GB', voices)).toBe('en-IN');
  });

  test('selects en-US when the engine lists no voices', async () => {
    expect(await getSelectedLanguage('en-GB', [])).toBe('en-US');
  });
});

describe('speak', () => {
  test('stays pending while the engine speaks', async () => {
    const utterance = await startUtterance(createSpeech());
    expect(nativeModule.speak).toHaveBeenCalledWith('Speed up', {});
    expect(utterance.state).toBe('pending');
  });

  test.each([
    ['resolved', 'tts-finish'],
    ['resolved', 'tts-cancel'],
    ['rejected', 'tts-error'],
  ])('is %s by %s', async (expectedState, eventName) => {
    const utterance = await startUtterance(createSpeech());
    await emitEvent(eventName);
    expect(utterance.state).toBe(expectedState);
  });

  test('ignores the end of an earlier utterance', async () => {
    const utterance = await startUtterance(createSpeech());
    await emitEvent('tts-cancel', '42');
    expect(utterance.state).toBe('pending');
  });

  test('handles an event that arrives before the utterance ID', async () => {
    let resolveId;
    nativeModule.speak.mockReturnValue(
      new Promise(resolve => (resolveId = resolve)),
    );
    const utterance = await startUtterance(createSpeech());
    await emitEvent('tts-error');
    resolveId(UTTERANCE_ID);
    await flushPromises();
    expect(utterance.state).toBe('rejected');
  });

  test('rejects when audio focus is refused', async () => {
    nativeModule.speak.mockRejectedValue(
      new Error('Android AudioManager error, failed to request audio focus'),
    );
    await expect(createSpeech().speak('Speed up', OPTIONS)).rejects.toThrow(
      'audio focus',
    );
  });

  test('rejects without an engine', async () => {
    nativeModule.getInitStatus.mockRejectedValue(
      new Error('No TTS engine installed'),
    );
    await expect(createSpeech().speak('Speed up', OPTIONS)).rejects.toThrow(
      'No TTS engine',
    );
  });

  test.each([true, false])('sets ducking to %p', async duckOtherAudio => {
    await startUtterance(createSpeech(), {duckOtherAudio});
    expect(nativeModule.setDucking).toHaveBeenCalledWith(duckOtherAudio);
  });

  test('ignores the silent switch on iOS', async () => {
    await startUtterance(createSpeech({platform: 'ios'}));
    expect(nativeModule.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
  });

  test('does not subscribe to tts-error on iOS', () => {
    createSpeech({platform: 'ios'});
    expect(DeviceEventEmitter.listenerCount('tts-error')).toBe(0);
  });
});

describe('stop', () => {
  test('passes the boolean that iOS requires', async () => {
    await createSpeech({platform: 'ios'}).stop();
    expect(nativeModule.stop).toHaveBeenCalledWith(false);
  });

  test('resolves an utterance that never reports its end', async () => {
    const speech = createSpeech();
    const utterance = await startUtterance(speech);
    await speech.stop();
    expect(utterance.state).toBe('resolved');
  });

  test('drops an utterance that is waiting for the engine to initialize', async () => {
    const speech = createSpeech();
    await Promise.all([speech.speak('Speed up', OPTIONS), speech.stop()]);
    await flushPromises();
    expect(nativeModule.speak).not.toHaveBeenCalled();
  });

  test('resolves without an engine', async () => {
    nativeModule.stop.mockRejectedValue(new Error('No TTS engine installed'));
    await expect(createSpeech().stop()).resolves.toBeUndefined();
  });
});
