import { hex as getContrastRatio } from 'wcag-contrast';
import { PLUS_THEMES, THEMES } from '../../src/constants/theme.constant';
import { getEffectiveTheme } from '../../src/rules/theme.rule';

/** WCAG 2.2, success criteria 1.4.3 and 1.4.11. */
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const SURFACE_TEXT_TOKENS = ['text', 'muted', 'primary', 'protein', 'fiber', 'kcal', 'danger'];

const PANEL_TEXT_TOKENS = [
  'onPanel',
  'onPanelMuted',
  'panelAction',
  'proteinOnPanel',
  'fiberOnPanel',
  'kcalOnPanel',
];

const TEXT_TOKENS_BY_BACKGROUND = {
  page: [...SURFACE_TEXT_TOKENS, 'onTint'],
  card: [...SURFACE_TEXT_TOKENS, 'onTint'],
  field: SURFACE_TEXT_TOKENS,
  tint: ['text', 'muted', 'primary', 'onTint', 'protein', 'fiber'],
  rule: ['text'],
  primary: ['onPrimary'],
  danger: ['onDanger'],
  dangerTint: ['text', 'muted', 'danger'],
  panel: PANEL_TEXT_TOKENS,
  panelTile: PANEL_TEXT_TOKENS,
  panelAction: ['onPanelAction'],
  panelTint: ['onPanelAction'],
  protein: ['card'],
  proteinSoft: ['text'],
  proteinTint: ['text', 'muted', 'protein'],
  fiber: ['card'],
  fiberSoft: ['text'],
  fiberTint: ['text', 'muted', 'fiber'],
  kcalTint: ['muted', 'kcal'],
};

const BORDER_TOKENS_BY_BACKGROUND = { page: ['fieldBorder'], card: ['fieldBorder'] };

const NON_TEXT_TOKENS = [
  'accent',
  'cardBorder',
  'fieldBorder',
  'outline',
  'panelLine',
  'scrim',
  'shadow',
  'strongShadow',
];

function listFailingPairs(colors, tokensByBackground, minRatio) {
  return Object.entries(tokensByBackground)
    .flatMap(([background, tokens]) =>
      tokens.map(foreground => ({
        foreground,
        background,
        ratio: getContrastRatio(colors[foreground], colors[background]),
      })),
    )
    .filter(({ ratio }) => ratio < minRatio);
}

describe.each(Object.entries(THEMES))('in the %s theme', (_name, { colors, hues }) => {
  test('all text has a contrast of 4.5:1 with its background', () => {
    expect(listFailingPairs(colors, TEXT_TOKENS_BY_BACKGROUND, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  test('the border of a field has a contrast of 3:1', () => {
    expect(listFailingPairs(colors, BORDER_TOKENS_BY_BACKGROUND, MIN_GRAPHIC_CONTRAST)).toEqual([]);
  });

  test('each food icon has a contrast of 3:1 with its disc', () => {
    const ratios = Object.values(hues).map(({ icon, disc }) => getContrastRatio(icon, disc));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});

test('every color token is in a tested pair, or is listed as not for text', () => {
  const pairedTokens = Object.entries(TEXT_TOKENS_BY_BACKGROUND).flat(2);

  expect(new Set([...pairedTokens, ...NON_TEXT_TOKENS])).toEqual(
    new Set(Object.keys(THEMES.light.colors)),
  );
});

test.each(PLUS_THEMES)('without Plus, the %s theme falls back to the system theme', theme => {
  expect(getEffectiveTheme(theme, false)).toBe('system');
});

test.each(['light', 'dark'])('the %s theme needs no Plus', theme => {
  expect(getEffectiveTheme(theme, false)).toBe(theme);
});
