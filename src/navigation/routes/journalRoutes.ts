import { CanvasExportScreen } from '../../features/journal/screens/CanvasExportScreen';
import { JournalScreen } from '../../features/journal/screens/JournalScreen';
import { LinedStationeryScreen } from '../../features/journal/screens/LinedStationeryScreen';
import type { FeatureRoutes } from './featureRoutes';

export const journalRoutes: FeatureRoutes = {
  screens: { CanvasExport: CanvasExportScreen, LinedStationery: LinedStationeryScreen },
  tabs: { Journal: JournalScreen },
};
