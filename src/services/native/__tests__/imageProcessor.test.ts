import { Images } from 'react-native-nitro-image';
import { imageProcessor } from '../imageProcessor';

jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn(), loadFromRawPixelDataAsync: jest.fn(async () => ({})) },
}));

const rawPixels = {
  buffer: Uint8Array.of(1, 2, 3, 255).buffer,
  width: 1,
  height: 1,
  pixelFormat: 'BGRA',
};

function decodeImage(nativeImage: object) {
  Images.loadFromFileAsync.mockResolvedValue(nativeImage);
  return imageProcessor.decodeFile('/photo.jpg');
}

test('hands pixels back in the channel order in which they were read', async () => {
  const bitmap = await decodeImage({ toRawPixelDataAsync: async () => rawPixels });

  await imageProcessor.createBitmap(await bitmap.readPixels());

  expect(Images.loadFromRawPixelDataAsync).toHaveBeenCalledWith(rawPixels);
});

test('returns a resized image as a new bitmap', async () => {
  const bitmap = await decodeImage({ resizeAsync: async (width, height) => ({ width, height }) });

  expect(await bitmap.resize({ width: 40, height: 30 })).toMatchObject({ width: 40, height: 30 });
});

test('saves a JPEG with a quality on the scale of 0 to 100', async () => {
  const saveToFileAsync = jest.fn();
  const bitmap = await decodeImage({ saveToFileAsync });

  await bitmap.saveJpeg('/output.jpg', 88);

  expect(saveToFileAsync).toHaveBeenCalledWith('/output.jpg', 'jpg', 88);
});

test('leaves the orientation to the system on iOS', () => {
  expect(imageProcessor.isOrientationAutomatic).toBe(true);
});

test('rejects a file that is not an image', async () => {
  Images.loadFromFileAsync.mockRejectedValue(new Error('Failed to load Image from file!'));

  await expect(imageProcessor.decodeFile('/notes.txt')).rejects.toThrow('Failed to load');
});
