import sharp from 'sharp';
import { expect, test } from './support/app.fixture';
import {
  getButton,
  logFood,
  logLabelFood,
  openTab,
  runMenuAction,
} from './support/logging.support';

function shareImage(app) {
  return app.captureSharedFile(() => getButton(app.page, 'Share image').click());
}

async function openDayCard(app, settings = {}) {
  await app.open({ entitlement: 'lifetime', sampleDayCount: 1, ...settings });
  await getButton(app.page, 'Share this day').click();
}

async function openWeekCard(page) {
  await openTab(page, 'Week');
  await getButton(page, /^Share this week/).click();
}

test('a free user gets the paywall, and the day card after a purchase', async ({ app, page }) => {
  await openDayCard(app, { entitlement: 'none' });
  await expect(page.getByRole('heading', { name: 'Lupini Plus' })).toBeVisible();
  await expect(page.getByTestId('share-card')).toHaveCount(0);

  await getButton(page, /^(Subscribe|Buy) for/).click();

  expect((await shareImage(app)).fileName).toBe('lupini-day-2027-01-07.png');
});

test('a meal card lists each ingredient with its amount and kcal', async ({ app, page }) => {
  await app.open({ entitlement: 'lifetime' });
  await logLabelFood(page, { name: 'Quark', protein: 10, kcal: 70, grams: 200 });

  await runMenuAction(page, 'Lunch', 'Share');

  await expect(page.getByTestId('card-ingredient')).toHaveText([
    /Quark\s*200\sg\s*20\sg protein.*≈\s140\skcal/,
  ]);
  await expect(page.getByTestId('share-card')).toContainText('fiber unknown');
  expect((await shareImage(app)).fileName).toBe('lupini-meal-2027-01-07.png');
});

test('a week card groups the repeats of a food', async ({ app, page }) => {
  await app.open({ entitlement: 'lifetime' });
  await logLabelFood(page, { name: 'Test quark', protein: 10, kcal: 70, grams: 200 });
  await app.changeSettings({ dateTime: '2027-01-08T12:30' });
  await logFood(page, 'Test quark');

  await openWeekCard(page);

  await expect(page.getByTestId('card-ingredient')).toHaveText([
    /Test quark\s*400\sg\s*40\sg protein.*≈\s280\skcal/,
  ]);
});

test('a week card that is taller than the screen is shared whole', async ({ app, page }) => {
  await app.open({ entitlement: 'lifetime', sampleDayCount: 7 });
  await openWeekCard(page);

  const image = await sharp((await shareImage(app)).buffer).metadata();

  const cardBox = await page.getByTestId('share-card').boundingBox();
  expect(cardBox.height).toBeGreaterThan(page.viewportSize().height);
  expect(image.height / image.width).toBeCloseTo(cardBox.height / cardBox.width);
});

test('a cancelled share shows no message', async ({ app, page }) => {
  await openDayCard(app, { shareOutcome: 'cancelled' });

  await getButton(page, 'Share image').click();

  await expect(getButton(page, 'Share image')).toHaveAttribute('aria-busy', 'false');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a failed capture says so', async ({ app, page }) => {
  await openDayCard(app);
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.toDataURL = () => {
      throw new Error('Simulated encoder failure');
    };
  });

  await getButton(page, 'Share image').click();

  await expect(page.getByRole('alert')).toContainText('The image could not be shared');
});
