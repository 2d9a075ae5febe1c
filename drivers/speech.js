import * as Speech from 'expo-speech';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import { logErrorAs } from '../services/diagnostics/log.js';
import { systemModule } from './systemModule.js';

// Android rejects an utterance of 4,000 characters or more. Splits at whitespace where possible.
const UTTERANCE_PATTERN = /[\s\S]{1,3900}(?=\s|$)|\S{3900}/g;
const ENGINE_TIMEOUT_MS = 3000;

const isAndroid = Platform.OS === 'android';
// Keeps utterances in order, and the audio session from closing under one that is being queued.
const runExclusive = pLimit(1);
let lastUtteranceNumber = 0;

// Android passes the value to `Locale(language)`, which does not parse a region such as 'en-GB'.
const toNativeLanguage = (language) => (isAndroid ? language?.split('-')[0] : language);

/**
 * expo-speech shuts Android's engine down with the activity and never recreates it. `speak` then
 * does nothing and reports no error, while the voice query fails, is empty or never settles.
 */
async function requireEngine() {
  let timerId;
  const voices = await Promise.race([
    Speech.getAvailableVoicesAsync(),
    new Promise((resolve) => (timerId = setTimeout(resolve, ENGINE_TIMEOUT_MS, []))),
  ]).finally(() => clearTimeout(timerId));
  if (voices.length === 0) throw new Error('The text-to-speech engine is unavailable.');
}

// Other audio stays lowered for as long as the iOS audio session is active.
async function releaseAudioSession(utteranceNumber) {
  if (!isAndroid && utteranceNumber === lastUtteranceNumber)
    await systemModule.setSpeechSessionActive(false).catch(logErrorAs('speech-session-failed'));
}

async function speakText(text, { language } = {}) {
  await (isAndroid ? requireEngine() : systemModule.setSpeechSessionActive(true));
  for (const utterance of text.match(UTTERANCE_PATTERN) ?? []) {
    const utteranceNumber = ++lastUtteranceNumber;
    const onDone = () => runExclusive(releaseAudioSession, utteranceNumber);
    Speech.speak(utterance, { language: toNativeLanguage(language), onDone });
  }
}

async function stopSpeech() {
  await Speech.stop();
  await releaseAudioSession(lastUtteranceNumber);
}

export const speech = {
  speakText: (text, options) => runExclusive(speakText, text, options),
  stopSpeech: () => runExclusive(stopSpeech),
};
