import de from './catalogs/de.json' with { type: 'json' };
import es from './catalogs/es.json' with { type: 'json' };

/** The language of the messages in the source, which needs no catalogue. */
export const SOURCE_LANGUAGE = 'en';

/** `name` is the endonym. `defaultLocale` applies when the device lists no locale of the language. */
export const LANGUAGES = {
  en: { name: 'English', defaultLocale: 'en-GB', catalog: {} },
  de: { name: 'Deutsch', defaultLocale: 'de-DE', catalog: de },
  es: { name: 'Español', defaultLocale: 'es-ES', catalog: es },
};
