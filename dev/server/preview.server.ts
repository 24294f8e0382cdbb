import path from 'node:path';
import type { BuildEnvironmentOptions } from 'vite';
import { updateCatalog } from '../../catalog/catalog.updater';

const CONFIG_PATH = path.join(__dirname, '../vite.config.mts');

/** Builds the production preview and serves it on loopback, at `E2E_PORT` or any free port. */
export async function startPreviewServer(buildOptions: BuildEnvironmentOptions = {}) {
  const { build, preview } = await import('vite');
  const config = { configFile: CONFIG_PATH, logLevel: 'error', build: buildOptions } as const;
  await updateCatalog();
  await build(config);
  return preview({
    ...config,
    preview: { port: Number(process.env.E2E_PORT ?? 0), strictPort: true },
  });
}
