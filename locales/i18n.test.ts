test.each([
  [1, '1 cambio está'],
  [2, '2 cambios están']
])('selects the plural form for %i without Intl.PluralRules, as on Hermes', (count, expectedText) => {
  delete Intl.PluralRules;
  const { i18n } = require('./i18n');
  expect(i18n.t('settings:signOut.unsent', { count, lng: 'es' })).toContain(expectedText);
});
