import { AppDriver } from './support/app.driver';
import { expect, test } from './support/app.fixture';
import { exportBackup, FIXTURE_BACKUP_PATH, pickBackupFile } from './support/backup.support';
import { blockMealCommit, injectRenderFault } from './support/fault.support';
import {
  addSearchResult,
  getButton,
  getMealCards,
  getRing,
  logFood,
  openSearchResult,
  openTab,
  saveMeal,
} from './support/logging.support';

test.describe('closing the app', () => {
  async function startDraft(app) {
    await app.open();
    await getButton(app.page, 'Add meal').click();
    await addSearchResult(app.page, 'Lentils, cooked');
  }

  async function expectDraftToSaveOnce(page) {
    await expect(page.getByTestId('draft-item')).toContainText(['Lentils, cooked']);
    await saveMeal(page);
    await expect(getMealCards(page)).toHaveCount(1);
  }

  test('in the middle of a draft keeps the draft', async ({ app, page }) => {
    await startDraft(app);
    await openSearchResult(page, 'Banana');

    await app.reload();

    await expectDraftToSaveOnce(page);
  });

  test('before a save commits keeps the draft', async ({ app, page }) => {
    await startDraft(app);
    await blockMealCommit(page, () => getButton(page, 'Save').click());

    await app.reload();

    await expectDraftToSaveOnce(page);
  });

  test('before a merge commits keeps the diary as it was', async ({ app, page }) => {
    await app.open({ sampleDayCount: 2 });
    const { content: contentBefore } = await exportBackup(app);
    await pickBackupFile(app, FIXTURE_BACKUP_PATH);
    await blockMealCommit(page, () => getButton(page, 'Restore').click());

    await app.reload();

    const { content } = await exportBackup(app);
    expect(content).toEqual({ ...contentBefore, exportedAt: content.exportedAt });
  });
});

test('a diary found corrupt while in use is restored, and shows no cached meal', async ({
  app,
  page,
}) => {
  await app.open({ dateTime: '2027-02-01T12:30' });
  await logFood(page, 'Lentils, cooked');

  await app.changeSettings({ isDiaryDamaged: true });
  await pickBackupFile(app, FIXTURE_BACKUP_PATH);
  await getButton(page, 'Restore').click();

  await expect(getRing(page, 'protein')).toContainText('of 90.5 g');
  await expect(getMealCards(page)).toHaveCount(0);
});

test('damaged settings lead through the welcome to the whole diary', async ({ app, page }) => {
  await app.open({ sampleDayCount: 3, storedValues: { settings: '{"language":"d' } });

  await getButton(page, 'Get started').click();
  await getButton(page, 'Skip').click();

  await expect(getMealCards(page)).toHaveCount(2);
  await expect(getRing(page, 'protein')).toContainText('of 84 g');
});

test('a restore on a new phone brings the language without a choice of mode', async ({
  app,
  page,
}) => {
  await app.open({ hasCompletedWelcome: false });
  await getButton(page, 'I have a backup').click();
  await pickBackupFile(app, FIXTURE_BACKUP_PATH);

  await getButton(page, 'Restore').click();
  await page.getByTestId('today-screen').waitFor();
  await app.reload();

  await expect(page.getByRole('tab', { name: 'Heute' })).toBeVisible();
});

test('an export without a reported result is recorded only once the user confirms it', async ({
  app,
  page,
}) => {
  const exportRow = getButton(page, /^Export backup/);
  await app.open({ shareOutcome: 'unconfirmed' });
  await exportBackup(app);
  await getButton(page, 'No').click();
  await expect(exportRow).toContainText('Not exported yet');

  await exportBackup(app);
  await getButton(page, 'Yes, it is saved').click();

  await expect(exportRow).toContainText('Last exported Jan 7, 2027');
});

// React logs each crash, so these tests do not use the `app` fixture, which forbids logged errors.
test.describe('a crash', () => {
  test.beforeEach(({ page }) =>
    new AppDriver(page).open({ entitlement: 'lifetime', sampleDayCount: 3 }),
  );

  test('in a tab leaves the other tabs working, and offers a retry', async ({ page }) => {
    const removeFault = await injectRenderFault(page, 'Jan 2');
    await openTab(page, 'Week');
    await getButton(page, 'Previous week').click();
    await expect(page.getByText('This screen stopped working')).toBeVisible();
    await openTab(page, 'Today');
    await expect(getMealCards(page)).toHaveCount(2);

    await removeFault();
    await openTab(page, 'Week');
    await getButton(page, 'Try again').click();

    await expect(page.getByTestId('protein-week-chart')).toBeVisible();
  });

  test('in a stacked screen offers a way back', async ({ page }) => {
    await openTab(page, 'Week');
    await injectRenderFault(page, 'Jan 7, 2027');
    await getButton(page, /^PDF review/).click();

    await getButton(page.getByTestId('crash-screen'), 'Back').click();

    await expect(page.getByTestId('protein-week-chart')).toBeVisible();
  });
});
