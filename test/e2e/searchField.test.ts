import { expect, test } from './support/app.fixture';
import {
  addSearchResult,
  getButton,
  getField,
  getOption,
  logLabelFood,
} from './support/logging.support';

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await logLabelFood(page, { name: 'Seed bar', protein: 10 });
  await getButton(page, 'Add meal').click();
});

test('clearing the field lists the recent foods again', async ({ page }) => {
  await getField(page, 'Search foods').fill('lentils');

  await getButton(page, 'Clear search').click();

  await expect(getField(page, 'Search foods')).toHaveValue('');
  await expect(page.getByTestId('search-result')).toHaveText([/Seed bar/]);
  await expect(getButton(page, 'Clear search')).toBeHidden();
});

test('typing after adding a food replaces the query', async ({ page }) => {
  await addSearchResult(page, 'Lentils, cooked');

  await page.keyboard.type('apple');

  await expect(getField(page, 'Search foods')).toHaveValue('apple');
  await expect(page.getByTestId('search-result').first()).toContainText('Apple');
});

test('another scope keeps the query', async ({ page }) => {
  await getField(page, 'Search foods').fill('lentils');

  await getOption(page, 'Recent').click();

  await expect(page.getByText('No match')).toBeVisible();
});

test('a row shows the values of each food that it is reused for', async ({ page }) => {
  const firstRow = page.getByTestId('search-result').first();
  await expect(firstRow).toContainText(/Seed bar10\sg proteinfiber unknown/);

  await getField(page, 'Search foods').fill('lentils');

  await expect(firstRow).toContainText(/Lentils, cooked9\sg protein7\.9\sg fiber/);
});
