import { defineConfig } from '@playwright/test';
import { clamp } from 'es-toolkit';
import { availableParallelism } from 'node:os';
import {
  CHROMIUM_LAUNCH_OPTIONS,
  PHONE_CONTEXT_OPTIONS,
} from './test/e2e/support/chromium.support';

const port = process.env.E2E_PORT ?? '5199';
const baseURL = `http://127.0.0.1:${port}`;
const { viewport, locale, ...contextOptions } = PHONE_CONTEXT_OPTIONS;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  retries: 0,
  workers: clamp(availableParallelism() - 1, 2, 4),
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL,
    viewport,
    locale,
    contextOptions,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: [
      'npm run -s catalog',
      'npx vite build --config dev/vite.config.mts --logLevel error',
      `npx vite preview --config dev/vite.config.mts --port ${port} --strictPort`,
    ].join(' && '),
    url: baseURL,
    timeout: 180_000,
  },
});
