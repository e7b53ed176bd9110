import { resolve } from 'node:path';
import { build } from 'vite';

export const CONSOLE_BUILD = resolve('build/console');

export async function buildConsole(mode: 'development' | 'production') {
  process.env.NODE_ENV = mode;
  await build({
    configFile: 'console/vite.config.ts',
    mode,
    build: {
      outDir: CONSOLE_BUILD,
      minify: mode === 'production',
      // Minifying also rewrites the styles, which tests should see as they are released.
      cssMinify: true,
      chunkSizeWarningLimit: Infinity,
    },
  });
}
