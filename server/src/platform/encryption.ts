import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { mkdir, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { replaceFile } from './files';

// Secrets that the server must read back are encrypted under a key in the media folder, so
// that a dump alone gives none away. Each value names its key. Processes that start together
// may therefore each make one, and a key that was lost works again as soon as it is put back.

const CIPHER = 'aes-256-gcm';
const OPTIONS = { authTagLength: 16 };
const KEY_FILE = /^key-[\da-f]{16}$/;
const ENCRYPTED = /^(key-[\da-f]{16}):([\w-]{16}):([\w-]{22}):([\w-]+)$/;

export function isEncrypted(stored: string): boolean {
  return ENCRYPTED.test(stored);
}

/** The name of the key for new secrets, which is made if there is none. */
export async function ensureKey(mediaDir: string): Promise<string> {
  await mkdir(mediaDir, { recursive: true, mode: 0o700 });
  const existing = (await readdir(mediaDir)).find(name => KEY_FILE.test(name));
  if (existing) {
    return existing;
  }
  const name = `key-${randomBytes(8).toString('hex')}`;
  await replaceFile(join(mediaDir, name), randomBytes(32));
  return name;
}

export async function encrypt(
  mediaDir: string,
  secret: string,
): Promise<string> {
  const name = await ensureKey(mediaDir);
  const key = await readFile(join(mediaDir, name));
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, key, nonce, OPTIONS);
  const data = Buffer.concat([cipher.update(secret), cipher.final()]);
  const parts = [nonce, cipher.getAuthTag(), data];
  return [name, ...parts.map(part => part.toString('base64url'))].join(':');
}

/** Rejects with advice for whoever runs the server. */
export async function decrypt(
  mediaDir: string,
  stored: string,
): Promise<string> {
  const [, name = '', nonce, tag, data] = ENCRYPTED.exec(stored) ?? [];
  const bytes = (part = ''): Buffer => Buffer.from(part, 'base64url');
  try {
    const key = await readFile(join(mediaDir, name));
    const cipher = createDecipheriv(CIPHER, key, bytes(nonce), OPTIONS);
    cipher.setAuthTag(bytes(tag));
    return Buffer.concat([
      cipher.update(bytes(data)),
      cipher.final(),
    ]).toString();
  } catch (error) {
    throw new Error(
      `A secret cannot be read without the file ${name} in MEDIA_DIR (${(error as Error).message}). Put it back from a backup. If it is lost, "sso set" stores a client secret again, and "staff invite" removes an authenticator.`,
    );
  }
}
