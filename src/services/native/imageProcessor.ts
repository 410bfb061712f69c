import { Platform } from 'react-native';
import { Images, type Image, type PixelFormat } from 'react-native-nitro-image';
import type { Bitmap, ImageProcessor } from '../imageProcessor';

// Images are left to the garbage collector, which knows their native size. `dispose` is unsafe:
// on Android, resizing to the same size returns an image that shares its source's bitmap.
function convertToBitmap(image: Image): Bitmap {
  return {
    width: image.width,
    height: image.height,
    resize: async ({ width, height }) => convertToBitmap(await image.resizeAsync(width, height)),
    rotate: async degrees => convertToBitmap(await image.rotateAsync(degrees)),
    mirror: async () => convertToBitmap(await image.mirrorHorizontallyAsync()),
    async readPixels() {
      const { buffer, width, height, pixelFormat } = await image.toRawPixelDataAsync();
      return { bytes: new Uint8ClampedArray(buffer), width, height, channelOrder: pixelFormat };
    },
    saveJpeg: (path, quality) => image.saveToFileAsync(path, 'jpg', quality),
  };
}

export const imageProcessor: ImageProcessor = {
  // UIImage honours the EXIF orientation when it draws; Android's BitmapFactory ignores it.
  isOrientationAutomatic: Platform.OS === 'ios',
  decodeFile: async path => convertToBitmap(await Images.loadFromFileAsync(path)),
  async createBitmap({ bytes, width, height, channelOrder }) {
    const pixelFormat = channelOrder as PixelFormat;
    return convertToBitmap(
      await Images.loadFromRawPixelDataAsync({ buffer: bytes.buffer, width, height, pixelFormat }),
    );
  },
};
