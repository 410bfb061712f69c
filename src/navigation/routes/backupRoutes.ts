import type { FeatureRoutes } from './featureRoutes';

export const backupRoutes: FeatureRoutes = {};
