import { readdirSync } from 'node:fs';
import { expect, it } from 'vitest';
import { read } from './project-files';

it.each(readdirSync('patches'))(
  'has applied %s to the installed version',
  name => {
    const [, library, version] = /^(.+)\+(.+)\.patch$/.exec(name);
    const patch = read(`patches/${name}`);
    const source = read(/^\+\+\+ b\/(.+)$/m.exec(patch)[1]);

    expect(
      JSON.parse(read(`node_modules/${library}/package.json`)).version,
    ).toBe(version);
    for (const [, added] of patch.matchAll(/^\+( .+)$/gm)) {
      expect(source).toContain(added);
    }
  },
);
