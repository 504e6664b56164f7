import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vite';

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  // The URL path of an HTTP function is not known at build time.
  base: './',
  // The back office is a client of the same Firebase web app as the phone app.
  envDir: fileURLToPath(new URL('..', import.meta.url)),
  envPrefix: 'EXPO_PUBLIC_',
  esbuild: { jsx: 'automatic' },
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 1200 },
});
