import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { saveDocuments } from '@react-native-documents/picker';
import type { Files, TemporaryFile } from '../files';
import { newId } from './ids';
import { pickFailure } from './logic/outcomes';
import { fileName, pathOf, uriOf } from './logic/paths';

const KEPT_FOLDER = `${DocumentDirectoryPath}/uploads`;

function keptPath(name: string): string {
  return `${KEPT_FOLDER}/${name}`;
}

export async function removeIfThere(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Takes over a file that a library made, and measures it. */
export async function adopt(
  uriOrPath: string,
  mimeType: string,
): Promise<TemporaryFile> {
  const path = `${CachesDirectoryPath}/${fileName(newId(), mimeType)}`;
  await moveFile(pathOf(uriOrPath), path);
  const { size } = await stat(path);
  return { uri: uriOf(path), mimeType, size };
}

async function saveJson(name: string, json: string): Promise<boolean> {
  const path = `${CachesDirectoryPath}/${name}`;
  await writeFile(path, json, 'utf8');
  try {
    const [saved] = await saveDocuments({
      sourceUris: [uriOf(path)],
      fileName: name,
      mimeType: 'application/json',
      copy: true,
    });
    if (saved.error) {
      throw new Error(saved.error);
    }
    return true;
  } catch (rejection) {
    if (pickFailure(rejection) === 'cancelled') {
      return false;
    }
    throw rejection;
  } finally {
    await removeIfThere(path);
  }
}

export const files: Files = {
  async keep({ uri, mimeType, size }) {
    const name = fileName(newId(), mimeType);
    await mkdir(KEPT_FOLDER, { NSURLIsExcludedFromBackupKey: true });
    await moveFile(pathOf(uri), keptPath(name));
    return { name, mimeType, size };
  },
  discard: ({ uri }) => removeIfThere(pathOf(uri)),
  list: async () => ((await exists(KEPT_FOLDER)) ? readdir(KEPT_FOLDER) : []),
  exists: name => exists(keptPath(name)),
  remove: name => removeIfThere(keptPath(name)),
  uri: async name => uriOf(keptPath(name)),
  async multipart({ name, mimeType }) {
    const body = new FormData();
    body.append('file', { uri: uriOf(keptPath(name)), name, type: mimeType });
    return body;
  },
  saveJson,
};
