import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../viewCapture';
import { convertToFilePath } from './fileUris';

const JPEG_QUALITY = 0.9;

export const viewCapture: ViewCapture = {
  // Android returns a `file://` URI and iOS a path.
  captureView: async (view, format) =>
    convertToFilePath(await captureRef(view, { format, quality: JPEG_QUALITY })),
};
