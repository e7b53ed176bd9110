import { Buffer } from 'buffer/index.js';
import { Zip, ZipPassThrough } from 'fflate';

/** Well within the format's 4 GiB and 65,535 entries. */
const MAX_BYTES = 2 ** 31;
const MAX_FILES = 60_000;

/** The files of each archive, of which there is at least one. */
export function inArchives<File extends { size: number }>(
  files: readonly File[],
): File[][] {
  let current: File[] = [];
  let bytes = 0;
  const archives = [current];
  for (const file of files) {
    if (bytes + file.size > MAX_BYTES || current.length === MAX_FILES) {
      current = [];
      bytes = 0;
      archives.push(current);
    }
    current.push(file);
    bytes += file.size;
  }
  return archives;
}

/** Each call resolves once its bytes are written, and nothing of a file is kept after that. */
interface ZipWriter {
  add: (name: string, bytes: Uint8Array) => Promise<void>;
  end: () => Promise<void>;
}

/** It does not compress, since photos and PDFs would not shrink. */
export function createZipWriter(
  append: (base64: string) => Promise<void>,
): ZipWriter {
  const waiting: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    waiting.push(chunk);
  });

  async function flush(): Promise<void> {
    for (const chunk of waiting.splice(0)) {
      await append(Buffer.from(chunk).toString('base64'));
    }
  }

  return {
    add(name, bytes) {
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      entry.push(bytes, true);
      return flush();
    },
    end() {
      zip.end();
      return flush();
    },
  };
}
