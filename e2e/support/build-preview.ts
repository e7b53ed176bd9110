import { join, resolve } from 'node:path';
import { build } from 'vite';
import { viteConfig } from '../../dev/browser/vite.config';

export const PREVIEW_BUILD = resolve('build/preview');

/** Builds what `startEnvironment` serves. */
export async function buildPreview(mode: 'development' | 'production') {
  process.env.NODE_ENV = mode;
  await build({
    ...viteConfig,
    mode,
    define: { ...viteConfig.define, __DEV__: mode === 'development' },
    build: {
      outDir: PREVIEW_BUILD,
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
}
