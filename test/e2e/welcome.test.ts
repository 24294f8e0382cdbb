import { expect, test } from './support/app.fixture';
import { applySuggestedGoals, submitGoals } from './support/goals.support';
import { getButton, getField, getRing, openTab } from './support/logging.support';

test.beforeEach(({ app }) => app.open({ hasCompletedWelcome: false }));

test('the welcome sets suggested goals and is not shown again', async ({ app, page }) => {
  await getButton(page, 'Get started').click();
  await applySuggestedGoals(page, 70);
  await getButton(page, 'Done').click();
  await expect(getRing(page, 'protein')).toContainText('of 84 g');

  await app.reload();

  await expect(getRing(page, 'fiber')).toContainText('of 21 g');
});

test('Back returns from the goal step to the first step', async ({ page }) => {
  await getButton(page, 'Get started').click();

  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', { name: 'Lupini' })).toBeVisible();
});

test('the goal step can be skipped with only one goal typed', async ({ page }) => {
  await getButton(page, 'Get started').click();
  await getField(page, 'Protein').fill('84');

  await getButton(page, 'Skip').click();

  await expect(getButton(page, 'Set goals')).toBeVisible();
});

test('a backup restored from the welcome opens on Today', async ({ app, page }) => {
  await getButton(page, 'Get started').click();
  await submitGoals(page, 95, 32);
  await openTab(page, 'Settings');
  const backup = await app.captureSharedFile(() => getButton(page, /^Export backup/).click());
  await app.reinstall({ hasCompletedWelcome: false });

  await getButton(page, 'I have a backup').click();
  await app.pickFile(() => getButton(page, /^Restore backup/).click(), backup.filePath);
  await getButton(page, 'Restore').click();

  await expect(getRing(page, 'protein')).toContainText('of 95 g');
});
