import { getLanguage, t } from '../../i18n/index.js';
import { SOURCE_LANGUAGE } from '../../i18n/languages.js';

/** The texts that the native apps pass to `translate`, by their English. Undefined in English. */
export function getWatchTranslations() {
  if (getLanguage() === SOURCE_LANGUAGE) return undefined;
  return {
    'Finding your phone': t('Finding your phone'),
    Finish: t('Finish'),
    'Keep exploring': t('Keep exploring'),
    'Keep your phone close. It does the recording.': t(
      'Keep your phone close. It does the recording.',
    ),
    'Nearby · north is up': t('Nearby · north is up'),
    'No undiscovered places nearby.': t('No undiscovered places nearby.'),
    OK: t('OK'),
    Pause: t('Pause'),
    Paused: t('Paused'),
    'Phone out of reach': t('Phone out of reach'),
    'Ready to explore?': t('Ready to explore?'),
    Resume: t('Resume'),
    Riding: t('Riding'),
    'Sign in to Cobblehop on your phone.': t('Sign in to Cobblehop on your phone.'),
    'Start ride': t('Start ride'),
    'Start walk': t('Start walk'),
    'Update Cobblehop on your phone and your watch.': t(
      'Update Cobblehop on your phone and your watch.',
    ),
    Walking: t('Walking'),
  };
}
