import { expect, test } from './support/app.fixture';
import {
  addSearchResult,
  getButton,
  getField,
  getMealCards,
  openTab,
  runMenuAction,
  saveMeal,
} from './support/logging.support';
import {
  createSavedMeal,
  getSavedCards,
  openSavedSection,
  submitSheet,
} from './support/saved.support';

test('acceptance 5: a favorite with 30 g protein logs 15 g at ½, two taps from Today', async ({
  app,
  page,
}) => {
  await app.open();
  await createSavedMeal(page, { name: 'Muesli', protein: 30 });
  await openTab(page, 'Today');

  await openTab(page, 'Saved');
  await getButton(page, 'Log ½ serving: Muesli').click();

  await openTab(page, 'Today');
  await expect(getMealCards(page)).toHaveCount(1);
  await expect(getMealCards(page)).toContainText('15 g protein');
});

test('acceptance 6: a batch of 60 g fiber in 6 portions logs 10 g a portion', async ({
  app,
  page,
}) => {
  await app.open();
  await createSavedMeal(page, { name: 'Chili', portions: 6, fiber: 60 });

  await getButton(page, 'Log 1 portion: Chili').click();

  await openTab(page, 'Today');
  await expect(getMealCards(page)).toHaveCount(1);
  await expect(getMealCards(page)).toContainText('10 g fiber');
});

test('"Log again" logs a favorite with one tap', async ({ app, page }) => {
  await app.open();
  await createSavedMeal(page, { name: 'Muesli', protein: 30 });
  await openTab(page, 'Today');

  await getButton(page.getByTestId('log-again'), /Muesli/).click();

  await expect(getMealCards(page)).toContainText('30 g protein');
});

test('a favorite can be added to a meal that is being built', async ({ app, page }) => {
  await app.open();
  await createSavedMeal(page, { name: 'Sunday bowl', protein: 30 });
  await openTab(page, 'Today');
  await getButton(page, 'Add meal').click();
  await addSearchResult(page, 'Ingredient');

  await addSearchResult(page, 'Sunday bowl');
  await saveMeal(page);

  await expect(getMealCards(page)).toContainText('60 g protein');
});

test('a typed fraction of portions survives a failed write and is then logged', async ({
  app,
  page,
}) => {
  await app.open();
  await createSavedMeal(page, { name: 'Chili', portions: 6, fiber: 60 });
  await getButton(page, 'Other amount: Chili').click();
  await getField(page, 'Amount').fill('1 1/4');

  await app.changeSettings({ isDiskFull: true });
  await getButton(page, 'Log to today').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('could not be saved');
  await app.changeSettings({ isDiskFull: false });
  await getButton(page, 'Log to today').click();

  await openTab(page, 'Today');
  await expect(getMealCards(page)).toContainText('12.5 g fiber');
});

test('the name filter finds a renamed favorite', async ({ app, page }) => {
  await app.open({ sampleDayCount: 1 });
  await openTab(page, 'Saved');
  await runMenuAction(page, 'Overnight oats', 'Rename');
  await submitSheet(page, 'Name', 'Bircher Müsli');

  await getField(page, 'Filter by name').fill('musli');

  await expect(getSavedCards(page)).toHaveText([/Bircher Müsli/]);
});

test('clearing the name filter shows the cards again', async ({ app, page }) => {
  await app.open({ sampleDayCount: 1 });
  await openTab(page, 'Saved');
  await getField(page, 'Filter by name').fill('zzz');
  await expect(getSavedCards(page)).toHaveCount(0);

  await getButton(page, 'Clear search').click();

  await expect(getSavedCards(page).first()).toBeVisible();
});

for (const [sectionName, name] of [
  ['Favorites', 'Overnight oats'],
  ['My foods', 'Sample quark'],
]) {
  test(`a delete in ${sectionName} can be undone`, async ({ app, page }) => {
    await app.open({ sampleDayCount: 1 });
    await openSavedSection(page, sectionName);
    const card = getSavedCards(page).filter({ hasText: name });

    await runMenuAction(page, name, 'Delete');
    await expect(card).toBeHidden();
    await getButton(page, 'Undo').click();

    await expect(card).toBeVisible();
  });
}

test('My foods logs an edited label food with its new values', async ({ app, page }) => {
  await app.open();
  await openSavedSection(page, 'My foods');
  await getButton(page, 'New label food').click();
  await getField(page, 'Name').fill('Skyr');
  await getButton(page, 'Save to My foods').click();
  await runMenuAction(page, 'Skyr', 'Edit');
  await getField(page, 'Protein').fill('11');
  await getButton(page, 'Save to My foods').click();

  await getButton(page, 'Log 1 serving: Skyr').click();

  await openTab(page, 'Today');
  await expect(getMealCards(page)).toContainText('11 g protein');
});
