import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { build, preview } from 'vite';

/** Builds and serves the preview, sets PREVIEW_URL, and returns the teardown function. */
export default async function servePreview() {
  const outDir = await mkdtemp(path.join(tmpdir(), 'health-summit-preview-'));
  // A development build keeps React's warnings, which fail the tests.
  process.env.NODE_ENV = 'development';
  const config = {
    configFile: fileURLToPath(
      new URL('../../dev/preview/vite.config.mjs', import.meta.url),
    ),
    mode: 'development',
    logLevel: 'error',
    build: { outDir },
    preview: { port: 0 },
  };
  await build(config);
  const server = await preview(config);
  process.env.PREVIEW_URL = server.resolvedUrls.local[0];

  return async function stopPreview() {
    await server.close();
    await rm(outDir, { recursive: true });
  };
}
