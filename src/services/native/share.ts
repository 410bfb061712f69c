import NativeShare from 'react-native-share';
import type { Share } from '../share';
import { toFileUri } from './fileUris';

export const share: Share = {
  async shareFile(cachePath, mimeType) {
    await NativeShare.open({ url: toFileUri(cachePath), type: mimeType, failOnCancel: false });
  },
};
