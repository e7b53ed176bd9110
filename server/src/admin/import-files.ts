import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { type InvitationCode, LIMITS, WORDING } from '@callmark/contract';
import { stringify } from 'csv-stringify/sync';
import { SettingsError } from '../platform/settings';

/** npm runs a script in the package's folder, and notes where the command was typed. */
function asTyped(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

function refuseFile(verb: string, path: string): (error: Error) => never {
  return ({ message }) => {
    throw new SettingsError(
      `Cannot ${verb} ${path} (${message}). Nothing was imported.`,
    );
  };
}

export async function readBytes(file: string): Promise<Buffer> {
  const bytes = await buffer(
    createReadStream(asTyped(file), { end: LIMITS.importBytes }),
  ).catch(refuseFile('read', file));
  if (bytes.length > LIMITS.importBytes) {
    throw new SettingsError(WORDING.en.refusals.sheet_too_large);
  }
  return bytes;
}

/** Never over an earlier file, whose codes are stored nowhere else. */
export function saveCodes(
  file: string,
  invitations: InvitationCode[],
): Promise<void> {
  const csv = stringify(invitations, {
    header: true,
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
  });
  return writeFile(asTyped(file), csv, { flag: 'wx', mode: 0o600 }).catch(
    refuseFile('create', file),
  );
}
