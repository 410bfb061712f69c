import type { MediaAsset } from '../../../database/schema/mediaAssets';

export const MEDIA_KIND_LABELS: Record<MediaAsset['kind'], string> = {
  photo: 'Photo',
  mapSnapshot: 'Map snapshot',
};

/** Names an image for screen readers. */
export function formatMediaLabel({ kind, caption }: MediaAsset): string {
  return caption === '' ? MEDIA_KIND_LABELS[kind] : `${MEDIA_KIND_LABELS[kind]}, ${caption}`;
}

/** `canvasTitles` names the canvases that show the image. */
export function formatDeletionWarning(canvasTitles: readonly string[]): string {
  if (canvasTitles.length === 0) {
    return 'It will be removed from this trip. This can’t be undone.';
  }
  const pages =
    canvasTitles.length === 1 ? `the page “${canvasTitles[0]}”` : `${canvasTitles.length} pages`;
  return `It’s used on ${pages}, where it will leave an empty frame. This can’t be undone.`;
}
