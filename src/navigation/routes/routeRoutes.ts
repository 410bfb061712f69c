import type { FeatureRoutes } from './featureRoutes';

export const routeRoutes: FeatureRoutes = {};
