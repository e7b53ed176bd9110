import { hash } from 'node:crypto';

/**
 * A version 8 UUID that is always the same for the same parts, which makes it safe
 * to repeat a call that adds many records. Stored ids depend on it, so it must never change.
 */
export function derivedId(...parts: (string | number)[]): string {
  return hash('sha256', parts.join('\n')).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );
}
