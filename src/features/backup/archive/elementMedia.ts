import { z } from 'zod';
import type { ArchivedElement } from './archiveFormat';
import type { IdMapper } from './idMapper';

const imagePayloadSchema = z.object({ mediaId: z.string() });

/** Returns the `mediaId` of an image element; null for another kind or an unreadable payload. */
export function findMediaId({ kind, payload }: ArchivedElement): string | null {
  if (kind !== 'image') {
    return null;
  }
  try {
    return imagePayloadSchema.parse(JSON.parse(payload)).mediaId;
  } catch {
    return null;
  }
}

/** Returns the payload of `element` with its `mediaId` mapped, or verbatim when that is unchanged. */
export function mapPayload(element: ArchivedElement, mapId: IdMapper): string {
  const mediaId = findMediaId(element);
  if (mediaId === null || mapId(mediaId) === mediaId) {
    return element.payload;
  }
  return JSON.stringify({ ...JSON.parse(element.payload), mediaId: mapId(mediaId) });
}
