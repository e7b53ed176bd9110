import type { FileType } from '@callmark/contract';

const FILE_SCHEME = 'file://';

/** Libraries answer with bare paths or encoded URIs, and react-native-fs decodes neither. */
export function pathOf(uriOrPath: string): string {
  return uriOrPath.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uriOrPath.slice(FILE_SCHEME.length))
    : uriOrPath;
}

export function uriOf(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

const EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
} satisfies Record<FileType, string>;

/** iOS judges a local file's type by its extension. */
export function fileName(id: string, mimeType: string): string {
  return `${id}.${EXTENSIONS[mimeType] ?? 'bin'}`;
}

/** What `fileName` was given. */
export function idOf(name: string): string {
  return name.slice(0, name.lastIndexOf('.'));
}
