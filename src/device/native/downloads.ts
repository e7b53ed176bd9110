import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { Downloads } from '../files';
import { fileName, idOf, uriOf } from './logic/paths';
import { removeIfThere } from './remove-if-there';

/** A file has this name until all of it is written. */
const PARTIAL = 'partial';

export function downloadsOf(userId: string): Downloads {
  const folder = `${DocumentDirectoryPath}/downloads/${userId}`;

  async function list(): Promise<
    { key: string; size: number; path: string }[]
  > {
    const items = (await exists(folder)) ? await readDir(folder) : [];
    return items
      .filter(({ name }) => name !== PARTIAL)
      .map(({ name, size, path }) => ({ key: idOf(name), size, path }));
  }

  async function pathTo(key: string): Promise<string | undefined> {
    return (await list()).find(each => each.key === key)?.path;
  }

  return {
    list,
    async find(key) {
      const path = await pathTo(key);
      return path ? uriOf(path) : null;
    },
    async write(key, { mimeType, base64 }) {
      const partial = `${folder}/${PARTIAL}`;
      await mkdir(folder, { NSURLIsExcludedFromBackupKey: true });
      await removeIfThere(partial);
      await writeFile(partial, base64, 'base64');
      await moveFile(partial, `${folder}/${fileName(key, mimeType)}`);
    },
    async remove(key) {
      const path = await pathTo(key);
      if (path) {
        await unlink(path);
      }
    },
    clear: () => removeIfThere(folder),
  };
}
