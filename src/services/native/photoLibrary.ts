import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoLibrary } from '../photoLibrary';
import { convertToFilePath } from './fileUris';

export const photoLibrary: PhotoLibrary = {
  async pickPhoto(maxLengthPx) {
    const { didCancel, assets, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: maxLengthPx,
      maxHeight: maxLengthPx,
      // Without these two options iOS returns HEIC data in a file named as a JPEG.
      quality: 0.9,
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return null;
    }
    const uri = assets?.[0]?.uri;
    if (uri === undefined) {
      throw new Error(`launchImageLibrary returned no photo: ${errorCode}, ${errorMessage}`);
    }
    return convertToFilePath(uri);
  },
};
