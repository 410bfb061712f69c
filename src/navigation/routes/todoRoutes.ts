import type { FeatureRoutes } from './featureRoutes';

export const todoRoutes: FeatureRoutes = {};
