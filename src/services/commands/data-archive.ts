import { dayOf, endpoints } from '@callmark/contract';
import { Buffer } from 'buffer/index.js';
import { fromDataUri } from '../../utils/data-uri';
import { createZipWriter, inArchives } from '../../utils/zip';
import { isRefusal, StorageFullError } from '../api/errors';
import type { Context } from '../context';

export interface ArchiveProgress {
  /** Counts of files. */
  done: number;
  total: number;
}

export interface ArchiveOptions {
  /** Stops the work after the file that is on its way, and saves nothing more. */
  signal?: AbortSignal;
  onProgress?: (progress: ArchiveProgress) => void;
}

/** Null for a file that the server no longer has or cannot read, which must not cost the person the rest. */
async function download({ api }: Context, key: string): Promise<Buffer | null> {
  try {
    return Buffer.from(fromDataUri(await api.download(key)).base64, 'base64');
  } catch (error) {
    if (isRefusal(error, 'not_found') || isRefusal(error, 'internal')) {
      return null;
    }
    throw error;
  }
}

async function saveArchives(
  context: Context,
  onProgress: (progress: ArchiveProgress) => void,
): Promise<boolean> {
  const data = await context.api.call(endpoints.exportData, {});
  const day = dayOf(data.exportedAt, data.agency.timezone);
  const total = data.files.length;
  let done = 0;
  onProgress({ done, total });

  for (const [index, files] of inArchives(data.files).entries()) {
    const saved = await context.device.files.saveInParts({
      name: `callmark-${day}${index > 0 ? `-${index + 1}` : ''}.zip`,
      mimeType: 'application/zip',
      async write(append) {
        const zip = createZipWriter(part =>
          append(part).catch(() => Promise.reject(new StorageFullError())),
        );
        const missing: string[] = [];
        await zip.add(
          'records.json',
          Buffer.from(JSON.stringify(data, null, 2)),
        );
        for (const { key } of files) {
          const bytes = await download(context, key);
          if (bytes) {
            await zip.add(`files/${key}`, bytes);
          } else {
            missing.push(key);
          }
          done += 1;
          onProgress({ done, total });
        }
        if (missing.length > 0) {
          await zip.add('missing-files.txt', Buffer.from(missing.join('\n')));
        }
        await zip.end();
      },
    });
    if (!saved) {
      return false;
    }
  }
  return true;
}

/** Saves a person's records and files as a ZIP, with one file in memory at a time. False when they cancel. */
export function saveDataArchive(
  context: Context,
  { signal, onProgress }: ArchiveOptions = {},
): Promise<boolean> {
  return saveArchives(context, progress => {
    if (signal?.aborted) {
      throw new Error('The download was given up.');
    }
    onProgress?.(progress);
  }).catch(error => (signal?.aborted ? false : Promise.reject(error)));
}
