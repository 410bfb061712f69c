import { GearImportScreen } from '../../features/gear/screens/GearImportScreen';
import { GearScreen } from '../../features/gear/screens/GearScreen';
import type { FeatureRoutes } from './featureRoutes';

export const gearRoutes: FeatureRoutes = {
  screens: { GearImport: GearImportScreen },
  tabs: { Gear: GearScreen },
};
