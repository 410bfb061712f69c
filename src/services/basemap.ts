export const BASEMAP_NAMES = ['relief', 'world'] as const;

export type BasemapName = (typeof BASEMAP_NAMES)[number];

/** The PMTiles archives that are bundled with the app. */
export interface Basemap {
  /** Returns `length` bytes from `offset`, in base64. */
  readRange(name: BasemapName, offset: number, length: number): Promise<string>;
}
