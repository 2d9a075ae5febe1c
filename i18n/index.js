// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { IntlMessageFormat } from 'intl-messageformat';
import { createStore } from 'zustand/vanilla';

import { LANGUAGES, SOURCE_LANGUAGE } from './languages.js';

const getDefaultLocale = (language) => LANGUAGES[language].voiceLocales[0];

/** `language` is a key of LANGUAGES. `locale` is the BCP 47 tag for numbers and dates. */
export const localeStore = createStore(() => ({
  language: SOURCE_LANGUAGE,
  locale: getDefaultLocale(SOURCE_LANGUAGE),
}));

export const getLanguage = () => localeStore.getState().language;
export const getLocale = () => localeStore.getState().locale;

export const getVoiceLocale = () =>
  LANGUAGES[getLanguage()].voiceLocales.includes(getLocale())
    ? getLocale()
    : getDefaultLocale(getLanguage());

export function setLanguage(language, locale = getDefaultLocale(language)) {
  if (locale !== getLocale()) localeStore.setState({ language, locale });
}

const formatsByKey = new Map();
localeStore.subscribe(() => formatsByKey.clear());

export const getMessageKey = (message, context) => (context ? `${message} [${context}]` : message);

/**
 * Translates an English ICU `message`, which must be a string literal. `values.context`, also a
 * literal, separates two meanings of one English text.
 */
export function t(message, values) {
  const key = getMessageKey(message, values?.context);
  const pattern = LANGUAGES[getLanguage()].catalog[key] ?? message;
  if (!values) return pattern;
  if (!formatsByKey.has(key)) formatsByKey.set(key, new IntlMessageFormat(pattern, getLocale()));
  return formatsByKey.get(key).format(values);
}
