// Checks what `npm run bundle` wrote.
import { spawnSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const MOST_BYTES = 4_483_882;
const SHIPPED =
  /^(index\.js$|App\.tsx$|app\.json$|__prelude__$|src\/|contract\/|node_modules\/)/;
const HERMESC = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx' : 'linux64'
}-bin/hermesc`;

function fail(reason: string): void {
  console.error(reason);
  process.exitCode = 1;
}

for (const platform of ['android', 'ios']) {
  const bundle = `build/${platform}.bundle`;

  const { size } = statSync(bundle);
  console.log(`${bundle}: ${size.toLocaleString('en')} bytes`);
  if (size > MOST_BYTES) {
    fail(
      `${bundle} is over its limit of ${MOST_BYTES.toLocaleString('en')} bytes.`,
    );
  }

  const map: { sources: string[] } = JSON.parse(
    readFileSync(`${bundle}.map`, 'utf8'),
  );
  map.sources
    .map(source => relative('.', source))
    .filter(source => !SHIPPED.test(source))
    .forEach(source => fail(`${bundle} holds ${source}, which must not ship.`));

  const hermes = [
    '-w',
    '-O',
    '-emit-binary',
    '-out',
    `build/${platform}.hbc`,
    bundle,
  ];
  if (spawnSync(HERMESC, hermes, { stdio: 'inherit' }).status !== 0) {
    fail(`Hermes cannot compile ${bundle}.`);
  }
}
