import * as fs from '@dr.pogodin/react-native-fs';
import { AxiosError, CanceledError, type AxiosInstance, type AxiosResponse } from 'axios';
import type { FileTransfer } from '../fileTransfer';
import { convertToFileUri } from './fileUris';

// Android applies the timeout to the whole request, and a photo is slow on a weak signal.
const UPLOAD_TIMEOUT_MS = 300_000;

function runDownload(options: fs.DownloadFileOptionsT): Promise<fs.DownloadResultT> {
  return new Promise((resolve, reject) => {
    function rejectAsNetworkError(cause: Error): void {
      reject(AxiosError.from(cause, AxiosError.ERR_NETWORK));
    }
    fs.downloadFile({
      ...options,
      cacheable: false,
      // On iOS an interrupted download that could be resumed never settles its promise.
      resumable: () => rejectAsNetworkError(new Error('downloadFile was interrupted')),
    }).promise.then(resolve, rejectAsNetworkError);
  });
}

export function createFileTransfer(httpClient: AxiosInstance): FileTransfer {
  return {
    async uploadFile({ url, path, headers, signal }) {
      // React Native's XMLHttpRequest reads a `{ uri }` body from disk; axios must not serialize it.
      const response = await httpClient.put<unknown>(
        url,
        { uri: convertToFileUri(path) },
        { headers, signal, timeout: UPLOAD_TIMEOUT_MS, transformRequest: body => body },
      );
      return response.data;
    },
    async downloadFile({ url, path, headers, signal }) {
      if (signal.aborted) {
        throw new CanceledError();
      }
      await fs.mkdir(path.slice(0, path.lastIndexOf('/')));
      const fromUrl = httpClient.getUri({ url });
      const { statusCode } = await runDownload({ fromUrl, toFile: path, headers });
      if (statusCode !== 200) {
        const error = new AxiosError(`downloadFile expected status 200, received ${statusCode}`);
        error.response = { status: statusCode } as AxiosResponse;
        throw error;
      }
    },
  };
}
