import NativeShare from 'react-native-share';
import type { Share } from '../share';
import { convertToFileUri } from './fileUris';

export const share: Share = {
  async shareFile(cachePath, mimeType) {
    await NativeShare.open({
      url: convertToFileUri(cachePath),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
