import { Platform } from 'react-native';

import { speech } from '../../drivers/speech.js';
import { getNativeModule } from './support/nativeModules.js';

const nativeSpeech = getNativeModule('ExpoSpeech');
const listUtterances = () => nativeSpeech.speak.mock.calls.map(([, text]) => text);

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

test('only Android can speak in the background', () => {
  expect(speech.canSpeakInBackground).toBe(Platform.select({ ios: false, android: true }));
});

test('stopSpeech stops the synthesiser', async () => {
  await speech.stopSpeech();

  expect(nativeSpeech.stop).toHaveBeenCalledTimes(1);
});
