import { expect, test } from './support/app.fixture';
import { FIXTURE_BACKUP_PATH, pickBackupFile, TEXT_FILE } from './support/backup.support';
import { getButton, getMealCards, getRing } from './support/logging.support';

test.describe('a diary that does not open', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open({ sampleDayCount: 3 });
    await app.changeSettings({ isDiaryDamaged: true });
    await app.reload();
    await expect(page.getByText('Your diary could not be opened')).toBeVisible();
  });

  test('survives a failed retry and a refused file, and opens on a later retry', async ({
    app,
    page,
  }) => {
    await getButton(page, 'Try again').click();
    await expect(page.getByText('The diary still does not open.')).toBeVisible();
    await pickBackupFile(app, TEXT_FILE);
    await getButton(page, 'Close').click();

    await app.changeSettings({ isDiaryDamaged: false });
    await getButton(page, 'Try again').click();

    await expect(getMealCards(page)).toHaveCount(2);
  });

  test('can be restored from a backup, which is there after a restart', async ({ app, page }) => {
    await pickBackupFile(app, TEXT_FILE);
    await app.pickFile(() => getButton(page, 'Choose another file').click(), FIXTURE_BACKUP_PATH);

    await getButton(page, 'Restore').click();
    await page.getByTestId('today-screen').waitFor();
    await app.reload();

    await expect(getRing(page, 'protein')).toContainText('of 90.5 g');
  });

  test('is replaced by an empty diary after a confirmation', async ({ page }) => {
    await getButton(page, /^Start an empty diary/).click();
    await getButton(page, 'Start empty').click();

    await expect(page.getByText('No meals yet today')).toBeVisible();
  });
});
