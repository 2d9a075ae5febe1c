import { localeStore, setLanguage } from '../../i18n/index.js';
import { LANGUAGES, SOURCE_LANGUAGE } from '../../i18n/languages.js';
import { logErrorAs } from '../diagnostics/log.js';
import { createPersistedStore } from './persistedStore.js';
import { createDeviceStorage } from './scopedStorage.js';

/**
 * Keeps the interface in the `override` of the returned store, or else in the first supported
 * language of the device. The override belongs to the device, since it applies before sign-in.
 */
export async function createLanguageSetting({ drivers, uiEvents }) {
  const { storage } = createDeviceStorage(drivers);
  const store = await createPersistedStore({ storage, uiEvents }, 'language', { override: null });

  function applyLanguage() {
    const locales = drivers.locale.listLocales();
    const candidates = [store.getState().override, ...locales.map((locale) => locale.language)];
    const language = candidates.find((code) => code in LANGUAGES) ?? SOURCE_LANGUAGE;
    const region = locales.find((locale) => locale.language === language)?.region;
    setLanguage(language, region ? `${language}-${region}` : undefined);
  }

  const updateChannels = () =>
    drivers.notifications.updateChannels().catch(logErrorAs('channel-update-failed'));

  applyLanguage();
  updateChannels();
  store.subscribe(applyLanguage);
  // Android keeps the process when the system's language changes.
  drivers.appState.onActiveChange(applyLanguage);
  localeStore.subscribe(updateChannels);
  return store;
}
