import type { PhotoSource } from '../../features/media/utils/photoProcessing';

export type MediaParams = {
  /** `path` is the temporary file of the photo that was taken or picked. */
  PhotoFilter: { tripId: string; source: PhotoSource; path: string };
  MediaViewer: { tripId: string; mediaId: string };
};
