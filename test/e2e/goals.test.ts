import { expect, test } from './support/app.fixture';
import { applySuggestedGoals, enterProteinSuggestion, submitGoals } from './support/goals.support';
import { getButton, getField, getOption, getRing } from './support/logging.support';

const PROTEIN_CITATION = 'Source: PROT-AGE Study Group, Bauer et al., 2013';

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await getButton(page, 'Set goals').click();
});

test('acceptance 2: 70 kg at 1.2 gives a cited goal of 84 g, and a restart shows no weight', async ({
  app,
  page,
}) => {
  await applySuggestedGoals(page, 70);
  await expect(getField(page, 'Protein')).toHaveValue('84');
  await expect(page.getByTestId('protein-goal')).toContainText(PROTEIN_CITATION);

  await app.reload();
  await expect(getRing(page, 'protein')).toContainText('of 84 g');
  await getButton(page, 'Goals').click();
  await expect(page.getByTestId('protein-goal')).toContainText(PROTEIN_CITATION);
  await getButton(page, 'Suggest a protein goal').click();

  await expect(getField(page, 'Body weight')).toBeEmpty();
  await expect(page.getByText(/\b70\b/)).toHaveCount(0);
});

test('a phone in the US asks for the weight in pounds', async ({ page }) => {
  await getButton(page, 'Suggest a protein goal').click();

  await expect(getOption(page, 'lb')).toBeChecked();
});

test('closing the Suggest sheet discards the weight', async ({ page }) => {
  await enterProteinSuggestion(page, 70, 1.2);

  await getButton(page, 'Close').click();
  await getButton(page, 'Suggest a protein goal').click();

  await expect(getField(page, 'Body weight')).toBeEmpty();
});

test('a suggestion out of range says why, and is applied only once corrected', async ({ page }) => {
  await enterProteinSuggestion(page, 200, 1.6);

  await getButton(page, 'Apply').click();
  await expect(page.getByRole('alert')).toContainText('320 g, but a protein goal can be 10 to 300');
  await expect(getField(page, 'Protein')).toBeEmpty();

  await getOption(page, 'lb').click();
  await getButton(page, 'Apply').click();
  await expect(getField(page, 'Protein')).toHaveValue('145');
});

test('a suggested goal is saved together with one typed afterwards', async ({ page }) => {
  await getButton(page, 'Suggest a fiber goal').click();
  await getButton(page, 'Apply').click();
  await expect(page.getByRole('dialog')).toContainText('Fiber: 25 g. Now choose a protein goal');

  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getField(page, 'Protein').fill('90');
  await getButton(page, 'Save').click();

  await expect(getRing(page, 'protein')).toContainText('of 90 g');
  await expect(getRing(page, 'fiber')).toContainText('of 25 g');
});

test('editing a suggested goal removes the citation of that goal only', async ({ page }) => {
  await applySuggestedGoals(page, 70);

  await getField(page, 'Protein').fill('90');
  await getButton(page, 'Save').click();
  await getButton(page, 'Goals').click();

  await expect(page.getByTestId('fiber-goal')).toContainText('Source: Institute of Medicine');
  await expect(page.getByTestId('protein-goal')).not.toContainText('Source');
});

test('a typed goal out of range is refused beside its field', async ({ page }) => {
  await submitGoals(page, 301, 30);

  await expect(page.getByTestId('protein-goal').getByRole('alert')).toContainText(
    'Enter a number from 10 to 300.',
  );
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(getButton(page, 'Set goals')).toBeVisible();
});

test('a failed save says so, and keeps the typed goals for a retry', async ({ app, page }) => {
  await app.changeSettings({ isDiskFull: true });
  await submitGoals(page, 84, 30);
  await expect(page.getByRole('alert')).toContainText('could not be saved');

  await app.changeSettings({ isDiskFull: false });
  await getButton(page, 'Save').click();

  await expect(getRing(page, 'protein')).toContainText('of 84 g');
});
