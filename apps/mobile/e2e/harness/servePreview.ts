import { rm } from 'node:fs/promises';
import path from 'node:path';

/** Global setup: builds the preview, serves it on a free port, and returns the teardown. */
export default async function servePreview(): Promise<() => Promise<void>> {
  if (process.env.PREVIEW_URL) {
    return async () => {};
  }

  const { build, preview } = await import('vite');
  const outDir = path.join(process.env.E2E_RUN_DIRECTORY!, 'preview');
  const config = {
    configFile: path.resolve(__dirname, '../../dev/vite.config.mts'),
    logLevel: 'warn',
    build: { outDir },
    preview: { port: 0 },
  } as const;

  await build(config);
  const server = await preview(config);
  process.env.PREVIEW_URL = server.resolvedUrls!.local[0];

  return async () => {
    await server.close();
    await rm(outDir, { recursive: true });
  };
}
