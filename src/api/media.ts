import { z } from 'zod';
import type { Services } from '../services/services';
import { buildAuthHeaders } from './httpClient';

const listingSchema = z.object({
  objects: z.array(
    z.object({
      key: z.string(),
      sizeBytes: z.number(),
      etag: z.string(),
      updatedAt: z.iso.datetime().transform(text => Date.parse(text)),
    }),
  ),
  quotaBytes: z.number(),
});
const uploadResultSchema = z.object({ etag: z.string() });

export type RemoteObject = z.infer<typeof listingSchema>['objects'][number];

export interface RemoteListing {
  objectsByKey: Map<string, RemoteObject>;
  quotaBytes: number;
}

/** The objects of one account. Each `path` is that of a local file. */
export interface MediaApi {
  listObjects(): Promise<RemoteListing>;
  /** Returns the object's ETag. */
  uploadObject(key: string, path: string): Promise<string>;
  /** Fails with status 412 unless the stored object has `expectedEtag`; null expects no object. */
  replaceObject(key: string, path: string, expectedEtag: string | null): Promise<string>;
  downloadObject(key: string, path: string): Promise<void>;
  deleteObject(key: string): Promise<void>;
}

/** Once `signal` is aborted, every further call rejects with axios's `CanceledError`. */
export function createMediaApi(
  { httpClient, fileTransfer }: Pick<Services, 'httpClient' | 'fileTransfer'>,
  token: string,
  signal: AbortSignal,
): MediaApi {
  const headers = buildAuthHeaders(token);

  async function putObject(
    key: string,
    path: string,
    conditionHeaders: Record<string, string>,
  ): Promise<string> {
    const body = await fileTransfer.uploadFile({
      url: `/media/${key}`,
      path,
      headers: { ...headers, ...conditionHeaders, 'Content-Type': 'application/octet-stream' },
      signal,
    });
    return uploadResultSchema.parse(body).etag;
  }

  return {
    async listObjects() {
      const response = await httpClient.get<unknown>('/media', { headers, signal });
      const { objects, quotaBytes } = listingSchema.parse(response.data);
      return { objectsByKey: new Map(objects.map(object => [object.key, object])), quotaBytes };
    },
    uploadObject: (key, path) => putObject(key, path, {}),
    replaceObject: (key, path, expectedEtag) =>
      putObject(
        key,
        path,
        expectedEtag === null ? { 'If-None-Match': '*' } : { 'If-Match': `"${expectedEtag}"` },
      ),
    downloadObject: (key, path) =>
      fileTransfer.downloadFile({ url: `/media/${key}`, path, headers, signal }),
    async deleteObject(key) {
      await httpClient.delete(`/media/${key}`, { headers, signal });
    },
  };
}
