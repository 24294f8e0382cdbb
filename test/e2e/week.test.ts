import { expect, test } from './support/app.fixture';
import { getButton, getMealCards, getOption, logFood, openTab } from './support/logging.support';

function getDayBar(page, name) {
  return page.getByTestId('protein-week-chart').getByRole('button', { name });
}

/** From the Week tab: logs lentils on the day named `weekday`, and returns to the tab. */
async function logLentilsOn(page, weekday) {
  await getDayBar(page, weekday).click();
  await logFood(page, 'Lentils, cooked');
  await getButton(page, 'Back').click();
}

async function buyPlus(page) {
  await getButton(page, 'Unlock with Plus').click();
  await getButton(page, /^(Subscribe|Buy) for/).click();
}

test('acceptance 12: the first week of four logged days has the full review, the next only a preview', async ({
  app,
  page,
}) => {
  const reviewCard = getButton(page, /^Weekly review/);
  const review = page.getByTestId('weekly-review-screen');
  await app.open();
  await openTab(page, 'Week');
  for (const weekday of ['Monday', 'Tuesday', 'Wednesday']) {
    await logLentilsOn(page, weekday);
  }
  await expect(reviewCard).toContainText('3 of 4 days logged');

  await logLentilsOn(page, 'Thursday');
  await reviewCard.click();
  await expect(review).toContainText('Your first review is free');
  await expect(review.getByTestId('review-averages')).toContainText('4 of 7 days');
  await expect(review.getByTestId('ranking-row').first()).toContainText('Lentils, cooked');

  await app.changeSettings({ dateTime: '2027-01-14T12:30' });
  await app.reload();
  await openTab(page, 'Week');
  await logLentilsOn(page, 'Monday');
  await reviewCard.click();
  await expect(getButton(review, 'Unlock with Plus')).toBeVisible();
  await expect(review).not.toContainText(/Lentils|\d\sg/);

  await getButton(review, /^Open your free review/).click();
  await expect(review.getByTestId('review-averages')).toContainText('4 of 7 days');
});

test('a bar speaks its value and opens its day', async ({ app, page }) => {
  await app.open({ sampleDayCount: 14 });
  await openTab(page, 'Week');
  await getButton(page, 'Previous week').click();
  await expect(getDayBar(page, 'Friday, January 1, Nothing logged')).toBeVisible();

  await getDayBar(page, /^Tuesday, December 29, Protein [\d.]+\sg of 84\sg/).click();

  await expect(page.getByRole('heading', { name: 'Tuesday, December 29' })).toBeVisible();
  await expect(getMealCards(page.getByTestId('day-screen'))).toHaveCount(4);
});

test('a free user sees a preview of Insights, and Insights after a purchase', async ({
  app,
  page,
}) => {
  await app.open({ sampleDayCount: 14 });
  await openTab(page, 'Week');
  await getOption(page, 'Insights').click();
  await expect(page.getByTestId('plus-preview')).toBeVisible();
  await expect(page.getByTestId('week-screen')).not.toContainText(/\d\sg/);

  await buyPlus(page);

  await expect(page.getByTestId('best-streak')).toContainText(/\d+ days?/);
});

test('a paid user reads trends by button and by touch, and sees top foods and meals', async ({
  app,
  page,
}) => {
  const trend = page.getByTestId('protein-trend');
  const readout = trend.getByTestId('trend-readout');
  await app.open({ sampleDayCount: 40, entitlement: 'lifetime' });
  await openTab(page, 'Week');
  await getOption(page, 'Insights').click();
  await expect(trend.getByRole('img', { name: /29 of 30 days logged; average/ })).toBeVisible();
  await expect(page.getByTestId('ranking-row')).toHaveCount(10);

  await getButton(trend, 'Previous day').click();
  await expect(readout).toContainText(/Wed, Jan 6[\d.]+\sg of 84\sg/);

  await trend.getByTestId('trend-plot').click({ position: { x: 3, y: 60 } });
  await expect(readout).toContainText('Wed, Dec 9');

  await getOption(page, '365 days').click();
  await expect(trend.getByRole('img', { name: /39 of 365 days logged/ })).toBeVisible();
  await expect(readout).toContainText('Dec 6 – Dec 12, 2026');
});
