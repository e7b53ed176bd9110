interface NativeError {
  code: string;
  message: string;
}

/** Native modules reject with objects that need not be instances of `Error`. */
export function nativeError(rejection: unknown): NativeError {
  const { code = '', message = '' }: Record<string, unknown> =
    Object(rejection);
  return { code: String(code), message: String(message) };
}
