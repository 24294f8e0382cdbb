// Hermes has no Intl.PluralRules, so it is removed before the app's modules load.
delete Intl.PluralRules;

test.each([
  ['en', 1, 'cup'],
  ['en', 1.5, 'cups'],
  ['fr', 0, 'tasse'],
  ['fr', 1.5, 'tasse'],
  ['fr', 2, 'tasses'],
])('without native plural rules, %s writes %d as %j', (language, count, expected) => {
  const { i18n } = jest.requireActual('../../src/locales/i18n');

  expect(i18n.getFixedT(language)('units.cup', { count })).toBe(expected);
});
