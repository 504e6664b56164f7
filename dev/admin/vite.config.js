import path from 'node:path';

import { defineConfig } from 'vite';

import { LOOPBACK_HOST, PORTS, ROOT_DIRECTORY } from '../runner/settings.js';

export default defineConfig({
  root: path.join(ROOT_DIRECTORY, 'dev/admin'),
  // Servers with different port offsets run at the same time, and must not share a cache.
  cacheDir: path.join(ROOT_DIRECTORY, `node_modules/.vite/back-office-${PORTS.backOffice}`),
  clearScreen: false,
  esbuild: { jsx: 'automatic' },
  optimizeDeps: { include: ['react/jsx-dev-runtime'] },
  define: {
    'import.meta.env.EMULATOR_ADDRESS': JSON.stringify({ host: LOOPBACK_HOST, ports: PORTS }),
  },
  server: {
    host: LOOPBACK_HOST,
    port: PORTS.backOffice,
    strictPort: true,
    // A reload after a file change would fail a test that is running.
    watch: process.env.STUDIOLO_WATCH_FILES ? {} : null,
    fs: { allow: [ROOT_DIRECTORY] },
  },
});
