import { mkdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { flush } from '../../platform/files';

export interface StoredFile {
  talentId: string;
  key: string;
}

/** Uploads arrive here, on the same volume, so that a rename can put them in place. */
export function incomingFolder(mediaDir: string): string {
  return join(mediaDir, 'incoming');
}

export function folderOf(mediaDir: string, talentId: string): string {
  return join(mediaDir, talentId);
}

export function pathOfFile(mediaDir: string, file: StoredFile): string {
  return join(folderOf(mediaDir, file.talentId), file.key);
}

/** Once this resolves, the file and its name outlive a power cut. */
export async function moveIntoPlace(
  mediaDir: string,
  incomingPath: string,
  file: StoredFile,
): Promise<void> {
  const folder = folderOf(mediaDir, file.talentId);
  const path = pathOfFile(mediaDir, file);
  const isNew = await mkdir(folder, { recursive: true, mode: 0o700 });
  // Nobody knows the key yet, so the file may have its name before it is on disk.
  await rename(incomingPath, path);
  // Together, they share one commit of the disk's journal.
  await Promise.all([path, folder, ...(isNew ? [mediaDir] : [])].map(flush));
}

/** A full, read-only or missing volume: the operating system's refusal, not the caller's fault. */
export function isDiskFault(error: unknown): boolean {
  return error instanceof Error && 'syscall' in error;
}
