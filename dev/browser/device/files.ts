import { memoize } from '@callmark/contract';
import { createStore, del, get, keys, set } from 'idb-keyval';
import type {
  FileContents,
  FileInParts,
  Files,
  TemporaryFile,
} from '../../../src/device/files';
import { createKeptFiles } from '../../../src/device/kept-files';
import { downloadsOf } from './downloads';
import { requireRoom } from './storage';

const store = createStore('callmark-files', 'files');

export function temporaryFile(blob: Blob): TemporaryFile {
  return {
    uri: URL.createObjectURL(blob),
    mimeType: blob.type,
    size: blob.size,
  };
}

async function read(name: string): Promise<Blob> {
  const blob = await get<Blob>(name, store);
  if (!blob) {
    throw new Error(`There is no file named ${name}.`);
  }
  return blob;
}

async function downloadInParts({
  name,
  mimeType,
  write,
}: FileInParts): Promise<boolean> {
  const parts: Blob[] = [];
  await write(async base64 => {
    parts.push(
      new Blob([Uint8Array.from(atob(base64), byte => byte.charCodeAt(0))]),
    );
  });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  link.download = name;
  link.click();
  return true;
}

const download = ({ base64, ...file }: FileContents): Promise<boolean> =>
  downloadInParts({ ...file, write: append => append(base64) });

export const files: Files = {
  ...createKeptFiles({
    newName: () => crypto.randomUUID(),
    async moveIn({ uri }, name) {
      requireRoom();
      await set(name, await (await fetch(uri)).blob(), store);
    },
    exists: async name => (await get(name, store)) !== undefined,
    remove: name => del(name, store),
    uri: async name => URL.createObjectURL(await read(name)),
    async multipart(uri) {
      const body = new FormData();
      body.append('file', await (await fetch(uri)).blob());
      return body;
    },
  }),
  discard: async ({ uri }) => URL.revokeObjectURL(uri),
  list: () => keys<string>(store),
  async read(uri) {
    const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
    return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
  },
  downloadsOf: memoize(downloadsOf),
  save: download,
  saveInParts: downloadInParts,
  // A headless or phone browser has no viewer of its own.
  open: download,
  async clearOpened() {},
};
