import { RouteImportScreen } from '../../features/map/route/screens/RouteImportScreen';
import type { FeatureRoutes } from './featureRoutes';

export const routeRoutes: FeatureRoutes = { screens: { RouteImport: RouteImportScreen } };
