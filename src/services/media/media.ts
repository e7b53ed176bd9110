import type { KeptFile } from '../../device/files';
import type { Context } from '../context';
import { requireAccount } from '../session/signed-in';

/** About twenty photos, of those too old to be kept as files. */
const MAX_CHARACTERS = 8_000_000;

export interface MediaLoader {
  /** An address that `Image` can show, for a media key or a file still on the phone. */
  uri: (source: string | KeptFile) => Promise<string>;
  /** Shows a PDF in the system's viewer, under this name. False when no app on the phone can. */
  openPdf: (source: string | KeptFile, name: string) => Promise<boolean>;
}

/** A name that somebody typed, as one that a file system takes. */
function pdfFileName(name: string): string {
  const stem = name.replace(/\.pdf$/i, '').replace(/[\s/\\:*?"<>|%#.]+/g, ' ');
  return `${[...stem].slice(0, 60).join('').trim() || 'Callmark'}.pdf`;
}

export function createMedia({
  api,
  device,
  store,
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

  const addressOf: MediaLoader['uri'] = async source => {
    if (typeof source !== 'string') {
      return device.files.uri(source.name);
    }
    const downloads = device.files.downloadsOf(
      requireAccount(store).profile.id,
    );
    return (await downloads.find(source)) ?? load(source);
  };

  return {
    uri: addressOf,
    openPdf: async (source, name) =>
      device.files.open({
        name: pdfFileName(name),
        mimeType: 'application/pdf',
        base64: await device.files.read(await addressOf(source)),
      }),
    clear: () => cache.clear(),
  };
}
