import { getLocales } from 'expo-localization';

export const locale = {
  listLocales: () =>
    getLocales().map(({ languageCode, regionCode, measurementSystem }) => ({
      language: languageCode,
      region: regionCode,
      usesMiles: measurementSystem === 'us' || measurementSystem === 'uk',
    })),
};
