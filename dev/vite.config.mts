import path from 'node:path';
import { defineConfig } from 'vite';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '..');
const BROWSER_DIRECTORY = path.join(import.meta.dirname, 'browser');

// React Native libraries keep their browser code in `.web.*` files, and JSX in `.js` files.
const BASE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const extensions = [...BASE_EXTENSIONS.map(extension => `.web${extension}`), ...BASE_EXTENSIONS];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: BROWSER_DIRECTORY,
  appType: 'mpa',
  cacheDir: path.join(PROJECT_DIRECTORY, '.cache/vite'),
  clearScreen: false,
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    // The scan of these pages finds every other dependency before the first request.
    entries: ['index.html', 'app.html'],
    include: ['comlink', 'es-toolkit', 'react/jsx-dev-runtime', 'react/jsx-runtime'],
    // This package locates its WebAssembly file relative to its own URL.
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { moduleTypes, resolve: { extensions } },
  },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  worker: { format: 'es' },
  build: {
    outDir: path.join(PROJECT_DIRECTORY, '.cache/preview'),
    emptyOutDir: true,
    // The app is one chunk, so that it needs no network once it has loaded.
    chunkSizeWarningLimit: Infinity,
    // Image capture clones the document, which would request preloaded modules again.
    modulePreload: false,
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['index.html', 'app.html'].map(page => path.join(BROWSER_DIRECTORY, page)),
      moduleTypes,
    },
  },
}));
