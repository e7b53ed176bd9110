import { spawnSync } from 'node:child_process';
import { relative } from 'node:path';
import { describe, expect, it } from 'vitest';
import { read } from './project-files';
import { startBundle } from './start-bundle';

const SHIPPED =
  /^(index\.js$|App\.tsx$|app\.json$|__prelude__$|src\/|contract\/|node_modules\/)/;
const HOST = process.platform === 'darwin' ? 'osx' : 'linux64';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HOST}-bin/hermesc`;

describe.each(['android', 'ios'])('the %s bundle', platform => {
  const bundle = `build/${platform}.bundle`;

  it('holds nothing from dev/, the tests or the server', () => {
    const sources = JSON.parse(read(`${bundle}.map`)).sources.map(source =>
      relative('.', source),
    );
    expect(sources).toContain('App.tsx');
    expect(sources.filter(source => !SHIPPED.test(source))).toEqual([]);
  });

  // The compiler is published for macOS, and for Linux on x64 only.
  it.runIf(HOST === 'osx' || process.arch === 'x64')(
    'compiles with Hermes',
    () => {
      const flags = [
        '-w',
        '-O',
        '-emit-binary',
        '-out',
        `build/${platform}.hbc`,
      ];
      const { status, stderr } = spawnSync(HERMESC, [...flags, bundle], {
        encoding: 'utf8',
      });
      expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
    },
  );

  it('starts and reaches the sign-in screen', async () => {
    const app = startBundle(read(bundle), { API_URL: 'https://example.com' });
    await expect
      .poll(() => app.texts, { timeout: 30_000 })
      .toContain('Sign in');
    expect(app.errors).toEqual([]);
  });

  it('will not start against a plain HTTP server', () => {
    const app = startBundle(read(bundle), { API_URL: 'http://example.com' });
    expect(app.errors).toEqual([expect.stringContaining('starts https://')]);
  });
});
