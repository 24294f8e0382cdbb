import { expect, test } from './support/app.fixture';

test.describe('a second preview tab', () => {
  let secondPage;

  test.beforeEach(async ({ app, context }) => {
    await app.open();
    secondPage = await context.newPage();
    await secondPage.goto('/');
  });

  test('says that the app is open elsewhere', async () => {
    await expect(secondPage.getByRole('alert')).toContainText('Lupini is open in another tab');
  });

  test('starts the app once the first tab closes', async ({ page }) => {
    await secondPage.getByRole('alert').waitFor();
    await page.close();

    await expect(secondPage.getByTestId('today-screen')).toBeVisible();
  });
});

test('a wide window shows the app in a phone-sized frame', async ({ app, page }) => {
  await app.open();
  await page.setViewportSize({ width: 1400, height: 1000 });
  await page.reload();

  const todayScreen = page.frameLocator('iframe').getByTestId('today-screen');

  expect(await todayScreen.evaluate(() => [innerWidth, innerHeight])).toEqual([390, 844]);
});

test('the text size setting scales body text as a phone would', async ({ app, page }) => {
  await app.open({ fontScale: 2 });

  await expect(page.getByText('Set goals')).toHaveCSS('font-size', '32px');
  await expect(page.getByText('Set goals')).toHaveCSS('line-height', '44px');
});
