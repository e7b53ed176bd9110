import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  // Addresses are relative to the page's `<base>`, which the server sets from PUBLIC_URL.
  base: './',
  plugins: [react()],
  logLevel: 'warn',
  clearScreen: false,
  build: {
    emptyOutDir: true,
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1000,
    // zod must be configured before any chunk builds a schema.
    rolldownOptions: { output: { strictExecutionOrder: true } },
  },
});
