import { REQUIRED_SETTINGS } from '../support/phoneSettings.js';

test('a launch without a required setting throws an error that names it', () => {
  Object.assign(process.env, REQUIRED_SETTINGS, { EXPO_PUBLIC_FIREBASE_APP_ID: '' });

  expect(() => jest.requireActual('../../index.js')).toThrow(
    'Missing in .env: EXPO_PUBLIC_FIREBASE_APP_ID.',
  );
});
