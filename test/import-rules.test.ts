import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, relative, resolve } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

/** Lints a server of two files, one of which imports the other. */
function rulesBrokenBy(importer: string, imported: string) {
  const cwd = mkdtempSync(join(tmpdir(), 'callmark-lint-'));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  const [from, to] = [importer, imported].map(path =>
    join(cwd, 'server/src', path),
  );
  for (const path of [from, to]) {
    mkdirSync(dirname(path), { recursive: true });
  }
  writeFileSync(to, '');
  writeFileSync(from, `import './${relative(dirname(from), to)}';`);

  const { stdout } = spawnSync(
    resolve('node_modules/.bin/depcruise'),
    [
      'server',
      '--config',
      resolve('.dependency-cruiser.js'),
      '--output-type',
      'json',
    ],
    { cwd, encoding: 'utf8' },
  );
  return JSON.parse(stdout).summary.violations.map(({ rule }) => rule.name);
}

it.each([
  [
    'platform/db/scope.ts',
    'features/talent/tables.ts',
    ['platform-knows-no-feature'],
  ],
  [
    'features/shifts/read.ts',
    'features/payments/pay-run.ts',
    ['features-call-down'],
  ],
  ['features.ts', 'features/unlisted/routes.ts', ['feature-not-in-the-order']],
  ['features/shifts/read.ts', 'features/payments/tables.ts', []],
  ['features/payments/pay-run.ts', 'features/shifts/read.ts', []],
])('finds that %s importing %s breaks %j', (importer, imported, rules) => {
  expect(rulesBrokenBy(importer, imported)).toEqual(rules);
});
