import { defineConfig } from 'vitest/config';

// Apart from `npm test`, because it reads what `npm run bundle` wrote.
export default defineConfig({
  test: { include: ['test/native/bundles.check.ts'], testTimeout: 300_000 },
});
