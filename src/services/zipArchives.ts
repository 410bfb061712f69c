export interface ZipEntry {
  /** As stored in the archive, and not validated. */
  path: string;
  /** The unpacked size. */
  sizeBytes: number;
}

/** `fraction` is from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Streams from disk to disk. Every method rejects when the archive is damaged. */
export interface ZipArchives {
  /** Stores each file under its base name. `zipPath` must be a new file in an existing directory. */
  createZip(filePaths: string[], zipPath: string, onProgress: ProgressListener): Promise<void>;
  listEntries(zipPath: string): Promise<ZipEntry[]>;
  extractZip(zipPath: string, outputDirectory: string, onProgress: ProgressListener): Promise<void>;
}
