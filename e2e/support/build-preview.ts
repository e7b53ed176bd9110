import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'vite';
import { viteConfig } from '../../dev/browser/vite.config';

/** Builds the preview once a run, with React's warnings left in. */
export default async function buildPreview() {
  const outDir = await mkdtemp(join(tmpdir(), 'callmark-preview-'));
  process.env.PREVIEW_BUILD = outDir;
  process.env.NODE_ENV = 'development';
  await build({
    ...viteConfig,
    mode: 'development',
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
