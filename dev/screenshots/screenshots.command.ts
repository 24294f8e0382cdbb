// npm run screenshots -- [--language de] [--theme dark] [--width 320] [--text-size 200] [--area week]
// npm run screenshots -- --readme
import { chromium } from '@playwright/test';
import { execSync } from 'node:child_process';
import path from 'node:path';
import {
  CHROMIUM_LAUNCH_OPTIONS,
  PHONE_CONTEXT_OPTIONS,
} from '../../test/e2e/support/chromium.support';
import { captureReadmeImage } from './readme.capture';
import { parseOptions } from './screenshots.options';
import { captureTours } from './tour.capture';
import { PROJECT_DIRECTORY } from './tour.data';

/** Builds the production preview and serves it on loopback, at `E2E_PORT` or any free port. */
async function startPreviewServer() {
  const { build, preview } = await import('vite');
  const configFile = path.join(PROJECT_DIRECTORY, 'dev/vite.config.mts');
  execSync('npm run -s catalog', { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
  await build({ configFile, logLevel: 'error' });
  return preview({
    configFile,
    preview: { port: Number(process.env.E2E_PORT ?? 0), strictPort: true },
  });
}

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
