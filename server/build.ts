import { execSync } from 'node:child_process';
import { cp, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import { build as buildPages } from 'vite';
import root from '../package.json';
import server from './package.json';

const FOLDER = 'build/callmark-server';

/** The contract is compiled in. Everything else is installed. */
const dependencies = Object.fromEntries(
  Object.entries(server.dependencies).filter(
    ([name]) => name !== '@callmark/contract',
  ),
);

/**
 * These are compiled in too, since Node takes half a second to load their hundreds of
 * small files. They are still installed, for their licences and for `npm audit`.
 */
const SLOW_TO_LOAD = [
  'date-fns',
  'drizzle-orm',
  'hucre',
  'libphonenumber-js',
  'zod',
];

function writeManifest(path: string, fields: object): Promise<void> {
  const manifest = { version: server.version, private: true, ...fields };
  return writeFile(join(FOLDER, path), JSON.stringify(manifest, null, 2));
}

for (const stale of ['server/build', FOLDER]) {
  await rm(stale, { recursive: true, force: true });
}

const bundling: BuildOptions = {
  outdir: 'server/build',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies).filter(
    name => !SLOW_TO_LOAD.includes(name),
  ),
};
await build({
  ...bundling,
  entryPoints: {
    main: 'server/src/main.ts',
    'pdf-worker': 'server/src/features/payroll-files/pdf-worker.js',
    'workbook-worker': 'server/src/features/imports/files/workbook-worker.js',
  },
});
// In several files, so that a command loads only its own action.
await build({
  ...bundling,
  entryPoints: { admin: 'server/src/admin/main.ts' },
  splitting: true,
  chunkNames: 'admin-[hash]',
});

await buildPages({
  configFile: 'console/vite.config.ts',
  build: { outDir: resolve('server/build/console') },
});

for (const path of [
  'server/build',
  'server/migrations',
  'package-lock.json',
  '.npmrc',
]) {
  await cp(path, join(FOLDER, path), { recursive: true });
}

// The server stays a workspace, so the checkout's lockfile holds as it is, and
// npm has only to drop from it what the server does not use.
await writeManifest('server/package.json', {
  name: server.name,
  type: server.type,
  dependencies,
});
await writeManifest('package.json', {
  name: root.name,
  workspaces: ['server'],
  scripts: { server: root.scripts.server, admin: 'node server/build/admin.js' },
  scarfSettings: root.scarfSettings,
  engines: root.engines,
});
execSync('npm prune --package-lock-only --offline --no-audit', { cwd: FOLDER });

console.log(`Built ${FOLDER}`);
