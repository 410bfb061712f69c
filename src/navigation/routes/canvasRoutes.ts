import type { FeatureRoutes } from './featureRoutes';

export const canvasRoutes: FeatureRoutes = {};
