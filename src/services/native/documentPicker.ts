import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import type { DocumentPicker } from '../documentPicker';
import { convertToFilePath } from './fileUris';

/** Android's `content://` URIs cannot be read as files. Each copy gets its own directory. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked-document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return convertToFilePath(copy.localUri);
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      // No type filter: providers label CSV and GPX files inconsistently and would grey them out.
      const [document] = await pick();
      return {
        name: document.name ?? 'File',
        sizeBytes: document.size,
        copyToCache: () => copyToCache(document.uri),
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
