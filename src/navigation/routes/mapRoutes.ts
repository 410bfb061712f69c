import type { FeatureRoutes } from './featureRoutes';

export const mapRoutes: FeatureRoutes = {};
