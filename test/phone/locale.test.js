import { getLocales } from 'expo-localization';

import { locale } from '../../drivers/locale.js';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test('lists each locale in order, with miles for US and UK measures', () => {
  getLocales.mockReturnValue([
    { languageCode: 'es', regionCode: 'US', measurementSystem: 'us' },
    { languageCode: 'en', regionCode: 'GB', measurementSystem: 'uk' },
    { languageCode: 'de', regionCode: null, measurementSystem: 'metric' },
  ]);

  expect(locale.listLocales()).toEqual([
    { language: 'es', region: 'US', usesMiles: true },
    { language: 'en', region: 'GB', usesMiles: true },
    { language: 'de', region: null, usesMiles: false },
  ]);
});
