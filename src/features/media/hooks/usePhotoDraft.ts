import { useEffect, useState } from 'react';
import type { PhotoSource } from '../../../services/camera';
import type { Bitmap } from '../../../services/imageProcessor';
import { useServices } from '../../../services/ServicesContext';
import { TEMPORARY_DIRECTORY } from '../../../utils/cachePaths';
import { renderFilterPreviews, type FilterPreview } from '../utils/filterPreviews';
import { loadPhoto } from '../utils/photoProcessing';

interface PhotoDraft {
  /** Null until the file is decoded. */
  photo: Bitmap | null;
  previews: readonly FilterPreview[];
  isUnreadable: boolean;
}

/** Loads the photo at `path` and renders its filter previews. Unmounting removes their files. */
export function usePhotoDraft(source: PhotoSource, path: string): PhotoDraft {
  const services = useServices();
  const [photo, setPhoto] = useState<Bitmap | null>(null);
  const [previews, setPreviews] = useState<FilterPreview[]>([]);
  const [isUnreadable, setIsUnreadable] = useState(false);

  useEffect(() => {
    const { crashReporter, createId, files } = services;
    const outputDirectory = files.getCachePath(`${TEMPORARY_DIRECTORY}/${createId()}`);
    // The picker may return an original, so its files are left for the system to purge.
    const ownedPaths = source === 'camera' ? [outputDirectory, path] : [outputDirectory];
    const controller = new AbortController();
    const reportError = (error: unknown): void => crashReporter.reportError(error, 'previewPhoto');

    function showPhoto(loadedPhoto: Bitmap): Promise<void> {
      setPhoto(loadedPhoto);
      return renderFilterPreviews(services, loadedPhoto, {
        outputDirectory,
        signal: controller.signal,
        onPreview: preview => setPreviews(current => [...current, preview]),
      });
    }

    const rendering = loadPhoto(services, path)
      .then(showPhoto, () => setIsUnreadable(true))
      .catch(reportError);

    return () => {
      controller.abort();
      rendering
        .then(() => Promise.all(ownedPaths.map(ownedPath => files.remove(ownedPath))))
        .catch(reportError);
    };
  }, [path, services, source]);

  return { photo, previews, isUnreadable };
}
