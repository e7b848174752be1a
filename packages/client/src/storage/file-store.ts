export interface FileContent {
  bytes: Uint8Array<ArrayBuffer>;
  mediaType: string;
}

export interface FileEntry {
  path: string;
  size: number;
  /** Milliseconds since the Unix epoch. */
  modifiedAt: number;
}

/** Durable binary storage for one user on one server. Paths are slash-separated. */
export interface FileStore {
  /** Atomic: a failed write leaves no partial file. */
  writeFile(path: string, content: FileContent): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** A URI that an image view can show until the file is deleted, or null for a missing file. */
  findUri(path: string): Promise<string | null>;
  /** The URI that `findUri` will give, usable while `content` is still being written to `path`. */
  createMemoryUri?(path: string, content: FileContent): string;
  /** Appends the file to `form` as the part `file`. */
  appendToForm(form: FormData, path: string): Promise<void>;
  /** Lists the files below `directory`, recursively. */
  listFiles(directory: string): Promise<FileEntry[]>;
  /** Deletes a file or a directory; the empty path is the root. Idempotent. */
  deletePath(path: string): Promise<void>;
}
