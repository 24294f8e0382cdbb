import { THEMES } from '../../src/constants/theme.constant';
import { expect, test } from './support/app.fixture';
import {
  getButton,
  getField,
  getMealCards,
  getOption,
  openSearchResult,
  openTab,
} from './support/logging.support';

async function chooseSetting(page, rowName, optionName) {
  await getButton(page, rowName).click();
  await getOption(page, optionName).click();
}

function expectTheme(page, themeName) {
  const channels = [...Buffer.from(THEMES[themeName].colors.page.slice(1), 'hex')];
  const expectedColor = `rgb(${channels.join(', ')})`;
  return expect(page.getByTestId('today-screen')).toHaveCSS('background-color', expectedColor);
}

test('acceptance 11: choosing Spanish on a German phone switches the UI and a logged meal', async ({
  app,
  page,
}) => {
  await app.open({ locale: 'de-DE' });
  await getButton(page, 'Mahlzeit hinzufügen').last().click();
  await getField(page, 'Lebensmittel suchen').fill('Linsen');
  await getButton(page, '1 Tasse hinzufügen: Linsen, gekocht').click();
  await getButton(page, 'Speichern').click();
  await expect(getMealCards(page)).toContainText('Mittagessen');

  await openTab(page, 'Optionen');
  await chooseSetting(page, /^Sprache/, 'Español');

  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await openTab(page, 'Hoy');
  await getButton(getMealCards(page), /^Almuerzo/).click();
  await expect(getButton(page, /^Lentejas, cocidas/)).toContainText('1 taza');
  await getButton(page, 'Añadir alimento').click();
  await getField(page, 'Buscar alimentos').fill('garbanzos');
  await expect(page.getByTestId('search-result').first()).toContainText('Garbanzos');
});

test('a chosen language lasts until the user returns to the phone’s', async ({ app, page }) => {
  await app.open();
  await openTab(page, 'Settings');
  await chooseSetting(page, /^Language/, 'Français');
  await expect(page.getByRole('heading', { name: 'Réglages' })).toBeVisible();

  await app.changeSettings({ locale: 'it-IT' });
  await app.reload();
  await openTab(page, 'Réglages');
  await chooseSetting(page, /^Langue/, /^Comme le téléphone/);

  await expect(getButton(page, /^Lingua/)).toContainText('Come il telefono');
});

test('with ounces, food weights are in ounces and nutrients stay in grams', async ({
  app,
  page,
}) => {
  await app.open();
  await openTab(page, 'Settings');
  await chooseSetting(page, /^Units/, /^Ounces/);

  await getButton(page, 'Add meal').click();
  await openSearchResult(page, 'Lentils, cooked');

  await expect(page.getByRole('dialog')).toContainText('cup · 7 oz');
  await expect(page.getByTestId('nutrient-tiles')).toContainText('17.9 g');
});

test('Sources credits a table with its edition and terms', async ({ app, page }) => {
  await app.open();
  await openTab(page, 'Settings');

  await getButton(page, /^Sources/).click();

  const credit = page.getByTestId('credit').filter({ hasText: 'Fineli 20' });
  await expect(credit).toContainText('CC BY 4.0');
});

test.describe('a free user', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open();
    await openTab(page, 'Settings');
  });

  test('has the phone’s theme until choosing another', async ({ page }) => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await expectTheme(page, 'dark');

    await chooseSetting(page, /^Theme/, 'Light');

    await expectTheme(page, 'light');
  });

  test('gets a Plus theme only after a purchase', async ({ page }) => {
    await chooseSetting(page, /^Theme/, 'Ocean Plus');
    await expect(page.getByRole('dialog', { name: 'Lupini Plus' })).toBeVisible();
    await expectTheme(page, 'light');

    await getButton(page, /^Subscribe/).click();

    await expectTheme(page, 'ocean');
  });
});

test.describe('a Plus theme', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open({ entitlement: 'annual' });
    await openTab(page, 'Settings');
    await chooseSetting(page, /^Theme/, 'Forest');
    await expectTheme(page, 'forest');
  });

  test('survives a restart while offline', async ({ app, page }) => {
    await app.goOffline();
    await app.reload();

    await expectTheme(page, 'forest');
  });

  test('falls back to the phone’s theme when Plus lapses', async ({ app, page }) => {
    await app.changeSettings({ entitlement: 'none' });

    await expectTheme(page, 'light');
    await expect(getButton(page, /^Theme/)).toContainText('Same as the phone');
  });
});
