import { expect, test } from './support/app.fixture';
import {
  exportBackup,
  FIXTURE_BACKUP_PATH,
  pickBackupFile,
  replaceDiary,
  TEXT_FILE,
} from './support/backup.support';
import { getButton, getMealCards, getRing, openTab } from './support/logging.support';

async function expectSameExport(app, earlierExport) {
  const { content } = await exportBackup(app);
  expect(content).toEqual({ ...earlierExport.content, exportedAt: content.exportedAt });
}

test('acceptance 9: export, reinstall and restore give identical meals and goals', async ({
  app,
  page,
}) => {
  await app.open({ sampleDayCount: 10 });
  const backup = await exportBackup(app);
  await app.reinstall();
  await expect(page.getByText('No meals yet today')).toBeVisible();

  await replaceDiary(app, backup.filePath);

  await openTab(page, 'Today');
  await expect(getMealCards(page)).toHaveCount(2);
  await expect(getRing(page, 'protein')).toContainText('of 84 g');
  await expectSameExport(app, backup);
});

test('acceptance 10: a random text file is refused and changes nothing', async ({ app, page }) => {
  await app.open({ sampleDayCount: 3 });
  const backup = await exportBackup(app);

  await pickBackupFile(app, TEXT_FILE);

  await expect(page.getByText('Backup file not recognised', { exact: true })).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText('This is not a Lupini backup.');
  await getButton(page, 'Close').click();
  await expectSameExport(app, backup);
});

test('a backup of any name and type shows its counts and merges', async ({ app, page }) => {
  await app.open({ sampleDayCount: 3 });
  const { buffer } = await exportBackup(app);
  await app.reinstall({ sampleDayCount: 1 });
  await openTab(page, 'Settings');

  await pickBackupFile(app, { name: 'download', mimeType: 'application/octet-stream', buffer });
  await expect(page.getByTestId('backup-summary')).toContainText('10 meals');
  await getButton(page, 'Restore').click();

  await openTab(page, 'Today');
  await expect(getMealCards(page)).toHaveCount(4);
});

test('Settings says when the diary was last exported', async ({ app, page }) => {
  await app.open();

  await exportBackup(app);

  await expect(page.getByText('Last exported Jan 7, 2027')).toBeVisible();
  await expect(page.getByText('is not in the phone’s automatic backups')).toBeVisible();
});

test('a replace takes the language of the backup, and its toast undoes it', async ({
  app,
  page,
}) => {
  await app.open({ sampleDayCount: 3 });
  const backup = await exportBackup(app);
  await replaceDiary(app, FIXTURE_BACKUP_PATH);
  await expect(page.getByText('Tagebuch ersetzt')).toBeVisible();

  await getButton(page, 'Rückgängig').click();

  await expect(page.getByText('Your earlier diary is back')).toBeVisible();
  await expectSameExport(app, backup);
});

test('a replace can be undone from Settings after its toast has gone', async ({ app, page }) => {
  await app.open({ sampleDayCount: 3 });
  const backup = await exportBackup(app);
  await replaceDiary(app, FIXTURE_BACKUP_PATH);
  await getButton(page, 'Hinweis schließen').click();

  await getButton(page, /^Ersetzen rückgängig machen/).click();

  await expectSameExport(app, backup);
  await expect(getButton(page, /^Undo replace/)).toBeHidden();
});

test('a replace on a full disk says so and changes nothing', async ({ app, page }) => {
  await app.open({ sampleDayCount: 3 });
  const backup = await exportBackup(app);
  await app.changeSettings({ isDiskFull: true });

  await replaceDiary(app, FIXTURE_BACKUP_PATH);

  await expect(page.getByRole('dialog')).toContainText('The backup could not be restored.');
  await getButton(page, 'Close').click();
  await expectSameExport(app, backup);
});

test('closing the app during a replace leaves the old diary or the new one', async ({
  app,
  page,
}) => {
  await app.open({ sampleDayCount: 1500 });
  const largeBackup = await exportBackup(app);
  await app.reinstall({ sampleDayCount: 3 });
  const smallBackup = await exportBackup(app);
  const firstProgress = page.waitForFunction(
    () => Number(document.querySelector('[role=dialog] [role=progressbar]')?.ariaValueNow) > 0,
  );

  await replaceDiary(app, largeBackup.filePath);
  await firstProgress;
  await app.reload();

  const { content } = await exportBackup(app);
  const wholeMealCounts = [smallBackup, largeBackup].map(backup => backup.content.meals.length);
  expect(wholeMealCounts).toContain(content.meals.length);
});
