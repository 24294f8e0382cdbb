import type { Page } from '@playwright/test';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../catalog/paths.constant';
import { AppDriver } from '../../test/e2e/support/app.driver';
import { getPhoneViewport, scrollToPage, waitUntilStable } from './page.helper';
import type { ScreenshotOptions } from './screenshots.options';
import { TourDriver } from './tour.driver';
import { TOURS } from './tour.list';

/** Ends lists that load more rows as they scroll. */
const MAX_PAGE_COUNT = 6;

async function capturePages(page: Page, pathPrefix: string): Promise<void> {
  for (let index = 0; index < MAX_PAGE_COUNT && (await scrollToPage(page, index)); index++) {
    await waitUntilStable(page);
    await page.screenshot({ path: `${pathPrefix}-${index + 1}.png` });
  }
  await scrollToPage(page, 0);
}

/** Writes a screenshot of each page of each checkpoint. Returns the output directory. */
export async function captureTours(page: Page, options: ScreenshotOptions): Promise<string> {
  const { language, theme, width, 'text-size': textSize, area: areas } = options;
  const variantName = [language, theme, width, textSize].join('-');
  const outputDirectory = path.join(PROJECT_DIRECTORY, '.cache/screenshots', variantName);
  await page.setViewportSize(getPhoneViewport(width));

  for (const [area, runTour] of Object.entries(TOURS).filter(([name]) => areas.includes(name))) {
    const areaDirectory = path.join(outputDirectory, area);
    await rm(areaDirectory, { recursive: true, force: true });
    let checkpointCount = 0;
    const onCheckpoint = (checkpointName: string) => {
      const checkpointNumber = String(++checkpointCount).padStart(2, '0');
      return capturePages(page, path.join(areaDirectory, `${checkpointNumber}-${checkpointName}`));
    };
    const fontScale = textSize / 100;
    await runTour(
      new TourDriver(new AppDriver(page), { language, theme, fontScale, onCheckpoint }),
    );
    console.log(`${area}: ${checkpointCount} checkpoints`);
  }
  return outputDirectory;
}
