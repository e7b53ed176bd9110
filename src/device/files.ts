/** Fresh from the camera or a picker. The system may delete it at any time. */
export interface TemporaryFile {
  uri: string;
  mimeType: string;
  size: number;
}

/** In the app's own folder. Only the name is stored, since the folder moves when the app updates. */
export interface KeptFile {
  name: string;
  mimeType: string;
  size: number;
}

export interface Files {
  /** Moves the file into the app's folder under a new, unique name. */
  keep: (file: TemporaryFile) => Promise<KeptFile>;
  /** Deletes a file that will not be kept. */
  discard: (file: TemporaryFile) => Promise<void>;
  /** The names of all kept files. */
  list: () => Promise<string[]>;
  exists: (name: string) => Promise<boolean>;
  /** Removing a missing file is no error. */
  remove: (name: string) => Promise<void>;
  /** An address that `Image` can show. */
  uri: (name: string) => Promise<string>;
  /** A multipart body whose one part, `file`, is this file. */
  multipart: (file: KeptFile) => Promise<FormData>;
  /** Lets the person choose where to save JSON. False when they cancel. */
  saveJson: (fileName: string, json: string) => Promise<boolean>;
}
