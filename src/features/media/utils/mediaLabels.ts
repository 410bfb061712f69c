import type { MediaAsset } from '../../../database/schema/mediaAssets';

export const MEDIA_KIND_LABELS: Record<MediaAsset['kind'], string> = {
  photo: 'Photo',
  mapSnapshot: 'Map snapshot',
};

/** Names an image for screen readers. */
export function formatMediaLabel({ kind, caption }: MediaAsset): string {
  return caption === '' ? MEDIA_KIND_LABELS[kind] : `${MEDIA_KIND_LABELS[kind]}, ${caption}`;
}
