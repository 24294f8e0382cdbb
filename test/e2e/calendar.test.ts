import { expect, test } from './support/app.fixture';
import { getButton, getMealCards, getOption, saveMeal } from './support/logging.support';

test.beforeEach(({ app }) => app.open({ sampleDayCount: 3 }));

test('the calendar marks the days that have meals', async ({ page }) => {
  await getButton(page, 'Choose a day').click();

  await expect(getOption(page, /Meals logged$/)).toHaveText(['5', '6', '7']);
});

test('the calendar reaches the previous year with one tap', async ({ page }) => {
  await getButton(page, 'Choose a day').click();

  await getButton(page, 'Previous year').click();

  await expect(getOption(page, 'Wednesday, January 7, 2026')).toBeVisible();
});

test('a day without meals shows no calories', async ({ page }) => {
  await getButton(page, 'Choose a day').click();

  await getOption(page, /January 2,/).click();

  await expect(page.getByText('No meals on this day')).toBeVisible();
  await expect(page.getByTestId('day-summary')).not.toContainText('kcal');
});

test("tapping the Meal Builder's date moves the meal", async ({ page }) => {
  await getButton(getMealCards(page), /^Lunch/).click();

  await getButton(page, 'Today. Move to another day').click();
  await getOption(page, /January 2,/).click();
  await saveMeal(page);

  await getButton(page, 'Choose a day').click();
  await expect(getOption(page, /Meals logged$/)).toHaveText(['2', '5', '6', '7']);
});
