import { Asset } from 'expo-asset';
import type { Bitmap, ImageProcessor, ImageSize } from '../../../src/services/imageProcessor';
import type { BundledImages } from '../../fakes/fakeBundledImages';
import type { FakeFiles } from '../../fakes/fakeFiles';

const BUNDLED_IMAGE_QUALITY = 90;

function createContext({ width, height }: ImageSize): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error(`the browser has no 2D context for ${width}×${height} pixels`);
  }
  context.imageSmoothingQuality = 'high';
  return context;
}

async function encodeCanvas(canvas: OffscreenCanvas, quality: number): Promise<Uint8Array> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
  return new Uint8Array(await blob.arrayBuffer());
}

/** Processes images on a canvas. Like iOS, the browser applies the EXIF orientation itself. */
export function createBrowserImageProcessor(files: FakeFiles): ImageProcessor {
  function drawBitmap(
    source: CanvasImageSource,
    size: ImageSize,
    transform = new DOMMatrix(),
  ): Bitmap {
    const corner = transform.transformPoint({ x: size.width, y: size.height });
    const width = Math.round(Math.abs(corner.x));
    const height = Math.round(Math.abs(corner.y));
    const context = createContext({ width, height });
    context.setTransform(new DOMMatrix().translate(width / 2, height / 2).multiply(transform));
    context.drawImage(source, -size.width / 2, -size.height / 2, size.width, size.height);
    return convertToBitmap(context);
  }

  function convertToBitmap(context: OffscreenCanvasRenderingContext2D): Bitmap {
    const { canvas } = context;
    const { width, height } = canvas;
    return {
      width,
      height,
      resize: async size => drawBitmap(canvas, size),
      rotate: async degrees => drawBitmap(canvas, canvas, new DOMMatrix().rotate(degrees)),
      mirror: async () => drawBitmap(canvas, canvas, new DOMMatrix().flipX()),
      async readPixels() {
        const { data } = context.getImageData(0, 0, width, height);
        return { bytes: data, width, height, channelOrder: 'RGBA' };
      },
      saveJpeg: async (path, quality) =>
        files.writeBytes(path, await encodeCanvas(canvas, quality)),
    };
  }

  return {
    isOrientationAutomatic: true,
    async decodeFile(path) {
      const image = await createImageBitmap(new Blob([(await files.readBytes(path)) as BlobPart]));
      return drawBitmap(image, image);
    },
    async createBitmap(pixels) {
      const context = createContext(pixels);
      context.putImageData(new ImageData(pixels.bytes, pixels.width), 0, 0);
      return convertToBitmap(context);
    },
  };
}

export const browserBundledImages: BundledImages = {
  async readJpeg(image) {
    const response = await fetch(Asset.fromModule(image.source).uri);
    const context = createContext(image);
    context.drawImage(await createImageBitmap(await response.blob()), -image.x, -image.y);
    return encodeCanvas(context.canvas, BUNDLED_IMAGE_QUALITY);
  },
};
