import { FALLBACK_LANGUAGE, LANGUAGES } from '../../src/constants/language.constant';
import { THEMES } from '../../src/constants/theme.constant';
import { readJson, readText } from './support/file.support';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';

const { light, dark } = THEMES;

/** Lists the light color of a color set and, if it has one, the dark color. */
function listIosColors(targetName, colorName) {
  const { colors } = readJson(
    `ios/${targetName}/Assets.xcassets/${colorName}.colorset/Contents.json`,
  );
  return colors
    .map(({ color }) => color.components)
    .map(({ red, green, blue }) => `#${red}${green}${blue}`.replaceAll('0x', ''));
}

test.each([
  ['panel', 'card', 'Card'],
  ['onPanel', 'card_text', 'CardText'],
  ['onPanelMuted', 'card_caption', 'CardCaption'],
  ['proteinOnPanel', 'protein', 'Protein'],
  ['fiberOnPanel', 'fiber', 'Fiber'],
])("both widgets use the theme's color %s", (token, androidName, iosName) => {
  const expected = light.colors[token];

  expect(readText(`${RESOURCE_DIRECTORY}/values/colors.xml`)).toContain(
    `"${androidName}">${expected}<`,
  );
  expect(listIosColors('LupiniWidget', iosName)).toEqual([expected]);
});

test("both launch screens have the theme's page colors", () => {
  expect(readText(`${RESOURCE_DIRECTORY}/values/colors.xml`)).toContain(
    `"page">${light.colors.page}<`,
  );
  expect(readText(`${RESOURCE_DIRECTORY}/values-night/colors.xml`)).toContain(
    `"page">${dark.colors.page}<`,
  );
  expect(listIosColors('Lupini', 'Page')).toEqual([light.colors.page, dark.colors.page]);
});

describe.each(LANGUAGES)('in %s both widget previews', language => {
  const { nutrients, widget } = readJson(`src/locales/${language}.json`);
  const androidDirectory = language === FALLBACK_LANGUAGE ? 'values' : `values-${language}`;

  test.each([
    ['widget_title', widget.title],
    ['widget_protein', nutrients.protein.name],
    ['widget_fiber', nutrients.fiber.name],
  ])("use the app's word for %s", (key, expected) => {
    expect(readText(`${RESOURCE_DIRECTORY}/${androidDirectory}/strings.xml`)).toContain(
      `"${key}">${expected}<`,
    );
    expect(readText(`ios/LupiniWidget/${language}.lproj/Localizable.strings`)).toContain(
      `"${key}" = "${expected}";`,
    );
  });
});
