import type { MediaObject } from '../database/mediaObjects';
import { ApiError } from '../http/ApiError';

export const MAX_OBJECT_BYTES = 20 * 1024 ** 2;
export const QUOTA_BYTES = 10 * 1024 ** 3;

/** The values of the `If-Match` and `If-None-Match` headers. */
export interface Preconditions {
  ifMatch?: string;
  ifNoneMatch?: string;
}

function hasMatchingEtag(object: MediaObject | undefined, header: string): boolean {
  return object !== undefined && (header === '*' || header.includes(`"${object.etag}"`));
}

export function checkPreconditions(
  { ifMatch, ifNoneMatch }: Preconditions,
  storedObject: MediaObject | undefined,
): void {
  if (ifMatch !== undefined && !hasMatchingEtag(storedObject, ifMatch)) {
    throw new ApiError('precondition_failed', 'If-Match does not match the stored object');
  }
  if (ifNoneMatch !== undefined && hasMatchingEtag(storedObject, ifNoneMatch)) {
    throw new ApiError('precondition_failed', 'If-None-Match matches the stored object');
  }
}

export function checkObjectSize(sizeBytes: number): void {
  if (sizeBytes > MAX_OBJECT_BYTES) {
    throw new ApiError('object_too_large', `an object may have at most ${MAX_OBJECT_BYTES} bytes`);
  }
}

export function checkQuota(totalBytes: number): void {
  if (totalBytes > QUOTA_BYTES) {
    throw new ApiError(
      'quota_exceeded',
      `an account may store at most ${QUOTA_BYTES} bytes, and this upload would make ${totalBytes}`,
    );
  }
}
