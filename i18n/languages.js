import de from './catalogs/de.json' with { type: 'json' };
import es from './catalogs/es.json' with { type: 'json' };

/** The language of the messages in the source, which needs no catalogue. */
export const SOURCE_LANGUAGE = 'en';

/**
 * `name` is the endonym. `voiceLocales` are the locales that phones have a voice for. The first also
 * formats numbers and dates when the device lists no locale of the language.
 */
export const LANGUAGES = {
  en: { name: 'English', voiceLocales: ['en-GB', 'en-US', 'en-AU', 'en-IN'], catalog: {} },
  de: { name: 'Deutsch', voiceLocales: ['de-DE'], catalog: de },
  es: { name: 'Español', voiceLocales: ['es-ES', 'es-MX'], catalog: es },
};
