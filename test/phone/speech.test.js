import { Platform } from 'react-native';

import { speech } from '../../drivers/speech.js';
import { getNativeModule } from './support/nativeModules.js';

const nativeSpeech = getNativeModule('ExpoSpeech');
const listUtterances = () => nativeSpeech.speak.mock.calls.map(([, text]) => text);

beforeEach(() => nativeSpeech.getVoices.mockResolvedValue([{ identifier: 'voice-1' }]));

test('a short text is one utterance', async () => {
  await speech.speakText('A museum, 200 metres to the north.', { language: 'en' });

  expect(listUtterances()).toEqual(['A museum, 200 metres to the north.']);
});

test.each([
  ['with spaces', 'A long story. '.repeat(700)],
  ['without spaces', '城'.repeat(9000)],
])("a long text %s is split below Android's limit with nothing lost", async (_title, text) => {
  await speech.speakText(text, { language: 'en' });

  expect(listUtterances().join('')).toBe(text);
  expect(Math.max(...listUtterances().map(({ length }) => length))).toBeLessThan(4000);
});

test('the language keeps its region only on iOS', async () => {
  await speech.speakText('Hello', { language: 'en-GB' });

  const [, , options] = nativeSpeech.speak.mock.lastCall;
  expect(options.language).toBe(Platform.select({ ios: 'en-GB', android: 'en' }));
});

test('stopSpeech stops the synthesiser', async () => {
  await speech.stopSpeech();

  expect(nativeSpeech.stop).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test.each([
    ['was shut down with the activity', () => Promise.reject(new Error('Unable to get voices'))],
    ['failed to start', async () => []],
  ])('speakText rejects when the engine %s', async (_title, getVoices) => {
    nativeSpeech.getVoices.mockImplementationOnce(getVoices);

    await expect(speech.speakText('Hello')).rejects.toThrow();
  });

  test('speakText rejects when the engine never starts', async () => {
    jest.useFakeTimers();
    nativeSpeech.getVoices.mockReturnValueOnce(new Promise(() => {}));

    const assertion = expect(speech.speakText('Hello')).rejects.toThrow('unavailable');
    await jest.runAllTimersAsync();

    await assertion;
  });
} else {
  const { setSpeechSessionActive } = getNativeModule('CobblehopSystem');

  function finishUtterance(index) {
    const [id] = nativeSpeech.speak.mock.calls[index];
    nativeSpeech.emit('Exponent.speakingDone', { id });
    return new Promise(setImmediate);
  }

  test('the audio session stays active while an utterance is queued', async () => {
    await Promise.all([speech.speakText('Name'), speech.speakText('Story')]);

    await finishUtterance(0);

    expect(setSpeechSessionActive).toHaveBeenLastCalledWith(true);
  });

  test('the audio session is released after the last utterance', async () => {
    await speech.speakText('Hello');

    await finishUtterance(0);

    expect(setSpeechSessionActive.mock.calls).toEqual([[true], [false]]);
  });

  test('speakText rejects when the audio session is refused, as during a call', async () => {
    setSpeechSessionActive.mockRejectedValueOnce(new Error('Insufficient priority'));

    await expect(speech.speakText('Hello')).rejects.toThrow('Insufficient priority');
  });
}
