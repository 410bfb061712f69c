import { load } from 'exifreader';
import type { Bitmap } from '../../../services/imageProcessor';

const UPRIGHT_ORIENTATION = 1;

/** What makes each EXIF orientation upright: a clockwise rotation, then a mirroring. */
const CORRECTIONS: Record<number, { degrees?: 90 | 180 | 270; isMirrored?: boolean }> = {
  2: { isMirrored: true },
  3: { degrees: 180 },
  4: { degrees: 180, isMirrored: true },
  5: { degrees: 90, isMirrored: true },
  6: { degrees: 90 },
  7: { degrees: 270, isMirrored: true },
  8: { degrees: 270 },
};

/** Returns the EXIF orientation of an image file, from 1 to 8. */
export function readOrientation(fileBytes: Uint8Array): number {
  try {
    const tags = load(fileBytes, { includeTags: { exif: ['Orientation'] } });
    return Number(tags.Orientation?.value ?? UPRIGHT_ORIENTATION);
  } catch {
    // The reader throws for a format that has no metadata.
    return UPRIGHT_ORIENTATION;
  }
}

export async function correctOrientation(bitmap: Bitmap, orientation: number): Promise<Bitmap> {
  const { degrees, isMirrored } = CORRECTIONS[orientation] ?? {};
  const rotatedBitmap = degrees ? await bitmap.rotate(degrees) : bitmap;
  return isMirrored ? rotatedBitmap.mirror() : rotatedBitmap;
}
