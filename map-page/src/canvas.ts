/** Returns a context of `width` by `height` CSS pixels, each `pixelRatio` device pixels wide. */
export function createCanvasContext(
  width: number,
  height: number,
  pixelRatio: number,
): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(width * pixelRatio);
  canvas.height = Math.round(height * pixelRatio);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error(`no 2D context is available for a ${canvas.width}×${canvas.height} canvas`);
  }
  context.scale(pixelRatio, pixelRatio);
  return context;
}

export function readImageData(context: CanvasRenderingContext2D): ImageData {
  return context.getImageData(0, 0, context.canvas.width, context.canvas.height);
}

export function strokePath(
  context: CanvasRenderingContext2D,
  path: Path2D,
  color: string,
  width: number,
): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.stroke(path);
}

/** Returns the canvas as a base64 image. `toBlob` would wait until the page is idle. */
export function encodeImage(
  context: CanvasRenderingContext2D,
  mimeType: string,
  quality?: number,
): string {
  const dataUrl = context.canvas.toDataURL(mimeType, quality);
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}
