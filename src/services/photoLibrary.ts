export interface PhotoLibrary {
  /**
   * Returns the path of the picked photo, or null when the hiker cancels. The system owns that
   * file, and may have scaled it down to `maxLengthPx` on its longer side.
   */
  pickPhoto(maxLengthPx: number): Promise<string | null>;
}
