// Completes the exported desktop app: adds the manifest's icons and precaches every file.
import { cpSync } from 'node:fs';
import path from 'node:path';
import { generateSW } from 'workbox-build';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'desktop', 'dist');
const MAX_FILE_BYTES = 10 * 1024 * 1024;

async function buildServiceWorker(): Promise<void> {
  cpSync(path.join(ROOT_DIRECTORY, 'assets', 'web'), path.join(OUTPUT_DIRECTORY, 'icons'), {
    recursive: true,
  });
  const { count, size, warnings } = await generateSW({
    swDest: path.join(OUTPUT_DIRECTORY, 'service-worker.js'),
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ['**/*'],
    // Replaces the default, which skips node_modules and with it the fonts.
    globIgnores: ['**/*.map', 'metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    navigateFallback: '/index.html',
    inlineWorkboxRuntime: true,
    sourcemap: false,
    // The first version serves the open page immediately. An update waits for all windows to close.
    clientsClaim: true,
    skipWaiting: false,
  });
  // A warning means that a file is not precached, so the app would fail offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`The service worker precaches ${count} files, ${(size / 1e6).toFixed(1)} MB`);
}

void buildServiceWorker();
