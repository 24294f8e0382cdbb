import type { Page } from '@playwright/test';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../catalog/paths.constant';
import { AppDriver } from '../../test/e2e/support/app.driver';
import { composePhones, SCREEN_SIZE } from './phoneFrame.helper';
import { LENTIL_QUERIES } from './tour.data';
import { TourDriver } from './tour.driver';

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'docs/images/screens.png');

async function tourMainScreens(tour: TourDriver): Promise<void> {
  const result = tour.page.getByTestId('search-result').filter({ hasText: /Lentils, cooked/ });
  // Just before the sample lunch, which would fill the fiber ring.
  await tour.openApp({ sampleDayCount: 30, entitlement: 'lifetime', dateTime: '2027-01-07T12:05' });
  await tour.openTab('saved');
  await tour.pressControl(tour.page.getByRole('button', { name: 'Log 1 serving: Chickpea salad' }));
  await tour.pressButton('common.dismiss');
  await tour.openTab('today');
  await tour.visitCheckpoint('today', 'today.logAgain');

  await tour.pressButton('meal.add');
  await tour.fillField('search.field', LENTIL_QUERIES.en);
  await tour.pressControl(result.getByRole('button').last());
  await tour.visitCheckpoint('search', 'common.save');
  await tour.pressControl(result.getByRole('button').first());
  await tour.visitCheckpoint('amount-picker', 'amount.unit');
  await tour.closeSheet();
  await tour.pressButton('common.back');
  await tour.closeSheet('common.discard.confirm');

  await tour.openTab('week');
  await tour.pressButton('week.previous.week');
  await tour.visitCheckpoint('week', 'week.card.title');
}

/** Writes the README's image of four screens. Returns its path. */
export async function captureReadmeImage(page: Page): Promise<string> {
  const screenshots: Buffer[] = [];
  async function onCheckpoint(): Promise<void> {
    screenshots.push(await page.screenshot({ style: '::selection { background: none; }' }));
  }
  await page.setViewportSize(SCREEN_SIZE);
  await tourMainScreens(
    new TourDriver(new AppDriver(page), {
      language: 'en',
      theme: 'light',
      fontScale: 1,
      onCheckpoint,
    }),
  );

  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  await composePhones(screenshots).png({ compressionLevel: 9 }).toFile(OUTPUT_PATH);
  return OUTPUT_PATH;
}
