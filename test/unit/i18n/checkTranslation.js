import { IntlMessageFormat } from 'intl-messageformat';

const SAMPLE_COUNTS = Array.from({ length: 200 }, (_, count) => count);

/** Every placeholder in an ICU syntax tree, at any depth. Types 0 and 7 are text and `#`. */
const flattenPlaceholders = (elements) =>
  elements
    .filter(({ type }) => type !== 0 && type !== 7)
    .flatMap((element) => [
      element,
      ...flattenPlaceholders(
        element.children ?? Object.values(element.options ?? {}).flatMap(({ value }) => value),
      ),
    ]);

const listPlaceholders = (message) =>
  flattenPlaceholders(new IntlMessageFormat(message, 'en').getAst());

const listNames = (placeholders) =>
  [...new Set(placeholders.map(({ value }) => value))].sort().join(', ');

const listPluralNames = (placeholders) =>
  placeholders.filter(({ pluralType }) => pluralType === 'cardinal').map(({ value }) => value);

const listSelectCases = (placeholders) =>
  placeholders
    .filter(({ options, pluralType }) => options && !pluralType)
    .flatMap(({ value, options }) => Object.keys(options).map((option) => `${value}=${option}`));

function checkPluralForms({ value, options, pluralType }, language) {
  const rules = new Intl.PluralRules(language, { type: pluralType });
  const { pluralCategories } = rules.resolvedOptions();
  const openCounts = SAMPLE_COUNTS.filter((count) => !options[`=${count}`]);
  const requiredForms = [...new Set(openCounts.map((count) => rules.select(count)))];
  return [
    ...requiredForms
      .filter((form) => !options[form])
      .map((form) => `{${value}} lacks the form "${form}"`),
    ...Object.keys(options)
      .filter((form) => !form.startsWith('=') && !pluralCategories.includes(form))
      .map((form) => `{${value}} has the unknown form "${form}"`),
  ];
}

/** The mismatches between an English `message` and its `translation`. Throws on invalid ICU. */
export function checkTranslation(message, translation, language) {
  const expected = listPlaceholders(message);
  const actual = listPlaceholders(translation);
  if (listNames(actual) !== listNames(expected))
    return [`has {${listNames(actual)}} in place of {${listNames(expected)}}`];

  const listMissing = (listItems) =>
    listItems(expected).filter((item) => !listItems(actual).includes(item));
  return [
    ...listMissing(listPluralNames).map((name) => `{${name}} is not a plural`),
    ...listMissing(listSelectCases).map((selectCase) => `lacks the case ${selectCase}`),
    ...actual
      .filter(({ pluralType }) => pluralType)
      .flatMap((plural) => checkPluralForms(plural, language)),
  ];
}
