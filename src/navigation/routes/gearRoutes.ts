import type { FeatureRoutes } from './featureRoutes';

export const gearRoutes: FeatureRoutes = {};
