export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  modifiedAt: number;
}

/** Every `path` is absolute and has no `file://` scheme. Writing creates missing directories. */
export interface Files {
  /** Resolves a stored path against the documents directory. */
  getDocumentPath(relativePath: string): string;
  /** Resolves a path against the cache directory, which the system may empty. */
  getCachePath(relativePath: string): string;
  /** Returns the URI with which an image view or a request loads `path`. */
  getUri(path: string): string;
  exists(path: string): Promise<boolean>;
  /** Returns the size in bytes. */
  getSize(path: string): Promise<number>;
  getFreeBytes(): Promise<number>;
  /** Returns no entries when the directory does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** Replaces a file at `destinationPath`. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Replaces a file at `destinationPath`. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file, or a directory with its content. A missing path is not an error. */
  remove(path: string): Promise<void>;
}
