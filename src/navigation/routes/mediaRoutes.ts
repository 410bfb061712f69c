import { FileCleanupTask } from '../../features/media/components/FileCleanupTask';
import { CameraScreen } from '../../features/media/screens/CameraScreen';
import { MediaViewerScreen } from '../../features/media/screens/MediaViewerScreen';
import { PhotoFilterScreen } from '../../features/media/screens/PhotoFilterScreen';
import type { FeatureRoutes } from './featureRoutes';

export const mediaRoutes: FeatureRoutes = {
  screens: { Camera: CameraScreen, PhotoFilter: PhotoFilterScreen, MediaViewer: MediaViewerScreen },
  tasks: [FileCleanupTask],
};
