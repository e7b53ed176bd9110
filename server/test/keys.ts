import { readdir, rename } from 'node:fs/promises';
import { join } from 'node:path';

/** Takes the keys to stored secrets away. The result puts them back. */
export async function loseKeys(mediaDir: string) {
  const paths = (await readdir(mediaDir))
    .filter(name => name.startsWith('key-'))
    .map(name => join(mediaDir, name));
  await Promise.all(paths.map(path => rename(path, `${path}.lost`)));
  return async () => {
    await Promise.all(paths.map(path => rename(`${path}.lost`, path)));
  };
}
