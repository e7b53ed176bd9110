import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'vite';
import { viteConfig } from '../../dev/browser/vite.config';

/** Builds what `startEnvironment` serves, and returns a function that removes it. */
export async function buildPreview(mode: 'development' | 'production') {
  const outDir = await mkdtemp(join(tmpdir(), 'callmark-preview-'));
  process.env.PREVIEW_BUILD = outDir;
  process.env.NODE_ENV = mode;
  await build({
    ...viteConfig,
    mode,
    define: { ...viteConfig.define, __DEV__: mode === 'development' },
    build: {
      outDir,
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: [
          join(viteConfig.root!, 'index.html'),
          join(import.meta.dirname, 'sign-in-script.ts'),
        ],
        preserveEntrySignatures: 'exports-only',
        output: { entryFileNames: '[name].js' },
      },
    },
  });
  return () => rm(outDir, { recursive: true });
}

/** Once a run of the journeys, with React's warnings left in. */
export default () => buildPreview('development');
