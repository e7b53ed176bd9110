import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';

/** The drawing libraries ship web builds of their own under the first two. */
const extensions = [
  '.web.mjs',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

export const viteConfig: InlineConfig = {
  configFile: false,
  root: import.meta.dirname,
  cacheDir: '../.data/vite',
  plugins: [react()],
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  logLevel: 'warn',
  clearScreen: false,
};
