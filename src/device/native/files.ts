import {
  appendFile,
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  stat,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { saveDocuments } from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import { Buffer } from 'buffer/index.js';
import { fromDataUri, toDataUri } from '../../utils/data-uri';
import type { FileContents, FileInParts, Files, TemporaryFile } from '../files';
import { createKeptFiles } from '../kept-files';
import { downloadsOf } from './downloads';
import { newId } from './ids';
import { hasNoViewer, pickFailure } from './logic/outcomes';
import { fileName, pathOf, uriOf } from './logic/paths';
import { removeIfThere } from './remove-if-there';
import { systemSheets } from './system-sheets';

const KEPT_FOLDER = `${DocumentDirectoryPath}/uploads`;
const OPENED_FOLDER = `${CachesDirectoryPath}/opened`;

function keptPath(name: string): string {
  return `${KEPT_FOLDER}/${name}`;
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

async function saveInParts({
  name,
  mimeType,
  write,
}: FileInParts): Promise<boolean> {
  // A save that was given up may still be writing a file of the same name.
  const folder = `${OPENED_FOLDER}/${newId()}`;
  const path = `${folder}/${name}`;
  try {
    await mkdir(folder);
    await writeFile(path, '');
    await write(base64 => appendFile(path, base64, 'base64'));
    const [saved] = await systemSheets.track(
      saveDocuments({
        sourceUris: [uriOf(path)],
        fileName: name,
        mimeType,
        copy: true,
      }),
    );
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
    await removeIfThere(folder);
  }
}

/** The viewer reads the file after this resolves, so the copy cannot be deleted here. */
async function open({
  name,
  mimeType,
  base64,
}: FileContents): Promise<boolean> {
  const path = `${OPENED_FOLDER}/${name}`;
  await mkdir(OPENED_FOLDER);
  await writeFile(path, base64, 'base64');
  try {
    await viewDocument({ uri: uriOf(path), mimeType });
    return true;
  } catch (rejection) {
    if (hasNoViewer(rejection)) {
      return false;
    }
    throw rejection;
  }
}

/** A photo that the phone had no room to write. React Native can show and upload it from memory. */
export function inMemory(bytes: ArrayBuffer, mimeType: string): TemporaryFile {
  const uri = toDataUri({
    mimeType,
    base64: Buffer.from(bytes).toString('base64'),
  });
  return { uri, mimeType, size: bytes.byteLength };
}

async function moveIn({ uri }: TemporaryFile, name: string): Promise<void> {
  await mkdir(KEPT_FOLDER, { NSURLIsExcludedFromBackupKey: true });
  await (uri.startsWith('data:')
    ? writeFile(keptPath(name), fromDataUri(uri).base64, 'base64')
    : moveFile(pathOf(uri), keptPath(name)));
}

export const files: Files = {
  ...createKeptFiles({
    moveIn,
    newName: mimeType => fileName(newId(), mimeType),
    exists: name => exists(keptPath(name)),
    remove: name => removeIfThere(keptPath(name)),
    uri: async name => uriOf(keptPath(name)),
    async multipart(uri, { name, mimeType }) {
      const body = new FormData();
      body.append('file', { uri, name, type: mimeType });
      return body;
    },
  }),
  discard: ({ uri }) => removeIfThere(pathOf(uri)),
  list: async () => ((await exists(KEPT_FOLDER)) ? readdir(KEPT_FOLDER) : []),
  read: async uri =>
    uri.startsWith('data:')
      ? fromDataUri(uri).base64
      : readFile(pathOf(uri), 'base64'),
  downloadsOf,
  saveInParts,
  save: ({ base64, ...file }) =>
    saveInParts({ ...file, write: append => append(base64) }),
  open,
  clearOpened: () => removeIfThere(OPENED_FOLDER),
};
