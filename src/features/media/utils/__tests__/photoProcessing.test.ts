import { load } from 'exifreader';
import { addExifTags } from '../../../../../dev/fixtures/exifTags';
import { decodeJpeg, encodeJpeg } from '../../../../../dev/fixtures/jpegCodec';
import { TRIP_ID } from '../../../../../dev/fixtures/records';
import {
  buildQuadrantPixels,
  getPixel,
  listQuadrantColors,
} from '../../../../../dev/fixtures/testImages';
import { createTestServices } from '../../../../../dev/testing/createTestServices';
import { UserFacingError } from '../../../../utils/UserFacingError';
import { PHOTO_FILTERS } from '../photoFilters';
import { limitSize, storeLibraryPhoto, storePhoto } from '../photoProcessing';

const JPEG_BYTES = encodeJpeg(buildQuadrantPixels());

async function storeFile(fileBytes: Uint8Array, isOrientationAutomatic = false) {
  const services = await createTestServices();
  services.imageProcessor.isOrientationAutomatic = isOrientationAutomatic;
  services.photoLibrary.enqueuePhoto(fileBytes);
  const asset = await storeLibraryPhoto(services, TRIP_ID);
  const storedBytes = await services.files.readBytes(
    services.files.getDocumentPath(asset.localPath),
  );
  return { asset, storedBytes };
}

test.each([
  [1, ['red', 'green', 'blue', 'yellow']],
  [2, ['green', 'red', 'yellow', 'blue']],
  [3, ['yellow', 'blue', 'green', 'red']],
  [4, ['blue', 'yellow', 'red', 'green']],
  [5, ['red', 'blue', 'green', 'yellow']],
  [6, ['blue', 'red', 'yellow', 'green']],
  [7, ['yellow', 'green', 'blue', 'red']],
  [8, ['green', 'yellow', 'red', 'blue']],
])('stores a photo with EXIF orientation %d upright', async (orientation, expectedColors) => {
  const { storedBytes } = await storeFile(addExifTags(JPEG_BYTES, orientation));

  expect(listQuadrantColors(decodeJpeg(storedBytes))).toEqual(expectedColors);
});

test('records the upright size', async () => {
  const { asset } = await storeFile(addExifTags(JPEG_BYTES, 6));

  expect(asset).toMatchObject({ width: 16, height: 32 });
});

test('does not rotate a photo that the system has already made upright', async () => {
  const { asset } = await storeFile(addExifTags(JPEG_BYTES, 6), true);

  expect(asset).toMatchObject({ width: 32, height: 16 });
});

test('drops the GPS tag', async () => {
  const taggedBytes = addExifTags(JPEG_BYTES, 1);

  const { storedBytes } = await storeFile(taggedBytes);

  expect(load(taggedBytes)).toHaveProperty('GPSLatitudeRef');
  expect(load(storedBytes)).not.toHaveProperty('GPSLatitudeRef');
});

test('scales a long photo down to 2,560 pixels', async () => {
  const { asset } = await storeFile(encodeJpeg(buildQuadrantPixels({ width: 5120, height: 8 })));

  expect(asset).toMatchObject({ width: 2560, height: 4 });
});

test('never scales a side down to zero', () => {
  expect(limitSize({ width: 9000, height: 1 }, 200)).toEqual({ width: 200, height: 1 });
});

test('refuses a file that is not an image', async () => {
  await expect(storeFile(Uint8Array.of(1, 2, 3))).rejects.toThrow(UserFacingError);
});

test('returns null when the library is cancelled', async () => {
  expect(await storeLibraryPhoto(await createTestServices(), TRIP_ID)).toBeNull();
});

test('each of the 8 filters stores different pixels', async () => {
  const services = await createTestServices();
  const photo = await services.imageProcessor.createBitmap(buildQuadrantPixels());
  const colors = new Set<string>();

  for (const filter of PHOTO_FILTERS) {
    const { localPath } = await storePhoto(services, TRIP_ID, { photo, filter });
    const storedBytes = await services.files.readBytes(services.files.getDocumentPath(localPath));
    colors.add(getPixel(decodeJpeg(storedBytes), 0, 0).join());
  }

  expect(colors.size).toBe(8);
});
