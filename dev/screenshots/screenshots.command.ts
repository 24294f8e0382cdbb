// npm run screenshots -- [--language de] [--theme dark] [--width 320] [--text-size 200] [--area week]
// npm run screenshots -- --readme
import { chromium } from '@playwright/test';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../catalog/paths.constant';
import {
  CHROMIUM_LAUNCH_OPTIONS,
  PHONE_CONTEXT_OPTIONS,
} from '../../test/e2e/support/chromium.support';
import { startPreviewServer } from '../server/preview.server';
import { captureReadmeImage } from './readme.capture';
import { parseOptions } from './screenshots.options';
import { captureTours } from './tour.capture';

async function runCommand(): Promise<void> {
  const options = parseOptions();
  const server = await startPreviewServer();
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  try {
    const baseURL = server.resolvedUrls?.local[0];
    const page = await browser.newPage({ ...PHONE_CONTEXT_OPTIONS, baseURL });
    const outputPath = await (options.readme
      ? captureReadmeImage(page)
      : captureTours(page, options));
    console.log(`Wrote ${path.relative(PROJECT_DIRECTORY, outputPath)}`);
  } finally {
    await browser.close();
    await server.close();
  }
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
