/** Fresh from the camera or a picker. The system may delete it at any time. */
export interface TemporaryFile {
  uri: string;
  mimeType: string;
  size: number;
  /** What a picked PDF was called. */
  originalName?: string;
}

/** In the app's own folder. Only the name is stored, since the folder moves when the app updates. */
export interface KeptFile {
  name: string;
  mimeType: string;
  size: number;
  originalName?: string;
}

/** A file in memory, with the name that the person will see. */
export interface FileContents {
  name: string;
  mimeType: string;
  base64: string;
}

/** A file that is too large for memory. `write` hands over its parts, one at a time. */
export interface FileInParts extends Omit<FileContents, 'base64'> {
  write: (append: (base64: string) => Promise<void>) => Promise<void>;
}

/** One person's copies of files that the server holds, by media key. The system neither clears nor backs them up. */
export interface Downloads {
  list: () => Promise<{ key: string; size: number }[]>;
  /** An address that `Image` can show, or null when there is no copy. */
  find: (key: string) => Promise<string | null>;
  /** Writes all of the file or none of it. */
  write: (key: string, file: Omit<FileContents, 'name'>) => Promise<void>;
  remove: (key: string) => Promise<void>;
  clear: () => Promise<void>;
}

export interface Files {
  /** Moves the file into the app's folder under a new, unique name. On a full phone it stays where it is, and serves until the app closes. */
  keep: (file: TemporaryFile) => Promise<KeptFile>;
  /** Moves in a file that `keep` had no room for. Rejects if there is still none. */
  ensureStored: (file: KeptFile) => Promise<void>;
  /** Deletes a file that will not be kept. */
  discard: (file: TemporaryFile) => Promise<void>;
  /** The names of all kept files. */
  list: () => Promise<string[]>;
  exists: (name: string) => Promise<boolean>;
  /** Removing a missing file is no error. */
  remove: (name: string) => Promise<void>;
  /** An address that `Image` can show. */
  uri: (name: string) => Promise<string>;
  /** The base64 of the file at such an address. */
  read: (uri: string) => Promise<string>;
  downloadsOf: (userId: string) => Downloads;
  /** A multipart body whose one part, `file`, is this file. */
  multipart: (file: KeptFile) => Promise<FormData>;
  /** Lets the person choose where to save a file. False when they cancel. */
  save: (file: FileContents) => Promise<boolean>;
  saveInParts: (file: FileInParts) => Promise<boolean>;
  /** Shows a file in the system's viewer. False when no app on the phone can. */
  open: (file: FileContents) => Promise<boolean>;
  /** Deletes the copies that `open` left for the viewer to read, and any that the app was killed while saving. */
  clearOpened: () => Promise<void>;
}
