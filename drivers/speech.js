import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

// Android rejects an utterance of 4,000 characters or more. Splits at whitespace where possible.
const UTTERANCE_PATTERN = /[\s\S]{1,3900}(?=\s|$)|\S{3900}/g;

// Android passes the value to `Locale(language)`, which does not parse a region such as 'en-GB'.
const toNativeLanguage = (language) =>
  Platform.OS === 'android' ? language?.split('-')[0] : language;

export const speech = {
  // iOS requires the `audio` background mode, which the app does not declare.
  canSpeakInBackground: Platform.OS === 'android',

  async speakText(text, { language } = {}) {
    for (const utterance of text.match(UTTERANCE_PATTERN) ?? []) {
      // With its own audio session, iOS ducks other audio and restores it afterwards.
      Speech.speak(utterance, {
        language: toNativeLanguage(language),
        useApplicationAudioSession: false,
      });
    }
  },
  stopSpeech: () => Speech.stop(),
};
