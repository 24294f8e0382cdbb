import { waitUntilStable } from '../../dev/screenshots/page.helper';
import { expect, test } from './support/app.fixture';
import {
  addLabelFood,
  addSearchResult,
  getButton,
  getField,
  getMealCards,
  getOption,
  getRing,
  getSearchResult,
  logFood,
  logLabelFood,
  openSearchResult,
  runMenuAction,
  saveMeal,
} from './support/logging.support';

const LENTILS = 'Lentils, cooked';

test('acceptance 1: a fresh offline install logs a cup of lentils with no sign-in', async ({
  app,
  page,
}) => {
  await app.open({ hasCompletedWelcome: false });
  await app.goOffline();
  await getButton(page, /^Skip/).click();

  await getButton(page, 'Add meal').click();
  await openSearchResult(page, LENTILS, 'lentils');
  await expect(getField(page, 'Amount')).toHaveValue('1');
  await expect(getOption(page, 'cup')).toBeChecked();
  await getButton(page, 'Add').click();
  await saveMeal(page);

  await expect(getMealCards(page)).toContainText('17.9 g protein');
  await expect(getMealCards(page)).toContainText('15.6 g fiber');
});

test.describe('offline', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.goOffline();
  });

  test('acceptance 3: blank fiber on a label stays unknown', async ({ page }) => {
    await logLabelFood(page, { name: 'My quark', protein: 10, grams: 200 });

    await expect(getMealCards(page)).toContainText('20 g protein');
    await expect(getMealCards(page)).toContainText('fiber unknown');
    await expect(getRing(page, 'fiber')).toHaveAccessibleName('Fiber, unknown');
  });

  test('acceptance 4: editing a meal updates its totals and adds no meal', async ({ page }) => {
    await logFood(page, LENTILS);

    await getButton(getMealCards(page), /^Lunch/).click();
    await getButton(page, /^Lentils, cooked/).click();
    await getField(page, 'Amount').fill('2');
    await getButton(page, 'Done').click();
    await saveMeal(page);

    await expect(getRing(page, 'protein')).toContainText('35.7');
    await expect(getMealCards(page)).toHaveCount(1);
  });

  test('acceptance 7: a food opens with the amount used last time', async ({ page }) => {
    await getButton(page, 'Add meal').click();
    await getField(page, 'Search foods').fill('yogurt');
    await getButton(page.getByTestId('search-result').first(), /per 100 g/).click();
    await getOption(page, 'g').click();
    await getField(page, 'Amount').fill('150');
    await getButton(page, 'Add').click();
    await saveMeal(page);

    await getButton(page, 'Add meal').click();
    await getButton(page, /yogurt.*per 100 g/i).click();

    await expect(getField(page, 'Amount')).toHaveValue('150');
    await expect(getOption(page, 'g')).toBeChecked();
  });

  test('a meal is still there after a restart', async ({ app, page }) => {
    await logFood(page, LENTILS);
    await app.reload();
    await expect(getMealCards(page)).toContainText(LENTILS);
  });

  test('live totals show a lower bound with its marker', async ({ page }) => {
    await getButton(page, 'Add meal').click();
    await addSearchResult(page, LENTILS);
    await addLabelFood(page, { name: 'My quark', protein: 10 });

    await expect(page.getByTestId('draft-bar')).toContainText('≥ 15.6 g fiber');
    await expect(page.getByTestId('draft-bar')).toContainText('includes unknown');
  });

  test('a bad amount gets its reason and stays in the field', async ({ page }) => {
    await getButton(page, 'Add meal').click();
    await openSearchResult(page, LENTILS);

    await getField(page, 'Amount').fill('0');
    await expect(page.getByRole('alert')).toContainText('must be more than 0');
    await getField(page, 'Amount').fill('5001 g');
    await getButton(page, 'Add').click();

    await expect(page.getByRole('alert')).toContainText('5,000 g');
    await expect(getField(page, 'Amount')).toHaveValue('5001 g');
  });

  test('a name over 60 characters gets its reason and stays in the field', async ({ page }) => {
    await logFood(page, LENTILS);
    await runMenuAction(page, 'Lunch', 'Rename');

    await getField(page, 'Name').fill('x'.repeat(61));
    await getButton(page, 'Save').click();

    await expect(page.getByRole('alert')).toContainText('This one has 61');
    await expect(getField(page, 'Name')).toHaveValue('x'.repeat(61));
  });

  test('a search with no match leads to a label food of that name', async ({ page }) => {
    await getButton(page, 'Add meal').click();
    await getField(page, 'Search foods').fill('xqzvwk');

    await expect(page.getByText('No match. Add a label food?')).toBeVisible();
    await getButton(page, 'Enter a label').click();

    await expect(getField(page, 'Name')).toHaveValue('Xqzvwk');
  });

  test('a recent food is listed before the catalog', async ({ page }) => {
    await logFood(page, 'Red lentils, cooked');

    await getButton(page, 'Add meal').click();
    await getField(page, 'Search foods').fill('lentils');
    await getSearchResult(page, LENTILS).waitFor();

    await expect(page.getByTestId('search-result').first()).toContainText('Red lentils, cooked');
  });

  test('a keystroke that finds the same foods renders no row again', async ({ page }) => {
    // Week also formats numbers while it is preloaded.
    await page.getByTestId('week-day').first().waitFor({ state: 'attached' });
    await getButton(page, 'Add meal').click();
    await getField(page, 'Search foods').fill('lentils');
    await expect(page.getByTestId('search-result')).toHaveCount(8);
    const readFormatCount = await countNumberFormats(page);

    await getField(page, 'Search foods').press(',');
    await waitUntilStable(page);

    expect(await readFormatCount()).toBe(0);
  });

  test('rows below the keyboard follow the query too', async ({ page }) => {
    await getButton(page, 'Add meal').click();
    await getField(page, 'Search foods').fill('yogurt');
    await expect(page.getByTestId('search-result')).toHaveCount(8);

    await getField(page, 'Search foods').fill('lentils');

    await expect(page.getByTestId('search-result').last()).toContainText(/lentil/i);
  });

  test('more results load on scrolling', async ({ page }) => {
    await getButton(page, 'Add meal').click();
    await getField(page, 'Search foods').fill('milk');
    const rows = page.getByTestId('search-result');
    await rows.first().hover();

    const seenRows = new Set();
    await expect
      .poll(
        async () => {
          await page.mouse.wheel(0, 600);
          (await rows.allTextContents()).forEach(text => seenRows.add(text));
          return seenRows.size;
        },
        { intervals: [100] },
      )
      .toBeGreaterThan(45);
  });

  test('a deleted meal comes back with Undo', async ({ page }) => {
    await logFood(page, LENTILS);
    await getButton(getMealCards(page), /^Lunch/).click();

    await runMenuAction(page, 'Lunch', 'Delete');
    await expect(page.getByText('No meals yet today')).toBeVisible();
    await getButton(page, 'Undo').click();

    await expect(getMealCards(page)).toContainText(LENTILS);
  });

  test('a new meal goes to the day on screen', async ({ page }) => {
    await getButton(page, 'Choose a day').click();
    await getOption(page, 'Tuesday, January 5, 2027').click();

    await logFood(page, LENTILS);
    await expect(getMealCards(page)).toHaveCount(1);
    await getButton(page, 'Back to today').click();

    await expect(page.getByText('No meals yet today')).toBeVisible();
  });

  test('a day that was left open gives way to the next day', async ({ app, page }) => {
    await getButton(page, 'Choose a day').click();
    await getOption(page, 'Tuesday, January 5, 2027').click();

    await app.changeSettings({ dateTime: '2027-01-08T07:00' });

    await expect(page.getByRole('heading', { name: 'Friday, January 8' })).toBeVisible();
  });

  test('a count that looks like a weight can be changed to grams', async ({ page }) => {
    await getButton(page, 'Add meal').click();
    await openSearchResult(page, 'Egg, boiled');
    await getField(page, 'Amount').fill('60');

    await getButton(page, 'Did you mean 60 g?').click();

    await expect(getOption(page, 'g')).toBeChecked();
    await expect(getField(page, 'Amount')).toHaveValue('60');
  });

  test('the Recent list keeps a dish made of the searched food', async ({ page }) => {
    await logFood(page, 'Lentil soup');
    await logFood(page, 'Egg, boiled');

    await getButton(page, 'Add meal').click();
    await getOption(page, 'Recent').click();
    await getField(page, 'Search foods').fill('lentils');

    await expect(page.getByTestId('search-result')).toHaveText([/Lentil soup/]);
  });

  test('a meal moves to a day in another month', async ({ page }) => {
    await logFood(page, LENTILS);

    await runMenuAction(page, 'Lunch', 'Move to another day');
    await getButton(page, 'Previous month').click();
    await getOption(page, 'Thursday, December 31, 2026').click();

    await expect(page.getByTestId('toast')).toContainText('Moved to Thursday, December 31');
    await expect(page.getByText('No meals yet today')).toBeVisible();
  });

  test('Today follows the clock past midnight in the foreground', async ({ app, page }) => {
    await logFood(page, LENTILS);

    await app.changeSettings({ dateTime: '2027-01-07T23:59:59' });

    await expect(page.getByRole('heading', { name: 'Friday, January 8' })).toBeVisible();
    await expect(page.getByText('No meals yet today')).toBeVisible();
  });
});

/** A row formats its figures on each render. Resolves to a function that counts those calls. */
async function countNumberFormats(page) {
  await page.evaluate(() => {
    const { prototype } = Intl.NumberFormat;
    const getFormatFunction = Object.getOwnPropertyDescriptor(prototype, 'format').get;
    window.numberFormatCount = 0;
    Object.defineProperty(prototype, 'format', {
      get() {
        window.numberFormatCount += 1;
        return getFormatFunction.call(this);
      },
    });
  });
  return () => page.evaluate(() => window.numberFormatCount);
}
