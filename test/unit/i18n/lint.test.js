import { describe, it } from 'node:test';

import { RuleTester } from 'eslint';

import { i18nPlugin } from '../../../dev/i18n/eslintPlugin.js';

RuleTester.describe = describe;
RuleTester.it = it;
const tester = new RuleTester({
  languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
});

const expectOneError = (code) => ({ code, errors: 1 });

tester.run('no-bare-text', i18nPlugin.rules['no-bare-text'], {
  valid: [
    `<Button title={t('Sign in')} icon="arrow-back" variant="link" />`,
    `<Text>Cobblehop</Text>`,
    '<Text>{`${distance} · ${duration}`}</Text>',
    `navigation.navigate('Settings')`,
    `const route = { screen: 'Live' }`,
    `if (route.name === 'Live') run()`,
    `throw new Error('The track is damaged.')`,
    `console.warn('Skipped a chunk.')`,
  ],
  invalid: [
    `<Text>or</Text>`,
    `<Button title="Save" />`,
    `<Stat label={isNew ? 'new' : name} />`,
    `const options = [{ title: 'Miles' }]`,
    `showToast('Code copied.')`,
    `const describeState = () => 'Paused'`,
    'const describeCount = (count) => `${count} places`',
    `function Dialog({ dismissTitle = 'OK' }) {}`,
  ].map(expectOneError),
});

tester.run('static-messages', i18nPlugin.rules['static-messages'], {
  valid: [`const getTitle = () => t('Start', { context: 'of a route' })`],
  invalid: [
    `const TITLE = t('Map')`,
    `const getTitle = (title) => t(title)`,
    'const getTitle = (name) => t(`Hello ${name}`)',
    `const getTitle = (context) => t('Start', { context })`,
  ].map(expectOneError),
});
