import pLimit from 'p-limit';
import type { Files, KeptFile, TemporaryFile } from './files';

/** The app's own folder. */
interface Folder extends Pick<Files, 'exists' | 'remove' | 'uri'> {
  newName: (mimeType: string) => string;
  /** Rejects when the phone is full, leaving the file where it was. */
  moveIn: (file: TemporaryFile, name: string) => Promise<void>;
  multipart: (uri: string, file: KeptFile) => Promise<FormData>;
}

type KeptFiles = Pick<
  Files,
  'keep' | 'ensureStored' | 'exists' | 'remove' | 'uri' | 'multipart'
>;

/** Lets a file that the folder has no room for be shown and sent like any other. */
export function createKeptFiles(folder: Folder): KeptFiles {
  const outside = new Map<string, TemporaryFile>();
  const serially = pLimit(1);

  const uri: Files['uri'] = async name =>
    outside.get(name)?.uri ?? folder.uri(name);

  return {
    uri,
    async keep(file) {
      const { mimeType, size } = file;
      const name = folder.newName(mimeType);
      await folder.moveIn(file, name).catch(() => outside.set(name, file));
      return { name, mimeType, size };
    },
    ensureStored: ({ name }) =>
      serially(async () => {
        const file = outside.get(name);
        if (file) {
          await folder.moveIn(file, name);
          outside.delete(name);
        }
      }),
    exists: async name => outside.has(name) || folder.exists(name),
    remove(name) {
      outside.delete(name);
      return folder.remove(name);
    },
    multipart: async file => folder.multipart(await uri(file.name), file),
  };
}
