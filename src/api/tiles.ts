import type { AxiosInstance } from 'axios';
import * as z from 'zod';

const PARTIAL_CONTENT_STATUS = 206;

export const tileArchiveSchema = z.object({
  name: z.string(),
  type: z.enum(['vector', 'terrain']),
  /** West, south, east, north. */
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  minZoom: z.number(),
  maxZoom: z.number(),
});

/** A PMTiles file of detail tiles that the backend serves. */
export type TileArchive = z.infer<typeof tileArchiveSchema>;

export async function listTileArchives(httpClient: AxiosInstance): Promise<TileArchive[]> {
  const response = await httpClient.get('/tiles');
  return z.array(tileArchiveSchema).parse(response.data);
}

export async function readTileRange(
  httpClient: AxiosInstance,
  archiveName: string,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const response = await httpClient.get<ArrayBuffer>(`/tiles/${encodeURIComponent(archiveName)}`, {
    headers: { Range: `bytes=${offset}-${offset + length - 1}` },
    responseType: 'arraybuffer',
    validateStatus: status => status === PARTIAL_CONTENT_STATUS,
  });
  return new Uint8Array(response.data);
}
