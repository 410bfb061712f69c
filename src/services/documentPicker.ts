export interface PickedDocument {
  name: string;
  /** Null when the document's provider does not state a size. */
  sizeBytes: number | null;
  /** Copies the document into the cache directory and returns the copy's path. */
  copyToCache(): Promise<string>;
}

export interface DocumentPicker {
  /** Returns null when the hiker cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
