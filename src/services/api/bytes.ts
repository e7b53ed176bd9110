/** Hermes has this, though React Native's types leave it out. */
declare function btoa(binary: string): string;

/** Few enough to pass as arguments. */
const BYTES_AT_ONCE = 8192;

export function toBase64(data: ArrayBuffer): string {
  const bytes = new Uint8Array(data);
  const parts: string[] = [];
  for (let start = 0; start < bytes.length; start += BYTES_AT_ONCE) {
    parts.push(
      String.fromCharCode(...bytes.subarray(start, start + BYTES_AT_ONCE)),
    );
  }
  return btoa(parts.join(''));
}

/** For short UTF-8 texts, where `TextDecoder` cannot be counted on. */
export function toText(data: ArrayBuffer): string {
  const escapes = Array.from(
    new Uint8Array(data),
    byte => `%${byte.toString(16).padStart(2, '0')}`,
  );
  return decodeURIComponent(escapes.join(''));
}
