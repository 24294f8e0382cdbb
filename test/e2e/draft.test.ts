import { expect, test } from './support/app.fixture';
import { blockMealCommit } from './support/fault.support';
import {
  addSearchResult,
  getButton,
  getMealCards,
  getOption,
  logFood,
  openTab,
  saveMeal,
} from './support/logging.support';

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await getButton(page, 'Add meal').click();
  await addSearchResult(page, 'Lentils, cooked');
});

test('leaving a draft asks first, and can be called off', async ({ page }) => {
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(page.getByTestId('draft-totals')).toContainText('17.9 g protein');
});

test('a discarded draft logs nothing', async ({ page }) => {
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(page.getByText('No meals yet today')).toBeVisible();
});

test('a failed write keeps the draft and says so', async ({ app, page }) => {
  await app.changeSettings({ isDiskFull: true });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('could not be saved');

  await app.changeSettings({ isDiskFull: false });
  await saveMeal(page);

  await expect(getMealCards(page)).toContainText('17.9 g protein');
});

test('a slow write marks Save as busy', async ({ page }) => {
  await blockMealCommit(page, () => getButton(page, 'Save').click());

  await expect(getButton(page, 'Save')).toHaveAttribute('aria-busy', 'true');
});

test('a food that is added during a slow write joins the same meal', async ({ page }) => {
  const releaseCommit = await blockMealCommit(page, () => getButton(page, 'Save').click());
  await addSearchResult(page, 'Banana');
  await releaseCommit();
  await page.getByTestId('toast').waitFor();

  await saveMeal(page);

  await expect(getMealCards(page)).toHaveText([/Lentils, cooked.*Banana/]);
});

test('renaming a draft keeps its foods', async ({ page }) => {
  await page.getByTestId('meal-title').click();
  await getOption(page, 'Dinner').click();

  await expect(page.getByTestId('meal-title')).toContainText('Dinner');
  await expect(page.getByTestId('draft-totals')).toContainText('17.9 g protein');
});

test('Week shows a meal that was saved while it was hidden', async ({ page }) => {
  await saveMeal(page);
  await page.getByTestId('protein-week-chart').waitFor({ state: 'attached' });

  await logFood(page, 'Lentils, cooked');
  await openTab(page, 'Week');

  await expect(page.getByRole('img', { name: /^Thursday.*Protein 35.7\sg/ })).toBeVisible();
});

test('an emptied meal cannot be saved', async ({ page }) => {
  await page.getByTestId('draft-totals').click();
  await page.getByTestId('draft-item').click();
  await getButton(page, 'Remove').click();

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('Add at least one food');
});

test('a removed item comes back with Undo', async ({ page }) => {
  await getButton(page, /^Change /).click();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Undo').click();

  await expect(page.getByTestId('draft-totals')).toContainText('17.9 g protein');
});
