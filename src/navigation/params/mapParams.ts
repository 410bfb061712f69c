export type MapParams = {
  /** `path` is the absolute path of a JPEG in the cache. */
  SnapshotPreview: { tripId: string; path: string; width: number; height: number };
};
