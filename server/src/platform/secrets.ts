import { hash, randomBytes } from 'node:crypto';

export function newSecret(prefix: string): string {
  return `${prefix}_${randomBytes(32).toString('base64url')}`;
}

/** A random secret cannot be guessed from its hash, so a fast one serves. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
