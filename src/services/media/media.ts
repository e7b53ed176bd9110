import type { KeptFile } from '../../device/files';
import type { Context } from '../context';

/** About twenty photos. */
const MAX_CHARACTERS = 8_000_000;

export interface MediaLoader {
  /** An address that `Image` can show, for a media key or a file still on the phone. */
  uri: (source: string | KeptFile) => Promise<string>;
}

export function createMedia({
  api,
  device,
}: Context): MediaLoader & { clear: () => void } {
  /** The least recently used comes first. */
  const cache = new Map<string, { uri: Promise<string>; length: number }>();

  function trim(): void {
    let total = 0;
    for (const [key, { length }] of [...cache].reverse()) {
      if (total > MAX_CHARACTERS) {
        cache.delete(key);
      }
      total += length;
    }
  }

  async function load(key: string): Promise<string> {
    const item = cache.get(key) ?? { uri: api.download(key), length: 0 };
    cache.delete(key);
    cache.set(key, item);
    try {
      const uri = await item.uri;
      item.length = uri.length;
      trim();
      return uri;
    } catch (error) {
      cache.delete(key);
      throw error;
    }
  }

  return {
    uri: source =>
      typeof source === 'string' ? load(source) : device.files.uri(source.name),
    clear: () => cache.clear(),
  };
}
