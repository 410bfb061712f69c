export interface ImageSize {
  width: number;
  height: number;
}

export interface Pixels extends ImageSize {
  /** Rows from top to bottom, without padding. */
  bytes: Uint8ClampedArray<ArrayBuffer>;
  /** One letter per byte of a pixel, such as `RGBA` on Android or `BGRA` on iOS. */
  channelOrder: string;
}

/** A decoded image. It is immutable and holds no metadata. */
export interface Bitmap extends ImageSize {
  resize(size: ImageSize): Promise<Bitmap>;
  /** Rotates clockwise. */
  rotate(degrees: 90 | 180 | 270): Promise<Bitmap>;
  /** Swaps left and right. */
  mirror(): Promise<Bitmap>;
  /** Returns a copy. */
  readPixels(): Promise<Pixels>;
  /** `quality` is from 0 to 100. Creates missing directories. */
  saveJpeg(path: string, quality: number): Promise<void>;
}

export interface ImageProcessor {
  /** Whether a decoded bitmap is upright after `resize`, whatever the file's EXIF orientation. */
  isOrientationAutomatic: boolean;
  /** Rejects when the file is not an image. */
  decodeFile(path: string): Promise<Bitmap>;
  createBitmap(pixels: Pixels): Promise<Bitmap>;
}
