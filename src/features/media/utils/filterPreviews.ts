import type { Bitmap } from '../../../services/imageProcessor';
import type { Services } from '../../../services/services';
import { PHOTO_FILTERS, type PhotoFilter } from './photoFilters';
import { limitSize, writeFilteredJpeg } from './photoProcessing';

const MAX_LENGTHS_PX = { thumbnail: 200, screen: 1280 };

export interface FilterPreview {
  filter: PhotoFilter;
  size: keyof typeof MAX_LENGTHS_PX;
  uri: string;
}

interface PreviewOptions {
  outputDirectory: string;
  signal: AbortSignal;
  onPreview(preview: FilterPreview): void;
}

/**
 * Renders every filter ahead of the hiker's choice, thumbnails first, with the code that saves the
 * photo. So a preview appears at once and has the colors of the saved file.
 */
export async function renderFilterPreviews(
  services: Services,
  photo: Bitmap,
  { outputDirectory, signal, onPreview }: PreviewOptions,
): Promise<void> {
  for (const size of ['thumbnail', 'screen'] as const) {
    const resizedPhoto = await photo.resize(limitSize(photo, MAX_LENGTHS_PX[size]));
    for (const filter of PHOTO_FILTERS) {
      if (signal.aborted) {
        return;
      }
      const path = `${outputDirectory}/${size}-${filter.label}.jpg`;
      await writeFilteredJpeg(services, path, { photo: resizedPhoto, filter });
      onPreview({ filter, size, uri: services.files.getUri(path) });
    }
  }
}

export function findPreviewUri(
  previews: readonly FilterPreview[],
  filter: PhotoFilter,
  size: FilterPreview['size'],
): string | undefined {
  return previews.find(preview => preview.filter === filter && preview.size === size)?.uri;
}
