import { waitUntilStable } from '../../dev/screenshots/page.helper';
import { expect, test } from './support/app.fixture';
import { getButton } from './support/logging.support';

function logAgain(page) {
  return getButton(page.getByTestId('log-again'), /^Log /).first().click();
}

test('a toast is announced', async ({ app, page }) => {
  await app.open({ sampleDayCount: 3 });

  await logAgain(page);

  const toastText = await page
    .getByRole('status')
    .getByText(/^Logged: /)
    .textContent();
  await expect(page.locator('body')).toHaveAttribute('data-announcement', toastText);
});

test('Undo is still offered after 15 seconds', async ({ app, page }) => {
  await page.clock.install();
  await app.open({ sampleDayCount: 3 });
  await logAgain(page);
  await getButton(page, 'Undo').waitFor();

  await page.clock.fastForward(15_000);
  await waitUntilStable(page);

  await expect(getButton(page, 'Undo')).toBeVisible();
});
