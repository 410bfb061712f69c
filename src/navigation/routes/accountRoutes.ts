import type { FeatureRoutes } from './featureRoutes';

export const accountRoutes: FeatureRoutes = {};
