export interface Share {
  /** Opens the share sheet. Android shares only files in the cache directory. */
  shareFile(cachePath: string, mimeType: string): Promise<void>;
}
