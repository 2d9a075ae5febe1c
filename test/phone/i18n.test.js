test('formats plurals on an engine that lacks the same Intl constructors as Hermes', () => {
  const { PluralRules, Locale } = Intl;
  delete Intl.PluralRules;
  delete Intl.Locale;
  try {
    const { t } = require('../../i18n/index.js');
    const formatStops = (count) => t('{count, plural, one {# stop} other {# stops}}', { count });
    expect([1, 1200].map(formatStops)).toEqual(['1 stop', '1,200 stops']);
  } finally {
    Object.assign(Intl, { PluralRules, Locale });
  }
});
