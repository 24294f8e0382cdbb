import { expect, test } from './support/app.fixture';
import { getButton, getField, runMenuAction } from './support/logging.support';
import { createSavedMeal, getSavedCards } from './support/saved.support';

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await createSavedMeal(page, { name: 'Chili', portions: 6, fiber: 60 });
  await runMenuAction(page, 'Chili', 'Edit');
});

test('changing the portion count divides the same batch again', async ({ page }) => {
  await getButton(page, 'Fewer portions').click();

  await expect(page.getByTestId('portion-totals')).toContainText('12 g');
  await expect(page.getByTestId('whole-totals')).toContainText('60 g');
  await getButton(page, 'Save').click();
  await expect(getSavedCards(page)).toHaveText([/Makes 5 portions/]);
});

for (const [fieldName, text, expectedMessage] of [
  ['Name', '', 'Enter a name.'],
  ['Portions', '51', 'Enter a number from 1 to 50.'],
]) {
  test(`Save on Food Search leads to an invalid ${fieldName} field`, async ({ page }) => {
    await getField(page, fieldName).fill(text);
    await getButton(page, 'Add food').click();

    await getButton(page.getByTestId('food-search-screen'), 'Save').click();

    await expect(getField(page, fieldName)).toBeFocused();
    await expect(getField(page, fieldName)).toHaveValue(text);
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
  });
}
