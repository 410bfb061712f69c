import type { MediaAsset } from '../../../database/schema/mediaAssets';
import type { Bitmap, ImageSize } from '../../../services/imageProcessor';
import type { Services } from '../../../services/services';
import { getMediaPath } from '../../../utils/tripPaths';
import { UserFacingError } from '../../../utils/UserFacingError';
import { applyColorMatrix } from './colorMatrix';
import { correctOrientation, readOrientation } from './orientation';
import { NO_FILTER, type PhotoFilter } from './photoFilters';

export const MAX_PHOTO_LENGTH_PX = 2560;

const JPEG_QUALITY = 88;

interface FilterInput {
  photo: Bitmap;
  filter: PhotoFilter;
  onProgress?(fraction: number): void;
}

/** Scales `size` down, never up, so that its longer side is at most `maxLengthPx`. */
export function limitSize({ width, height }: ImageSize, maxLengthPx: number): ImageSize {
  const scale = Math.min(1, maxLengthPx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Decodes the file at `path` to an upright bitmap of at most `MAX_PHOTO_LENGTH_PX`. */
export async function loadPhoto(
  { files, imageProcessor }: Services,
  path: string,
): Promise<Bitmap> {
  const original = await imageProcessor.decodeFile(path).catch(() => {
    throw new UserFacingError('This photo couldn’t be opened. Try another one.');
  });
  const resized = await original.resize(limitSize(original, MAX_PHOTO_LENGTH_PX));
  if (imageProcessor.isOrientationAutomatic) {
    return resized;
  }
  return correctOrientation(resized, readOrientation(await files.readBytes(path)));
}

/** The JPEG is encoded from pixels alone, so no GPS or other tag of the source reaches it. */
export async function writeFilteredJpeg(
  { imageProcessor }: Services,
  path: string,
  { photo, filter, onProgress }: FilterInput,
): Promise<void> {
  if (filter.matrix === null) {
    return photo.saveJpeg(path, JPEG_QUALITY);
  }
  const pixels = await photo.readPixels();
  await applyColorMatrix(pixels, filter.matrix, onProgress);
  const filteredPhoto = await imageProcessor.createBitmap(pixels);
  return filteredPhoto.saveJpeg(path, JPEG_QUALITY);
}

/** Writes a photo into the trip's directory and returns its row, which the caller inserts. */
export async function storePhoto(
  services: Services,
  tripId: string,
  input: FilterInput,
): Promise<MediaAsset> {
  const id = services.createId();
  const localPath = getMediaPath(tripId, id);
  await writeFilteredJpeg(services, services.files.getDocumentPath(localPath), input);
  return {
    id,
    tripId,
    kind: 'photo',
    localPath,
    remoteKey: null,
    filter: input.filter.name,
    caption: '',
    width: input.photo.width,
    height: input.photo.height,
    uploadState: 'local',
    createdAt: services.clock.getNow(),
  };
}

/** Stores a photo from the library without a filter. Returns null when the hiker cancels. */
export async function storeLibraryPhoto(
  services: Services,
  tripId: string,
): Promise<MediaAsset | null> {
  const path = await services.photoLibrary.pickPhoto(MAX_PHOTO_LENGTH_PX);
  if (path === null) {
    return null;
  }
  const photo = await loadPhoto(services, path);
  return storePhoto(services, tripId, { photo, filter: NO_FILTER });
}
