import { MapScreen } from '../../features/map/screens/MapScreen';
import { SnapshotPreviewScreen } from '../../features/map/screens/SnapshotPreviewScreen';
import type { FeatureRoutes } from './featureRoutes';

export const mapRoutes: FeatureRoutes = {
  screens: { SnapshotPreview: SnapshotPreviewScreen },
  tabs: { Map: MapScreen },
};
