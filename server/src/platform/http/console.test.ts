import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../../../test/harness';
import { serveConsole } from './console';

it('serves the page at any address under a strict policy, and its files to keep', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'callmark-console-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await mkdir(join(folder, 'assets'));
  await writeFile(join(folder, 'index.html'), '<base href="/console/" />');
  await writeFile(join(folder, 'assets/index-1a2b.js'), '');
  const { url, close } = await startTestServer({
    console: serveConsole(folder, { PUBLIC_URL: 'https://example.org/crew' }),
  });
  onTestFinished(close);

  for (const path of ['', '/', '/settings/venues/new?search=a']) {
    const page = await fetch(`${url}/console${path}`);
    expect(await page.text()).toBe('<base href="/crew/console/" />');
    expect(page.headers.get('cache-control')).toBe('no-store');
    expect(page.headers.get('content-security-policy')).toMatch(
      /^default-src 'none';script-src 'self';(?!.*(https:|\*))/,
    );
  }

  const file = await fetch(`${url}/console/assets/index-1a2b.js`);
  expect(file.headers.get('cache-control')).toContain('immutable');

  const gone = await fetch(`${url}/console/assets/index-0000.js`);
  expect([gone.status, gone.headers.get('cache-control')]).toEqual([
    404,
    'no-store',
  ]);
});
