import type { FeatureRoutes } from './featureRoutes';

export const mediaRoutes: FeatureRoutes = {};
